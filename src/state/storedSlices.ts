import { storedAppSettings } from './appSettings';
import { storedBookmarks } from './bookmarks';
import { storedFavourites } from './favourites';
import { storedLogs } from './logs';
import { storedNotes } from './notes';
import { storedPersonal } from './personal';
import { storedPlan } from './plan';
import { storedPositions } from './positions';
import { storedPrayerSettings } from './prayerSettings';
import { storedProgress } from './progress';
import { storedStatsView } from './statsView';

/** Each of these is kept under a key of its own. A name here is part of the storage format. */
export const storedSlices = {
  appSettings: storedAppSettings,
  positions: storedPositions,
  bookmarks: storedBookmarks,
  progress: storedProgress,
  favourites: storedFavourites,
  personal: storedPersonal,
  plan: storedPlan,
  logs: storedLogs,
  notes: storedNotes,
  prayerSettings: storedPrayerSettings,
  statsView: storedStatsView,
};

export type StoredSliceName = keyof typeof storedSlices;
export type StoredState = { [Name in StoredSliceName]: (typeof storedSlices)[Name]['defaults'] };

export const STORED_SLICE_NAMES = Object.keys(storedSlices) as StoredSliceName[];
