import { type Day, daysIn, shiftDay } from '../../src/rules/days';
import type { WirdSeed } from './wird';

const MODULUS = 2 ** 31 - 1;

/** A plan and a believable run of logs up to yesterday: mostly complete, with lapses and gaps. */
export function sampleHistory(today: Day, dayCount: number, randomSeed = 7): Required<WirdSeed> {
  let state = randomSeed;
  const random = (): number => (state = (state * 48_271) % MODULUS) / MODULUS;
  const categoryIds = ['morning', 'evening', 'sleep'] as const;
  const first = shiftDay(today, -dayCount);
  const logs = daysIn({ first, last: shiftDay(today, -1) }).flatMap((date) => {
    const luck = random();
    if (luck > 0.95) return [];
    if (luck > 0.92) return [{ date, pagesRead: 0, categoriesDone: [] }];
    if (luck > 0.83) {
      const categoriesDone = categoryIds.filter(() => random() < 0.6);
      return [{ date, pagesRead: 1 + Math.floor(random() * 4), categoriesDone }];
    }
    return [{ date, pagesRead: 5 + Math.floor(random() ** 3 * 8), categoriesDone: [...categoryIds] }];
  });
  return { plan: { dailyPages: 5, categoryIds, effectiveFrom: first }, logs };
}
