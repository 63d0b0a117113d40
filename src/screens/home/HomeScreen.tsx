import type { ReactElement } from 'react';

import { CardStack } from '../../components/CardStack';
import { Screen } from '../../components/Screen';
import { useLanguage } from '../../language/LanguageProvider';
import { weekdayOf } from '../../rules/days';
import { useToday } from '../../state/hooks';
import { AdhkarLinkCard } from './AdhkarLinkCard';
import { ContinueReadingCard } from './ContinueReadingCard';

export function HomeScreen(): ReactElement {
  const { format } = useLanguage();
  const today = useToday();
  return (
    <Screen title={`${format.weekday(weekdayOf(today))} ${format.dayAndMonth(today, 'hijri')}`}>
      <CardStack testID="home">
        <ContinueReadingCard />
        <AdhkarLinkCard />
      </CardStack>
    </Screen>
  );
}
