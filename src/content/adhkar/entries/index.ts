import type { BuiltInCategoryId } from '../../categories';
import type { Entry } from '../entry';
import { AFTER_PRAYER } from './afterPrayer';
import { DAILY } from './daily';
import { EVENING, MORNING } from './morningEvening';
import { MULTIPLIED } from './multiplied';
import { RUQYAH } from './ruqyah';
import { SLEEP } from './sleep';
import { WAKING } from './waking';

/** Imports are inlined, so a category's texts are evaluated only when it is asked for. */
export const ENTRIES: Record<BuiltInCategoryId, () => readonly Entry[]> = {
  morning: () => MORNING,
  evening: () => EVENING,
  'after-prayer': () => AFTER_PRAYER,
  sleep: () => SLEEP,
  waking: () => WAKING,
  daily: () => DAILY,
  multiplied: () => MULTIPLIED,
  ruqyah: () => RUQYAH,
};
