import type { CategoryId } from '../../content/categories';
import type { Day } from '../../rules/days';

export interface SetupForm {
  pages: string;
  categoryIds: readonly CategoryId[];
  /** Left empty, the khatma stays as it is. */
  khatmaPage: string;
  khatmaDay: Day;
}
