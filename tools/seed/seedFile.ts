import type { AppSettings } from '../../src/state/appSettings';
import { type AdhkarSeed, adhkarState } from './adhkar';
import { type PrayerSeed, prayerState } from './prayer';
import { type ReaderSeed, readerState } from './reader';
import { type PartialState, storedStrings } from './storedStrings';
import { type WirdSeed, wirdState } from './wird';

/** What a seed file may hold. A missing field takes its default. */
export interface SeedFile extends AdhkarSeed, PrayerSeed, ReaderSeed, WirdSeed {
  readonly appSettings?: Partial<AppSettings>;
}

function stateOf(file: SeedFile): PartialState {
  return {
    ...adhkarState(file),
    ...prayerState(file),
    ...readerState(file),
    ...wirdState(file),
    appSettings: file.appSettings,
  };
}

export function seed(file: SeedFile): Record<string, string> {
  return storedStrings(stateOf(file));
}
