import type { CategoryId } from '../content/categories';
import { EARLIEST_DAY } from '../rules/days';
import type { EntryFault } from '../rules/wird/reminders';
import type { Language } from './language';

/** A list that starts with the pages, if there are any. */
export function pagesAnd({ format }: Language, pages: number, others: readonly string[]): string {
  return format.list(pages > 0 ? [format.count('pages', pages), ...others] : others);
}

/** «صفحتان وأذكار النوم». */
export function pagesAndCategories(
  language: Language,
  pages: number,
  categoryIds: readonly CategoryId[],
): string {
  const names = categoryIds.map((id) => language.t(`categories.name.${id}`));
  return pagesAnd(language, pages, names);
}

export function entryProblem({ t, format }: Language, fault: EntryFault): string {
  return t(`wird.entry.${fault}`, { date: format.date(EARLIEST_DAY) });
}
