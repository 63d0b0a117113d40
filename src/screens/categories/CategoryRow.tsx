import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { BadgeRow } from '../../components/BadgeRow';
import { categoryIcons } from '../../components/categoryIcons';
import { Icon } from '../../components/Icon';
import type { CategoryId } from '../../content/categories';
import { useLanguage } from '../../language/LanguageProvider';
import { useCategoryProgress } from '../../state/useCategoryProgress';
import { useOpenCategory } from '../useOpenCategory';

export function CategoryRow({ categoryId }: { readonly categoryId: CategoryId }): ReactElement {
  const { t, format } = useLanguage();
  const openCategory = useOpenCategory();
  const { done, total, finished } = useCategoryProgress(categoryId);
  const title = t(`categories.name.${categoryId}`);
  const size = t('adhkar.items', { count: total });

  return (
    <BadgeRow
      testID={`category-${categoryId}`}
      aria-label={`${title}، ${total === 0 ? size : t('adhkar.doneOf', { done, total })}`}
      badge={categoryIcons[categoryId]}
      title={title}
      subtitle={size}
      trailing={
        <>
          {finished && <Icon name="checkmark-circle" size={20} tone="accent" />}
          <AppText tone="muted" maxScale={1.3} testID={`category-${categoryId}-progress`}>
            {format.fraction(done, total)}
          </AppText>
        </>
      }
      onPress={() => openCategory(categoryId)}
    />
  );
}
