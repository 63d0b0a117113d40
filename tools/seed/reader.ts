import type { ReadingPosition } from '../../src/state/positions';
import type { PartialState } from './storedStrings';

export interface ReaderSeed {
  readonly positions?: readonly (Partial<ReadingPosition> & Pick<ReadingPosition, 'page'>)[];
}

const SEEDED_AT = '2027-01-01T12:00:00.000Z';

export function readerState({ positions }: ReaderSeed): PartialState {
  return {
    positions:
      positions &&
      Object.fromEntries(
        positions.map(({ context = 'main', page, updatedAt = SEEDED_AT }) => [context, { page, updatedAt }]),
      ),
  };
}
