import { CATEGORY_IDS, type CategoryId } from '../../content/categories';
import { DAYS_IN_WEEK, weekdayOfNumber } from '../days';
import { entryAt, type Ledger } from './ledger';
import { ratio } from './totals';

// Today is not over, so in these figures it counts only once there is something to count.

export interface CategoryHabit {
  readonly id: CategoryId;
  /** The days on which the plan asked for it. */
  readonly days: number;
  readonly doneDays: number;
  /** How many of the latest of those days it was done on, in a row. */
  readonly streak: number;
}

export interface WeekdayHabit {
  readonly days: number;
  readonly completeDays: number;
  readonly pages: number;
}

/** Each category that the plan has ever asked for, in the catalogue's order. */
export function categoryHabits({ entries }: Ledger): CategoryHabit[] {
  const habits = new Map<CategoryId, { id: CategoryId; days: number; doneDays: number; streak: number }>();
  entries.forEach(({ planCategoriesSnapshot, categoriesDone }, index) => {
    for (const id of planCategoriesSnapshot) {
      let habit = habits.get(id);
      if (!habit) habits.set(id, (habit = { id, days: 0, doneDays: 0, streak: 0 }));
      if (categoriesDone.includes(id)) {
        habit.days++;
        habit.doneDays++;
        habit.streak++;
      } else if (index < entries.length - 1) {
        habit.days++;
        habit.streak = 0;
      }
    }
  });
  return CATEGORY_IDS.flatMap((id) => habits.get(id) ?? []);
}

/** From Saturday to Friday. */
export function weekdayHabits(ledger: Ledger): WeekdayHabit[] {
  const { entries, firstNumber } = ledger;
  const end = entries.length - (entries.at(-1)?.status === 'unlogged' ? 1 : 0);
  return Array.from({ length: DAYS_IN_WEEK }, (_, weekday) => {
    const habit = { days: 0, completeDays: 0, pages: 0 };
    const start = (weekday - weekdayOfNumber(firstNumber) + DAYS_IN_WEEK) % DAYS_IN_WEEK;
    for (let index = start; index < end; index += DAYS_IN_WEEK) {
      const entry = entryAt(ledger, index);
      habit.days++;
      habit.pages += entry.pagesRead;
      if (entry.status === 'complete') habit.completeDays++;
    }
    return habit;
  });
}

export function dailyMean(weekdays: readonly WeekdayHabit[]): number {
  const sum = (field: keyof WeekdayHabit): number => weekdays.reduce((total, it) => total + it[field], 0);
  return ratio(sum('pages'), sum('days'));
}
