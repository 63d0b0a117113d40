import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BadgeRow } from '../../components/BadgeRow';
import { categoryIcons } from '../../components/categoryIcons';
import { DoneFraction } from '../../components/DoneFraction';
import type { CategoryId } from '../../content/categories';
import { useLanguage } from '../../language/LanguageProvider';
import { useCategoryProgress } from '../../state/useCategoryProgress';

export function CategoryRow({ categoryId }: { readonly categoryId: CategoryId }): ReactElement {
  const { t } = useLanguage();
  const navigation = useNavigation();
  const progress = useCategoryProgress(categoryId);
  const { done, total } = progress;
  const title = t(`categories.name.${categoryId}`);
  const size = t('adhkar.items', { count: total });

  const open = (): void =>
    categoryId === 'daily' || categoryId === 'personal'
      ? navigation.navigate('DhikrList', { categoryId })
      : navigation.navigate('Cards', { categoryId });

  return (
    <BadgeRow
      testID={`category-${categoryId}`}
      aria-label={`${title}، ${total === 0 ? size : t('adhkar.doneOf', { done, total })}`}
      badge={categoryIcons[categoryId]}
      title={title}
      subtitle={size}
      trailing={<DoneFraction {...progress} testID={`category-${categoryId}-progress`} />}
      onPress={open}
    />
  );
}
