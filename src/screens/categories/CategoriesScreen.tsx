import type { ReactElement } from 'react';

import { CardStack } from '../../components/CardStack';
import { Screen } from '../../components/Screen';
import { useLanguage } from '../../language/LanguageProvider';

export function CategoriesScreen(): ReactElement {
  const { t } = useLanguage();
  return (
    <Screen title={t('common.tabs.Adhkar')}>
      <CardStack />
    </Screen>
  );
}
