import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Day, dayOf } from '../rules/days';
import type { AppThunk, RootState } from './store';

export const todaySlice = createSlice({
  name: 'today',
  initialState: (): Day => dayOf(new Date()),
  reducers: { dayChanged: (_today, { payload }: PayloadAction<Day>) => payload },
});

const { dayChanged } = todaySlice.actions;

export const selectToday = (state: RootState): Day => state.today;

/** Brings "today" up to the device's clock and returns it. Whatever records something starts here. */
export const syncToday = (): AppThunk<Day> => (dispatch, getState) => {
  const today = dayOf(new Date());
  if (today !== getState().today) dispatch(dayChanged(today));
  return today;
};
