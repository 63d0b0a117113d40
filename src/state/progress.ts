import { createSlice, type Draft, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import type { Dhikr } from '../content/adhkar/types';
import { afterReset, afterTap, afterUndo, type Step, type Tally, UNCOUNTED } from '../rules/counter';
import type { Day } from '../rules/days';
import { personalDeleted, personalSaved } from './personal';
import { daySchema } from './storage/fieldSchemas';
import type { StoredSlice } from './storage/persistSlice';
import type { RootState } from './store';

/** More than one, so that today's counts outlive a spell of a wrong clock or another time zone. */
const DAYS_KEPT = 3;

const talliesSchema = z.record(z.number().int().nonnegative().array().min(1).readonly());

const schema = z.object({
  /** Day → dhikr id → tally, with the days in the order they were first counted on. */
  daily: z.record(daySchema, talliesSchema),
  /** The tallies that midnight leaves alone. */
  lasting: talliesSchema,
});

type ProgressState = z.infer<typeof schema>;
type Counted = Pick<Dhikr, 'id' | 'targetCount' | 'dailyReset'>;
type CounterAction = PayloadAction<{ day: Day; adhkar: readonly Counted[] }>;

const defaults: ProgressState = { daily: {}, lasting: {} };

function tallyOf(progress: ProgressState, day: Day, { id, dailyReset }: Counted): Tally {
  return (dailyReset ? progress.daily[day] : progress.lasting)?.[id] ?? UNCOUNTED;
}

function talliesOn(progress: Draft<ProgressState>, day: Day): Record<string, Tally> {
  const existing = progress.daily[day];
  if (existing) return existing;
  for (const old of Object.keys(progress.daily).slice(0, 1 - DAYS_KEPT)) delete progress.daily[old];
  return (progress.daily[day] = {});
}

function keep(progress: Draft<ProgressState>, day: Day, dhikr: Counted, tally: Tally): void {
  const tallies: Record<string, Tally> = dhikr.dailyReset ? talliesOn(progress, day) : progress.lasting;
  tallies[dhikr.id] = tally;
}

function forget(progress: Draft<ProgressState>, dhikrId: string): void {
  for (const tallies of [progress.lasting, ...Object.values(progress.daily)]) delete tallies[dhikrId];
}

// Actions name the step and not its result, so taps made before a slow read ends add to the stored count.
const stepping =
  (step: Step) =>
  (progress: Draft<ProgressState>, { payload: { day, adhkar } }: CounterAction): void => {
    for (const dhikr of adhkar) {
      const before = tallyOf(progress, day, dhikr);
      const after = step(before, dhikr.targetCount);
      if (after !== before) keep(progress, day, dhikr, after);
    }
  };

const slice = createSlice({
  name: 'progress',
  initialState: defaults,
  reducers: { tapped: stepping(afterTap), undone: stepping(afterUndo), countsReset: stepping(afterReset) },
  extraReducers: (builder) =>
    builder
      .addCase(personalDeleted, (progress, { payload }) => forget(progress, payload))
      .addCase(personalSaved, (progress, { payload: { dhikr, day } }) => {
        // Turning the daily reset on or off carries over the count that the card was showing.
        const carried = tallyOf(progress, day, { ...dhikr, dailyReset: !dhikr.dailyReset });
        if (carried === UNCOUNTED) return;
        forget(progress, dhikr.id);
        keep(progress, day, dhikr, [...carried]);
      }),
});

export const { tapped, undone, countsReset } = slice.actions;
export const storedProgress: StoredSlice<ProgressState> = {
  version: 1,
  schema,
  defaults,
  reducer: slice.reducer,
};

export const selectTally = (state: RootState, dhikr: Counted): Tally =>
  tallyOf(state.progress, state.today, dhikr);
