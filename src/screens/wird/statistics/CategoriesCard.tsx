import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { useLanguage } from '../../../language/LanguageProvider';
import { ratio } from '../../../rules/stats/totals';
import { useAppSelector } from '../../../state/hooks';
import { selectCategoryHabits } from '../../../state/stats';
import { ShareRow } from './ShareRow';

export function CategoriesCard(): ReactElement | null {
  const { t, format } = useLanguage();
  const habits = useAppSelector(selectCategoryHabits);
  if (habits.length === 0) return null;
  return (
    <Card title={t('stats.categories.title')}>
      {habits.map(({ id, days, doneDays, streak }) => (
        <ShareRow
          key={id}
          name={t(`categories.shortName.${id}`)}
          note={
            days > 0
              ? t('stats.categories.detail', {
                  done: doneDays,
                  days: format.count('days', days, 'oblique'),
                  streak,
                })
              : t('stats.categories.notYet')
          }
          share={ratio(doneDays, days)}
          figure={days > 0 ? format.percent(doneDays / days) : ''}
          testID={`habit-${id}`}
        />
      ))}
    </Card>
  );
}
