// Each dhikr against the hadiths that it cites.
import type { Verdict } from '../reference';
import type { Card } from './card';
import { applyChanges, type Change } from './changes';
import type { Library } from './library';
import { contains, spell, toWords, type Word } from './words';

/** An exception excuses only the difference that it states. The rest of the text is still checked. */
export type WordingException = { readonly ids: readonly string[]; readonly reason: string } & (
  | { readonly kind: 'variant'; readonly changes: readonly Change[] }
  | { readonly kind: 'named'; readonly phrase: string }
  | { readonly kind: 'outside' }
);

function isNarrated(card: Card, run: readonly Word[], library: Library): boolean {
  return card.hadiths.flatMap(library.narrations).some(({ words }) => contains(words, run));
}

function faultOf(card: Card, exception: WordingException | undefined, library: Library): string | null {
  const isPlain = card.range ? card.hadiths.length > 0 : isNarrated(card, card.words, library);
  if (!exception) return isPlain ? null : 'no cited hadith has this wording, and no exception is listed';
  if (isPlain) return 'its wording exception is stale';
  if (exception.kind === 'outside') {
    return card.hadiths.length === 0 ? null : 'is listed as outside the reference, but cites a hadith in it';
  }
  const pieces =
    exception.kind === 'named' ? [toWords(exception.phrase)] : applyChanges(card.words, exception.changes);
  if (!pieces) return 'its wording exception changes words that it does not have';
  const missing = pieces.find((piece) => !isNarrated(card, piece, library));
  return missing ? `no cited hadith has «${spell(missing)}»` : null;
}

export function checkWording(
  cards: readonly Card[],
  library: Library,
  exceptions: readonly WordingException[],
): Verdict {
  const results = cards.map((card) => {
    const exception = exceptions.find(({ ids }) => ids.includes(card.id));
    const kind = exception?.kind ?? (card.range ? 'quran' : 'verbatim');
    return { id: card.id, kind, fault: faultOf(card, exception, library) };
  });
  const passed = (...kinds: string[]): number =>
    results.filter(({ kind, fault }) => kinds.includes(kind) && !fault).length;
  const strays = exceptions.flatMap(({ ids }) => ids).filter((id) => !cards.some((card) => card.id === id));

  return {
    report: [
      `Adhkar: of ${cards.length} cards, ${passed('verbatim')} match their hadith word for word, ` +
        `${passed('quran')} are Quran passages that their hadith names, ` +
        `and ${passed('variant', 'named', 'outside')} are listed exceptions ` +
        `(${passed('variant')} in wording, ${passed('named')} where the hadith names the act, ` +
        `${passed('outside')} from books outside the reference).`,
    ],
    faults: [
      ...results.flatMap(({ id, fault }) => (fault ? [`${id}: ${fault}`] : [])),
      ...strays.map((id) => `${id}: has a wording exception, but there is no such card`),
    ],
  };
}
