import type { ReactElement } from 'react';

import { CardStack } from '../../components/CardStack';
import { Screen } from '../../components/Screen';
import { useLanguage } from '../../language/LanguageProvider';

export function QuranIndexScreen(): ReactElement {
  const { t } = useLanguage();
  return (
    <Screen title={t('common.tabs.Quran')}>
      <CardStack />
    </Screen>
  );
}
