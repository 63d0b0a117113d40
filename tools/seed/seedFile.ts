import type { AppSettings } from '../../src/state/appSettings';
import { type PartialState, storedStrings } from './storedStrings';

/** What a seed file may hold. A missing field takes its default. */
export interface SeedFile {
  readonly appSettings?: Partial<AppSettings>;
}

function stateOf(file: SeedFile): PartialState {
  return {
    appSettings: file.appSettings,
  };
}

export function seed(file: SeedFile): Record<string, string> {
  return storedStrings(stateOf(file));
}
