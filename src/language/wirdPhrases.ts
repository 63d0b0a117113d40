import type { CategoryId } from '../content/categories';
import { EARLIEST_DAY } from '../rules/days';
import type { EntryFault } from '../rules/wird/reminders';
import type { Language } from './language';

/** «صفحتان وأذكار النوم». */
export function pagesAndCategories(
  { t, format }: Language,
  pages: number,
  categoryIds: readonly CategoryId[],
): string {
  const categories = categoryIds.map((id) => t(`categories.name.${id}`));
  return format.list(pages > 0 ? [format.count('pages', pages), ...categories] : categories);
}

export function entryProblem({ t, format }: Language, fault: EntryFault): string {
  return t(`wird.entry.${fault}`, { date: format.date(EARLIEST_DAY) });
}
