import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { CATEGORY_IDS, type CategoryId } from '../content/categories';
import { PAGE_COUNT } from '../content/quran/tables';
import type { Day } from '../rules/days';
import { type Effort, NO_EFFORT } from '../rules/wird/logs';
import { daySchema, wholeNumberSchema } from './storage/fieldSchemas';
import type { StoredSlice } from './storage/persistSlice';
import type { RootState } from './store';

const DAYS_KEPT = 60;

const noteSchema = z.object({
  /** Each distinct page that was really read. */
  pages: wholeNumberSchema({ min: 1, max: PAGE_COUNT }).array(),
  /** Each category that was finished on the cards. */
  categories: z.enum(CATEGORY_IDS).array(),
});

/** What the app saw being done. A note only proposes a log. */
const schema = z.object({ byDay: z.record(daySchema, noteSchema) });

export type Note = z.infer<typeof noteSchema>;
type NotesState = z.infer<typeof schema>;

const defaults: NotesState = { byDay: {} };

function noteFor(notes: NotesState, day: Day): Note {
  const existing = notes.byDay[day];
  if (existing) return existing;
  // Pruning by number and not by age keeps a wrong clock from erasing recent notes.
  const otherDays = Object.keys(notes.byDay).sort();
  for (const old of otherDays.slice(0, 1 - DAYS_KEPT)) delete notes.byDay[old];
  return (notes.byDay[day] = { pages: [], categories: [] });
}

const slice = createSlice({
  name: 'notes',
  initialState: defaults,
  reducers: {
    pageRead(notes, { payload: { day, page } }: PayloadAction<{ day: Day; page: number }>) {
      const { pages } = noteFor(notes, day);
      if (!pages.includes(page)) pages.push(page);
    },
    categoryFinished(notes, { payload }: PayloadAction<{ day: Day; categoryId: CategoryId }>) {
      const { categories } = noteFor(notes, payload.day);
      if (!categories.includes(payload.categoryId)) categories.push(payload.categoryId);
    },
  },
});

export const { pageRead, categoryFinished } = slice.actions;
export const storedNotes: StoredSlice<NotesState> = { version: 1, schema, defaults, reducer: slice.reducer };

export const selectNoteOn = (state: RootState, day: Day): Note | undefined => state.notes.byDay[day];

export function notedEffort(note: Note | undefined): Effort {
  return note ? { pagesRead: note.pages.length, categoriesDone: note.categories } : NO_EFFORT;
}
