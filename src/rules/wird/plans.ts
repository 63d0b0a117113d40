import type { CategoryId } from '../../content/categories';
import { PAGE_COUNT } from '../../content/quran/tables';
import type { Day } from '../days';
import type { NumberRange } from '../ranges';

/** What a day asks for. */
export interface Portion {
  readonly dailyPages: number;
  readonly categoryIds: readonly CategoryId[];
}

export interface WirdPlan extends Portion {
  readonly effectiveFrom: Day;
  readonly updatedAt: string;
}

export const DAILY_PAGES: NumberRange = { min: 1, max: PAGE_COUNT };
export const DEFAULT_PORTION: Portion = { dailyPages: 5, categoryIds: ['morning', 'evening'] };

/** Daily pages for a hizb, a juz, and a khatma in a month or in a week. */
export const PRESET_PAGES = {
  hizb: 10,
  juz: 20,
  month: Math.ceil(PAGE_COUNT / 30),
  week: Math.ceil(PAGE_COUNT / 7),
} as const;

export function samePortion(one: Portion, other: Portion): boolean {
  return one.dailyPages === other.dailyPages && sameCategories(one.categoryIds, other.categoryIds);
}

function sameCategories(one: readonly CategoryId[], other: readonly CategoryId[]): boolean {
  return one.length === other.length && one.every((id) => other.includes(id));
}

/**
 * Takes plans in the order they were saved, and returns those that ever apply, by date. A plan gives way to
 * one saved later for the same or an earlier day, as happens when the clock goes back.
 */
export function planTimeline(saved: readonly WirdPlan[]): readonly WirdPlan[] {
  const timeline: WirdPlan[] = [];
  for (const plan of [...saved].reverse()) {
    const next = timeline.at(-1);
    if (!next || plan.effectiveFrom < next.effectiveFrom) timeline.push(plan);
  }
  return timeline.reverse();
}

/** The plan in force on a day. Days before the first plan get the first plan. */
export function planOn(timeline: readonly WirdPlan[], day: Day): WirdPlan | undefined {
  return timeline.findLast((plan) => plan.effectiveFrom <= day) ?? timeline[0];
}

export function daysForKhatma(dailyPages: number): number {
  return Math.ceil(PAGE_COUNT / dailyPages);
}
