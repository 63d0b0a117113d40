import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { CardStack } from '../../components/CardStack';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import { useLanguage } from '../../language/LanguageProvider';
import { MOST_PERSONAL_ADHKAR } from '../../rules/personalDhikr';
import { useAppSelector } from '../../state/hooks';
import { selectPersonalAdhkar } from '../../state/personal';
import { DhikrRows } from './DhikrRows';

export function PersonalList(): ReactElement {
  const { t } = useLanguage();
  const navigation = useNavigation();
  const total = useAppSelector((state) => selectPersonalAdhkar(state).length);

  const add = (): void =>
    total < MOST_PERSONAL_ADHKAR
      ? navigation.navigate('DhikrEditor', {})
      : showToast(t('adhkar.personal.tooMany', { most: MOST_PERSONAL_ADHKAR }));

  return (
    <Screen
      goesBack
      title={t('categories.name.personal')}
      footer={<Button label={t('adhkar.personal.add')} testID="personal-add" onPress={add} />}
    >
      {total > 0 ? (
        <DhikrRows categoryId="personal" />
      ) : (
        <CardStack>
          <EmptyState
            testID="personal-empty"
            icon="create-outline"
            title={t('adhkar.personal.emptyTitle')}
            advice={t('adhkar.personal.emptyAdvice')}
          />
        </CardStack>
      )}
    </Screen>
  );
}
