// Coverage, counts and the choice of hadith, against the checklist.
import { locate, type Hadith } from '../../../src/content/adhkar/citations';
import type { Verdict } from '../reference';
import type { Card } from './card';
import { applyChanges, type Change } from './changes';
import type { ChecklistRow, Library } from './library';
import { align, contains, sameWords } from './words';

/** Where a card's words differ on purpose from its checklist row. */
export interface Departure {
  readonly id: string;
  readonly changes: readonly Change[];
  readonly reason: string;
}

function numbered(hadith: Hadith): string {
  const { collection, number } = locate(hadith);
  return `${collection} ${number}`;
}

function rowFaults(card: Card, row: ChecklistRow, library: Library): string[] {
  const namesIt = (hadith: Hadith): boolean =>
    library.narrations(hadith).some(({ words }) => contains(words, row.namedAs));
  const hasMostOfIt = (hadith: Hadith): boolean =>
    library.narrations(hadith).some(({ words }) => align(card.words, words).length > card.words.length / 2);

  const faults = card.hadiths
    .filter((hadith) => !row.hadiths.includes(numbered(hadith)) && !namesIt(hadith) && !hasMostOfIt(hadith))
    .map((hadith) => `${hadith} is not about this dhikr`);
  if (card.count !== row.count)
    faults.push(`its count is ${card.count}, and the checklist's is ${row.count}`);
  if (row.countHadith && !card.hadiths.map(numbered).includes(row.countHadith)) {
    faults.push(`does not cite ${row.countHadith}, which gives its count`);
  }
  if (card.range && card.hadiths.length > 0 && !card.hadiths.some(namesIt)) {
    faults.push('no cited hadith names this passage');
  }
  return faults;
}

export function checkAgainstChecklist(
  cards: readonly Card[],
  library: Library,
  departures: readonly Departure[],
): Verdict {
  const unclaimed = new Set(library.checklist);
  const cardFaults = cards.flatMap((card) => {
    const changes = departures.find(({ id }) => id === card.id)?.changes ?? [];
    const words = applyChanges(card.words, changes)?.flat() ?? [];
    const rows = [...unclaimed].filter(
      (row) =>
        row.categoryId === card.categoryId &&
        (card.range ? row.item === card.range : sameWords(row.words, words)),
    );
    const row = rows.find(({ count }) => count === card.count) ?? rows[0];
    if (!row) return [`${card.id}: no row of the checklist has this text`];
    unclaimed.delete(row);
    return rowFaults(card, row, library).map((fault) => `${card.id}: ${fault}`);
  });
  const missing = [...unclaimed].filter(({ isOptional }) => !isOptional);
  const strays = departures.filter(({ id }) => !cards.some((card) => card.id === id));

  return {
    report: [
      `Adhkar: ${library.checklist.length - unclaimed.size} of the checklist's ${library.checklist.length} rows ` +
        `have a card; optional rows left out: ${unclaimed.size - missing.length}.`,
    ],
    faults: [
      ...cardFaults,
      ...missing.map(({ categoryId, position }) => `${categoryId}: checklist row ${position} has no card`),
      ...strays.map(({ id }) => `${id}: departs from the checklist, but there is no such card`),
    ],
  };
}
