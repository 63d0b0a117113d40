import { builtInAdhkar, MULK_DHIKR_ID } from '../../../src/content/adhkar/catalogue';
import { isHadith, type Hadith } from '../../../src/content/adhkar/citations';
import { ENTRIES } from '../../../src/content/adhkar/entries';
import type { Entry } from '../../../src/content/adhkar/entry';
import { rangeKey } from '../../../src/content/adhkar/verseRange';
import { BUILT_IN_CATEGORY_IDS } from '../../../src/content/categories';
import { toWords, type Word } from './words';

/** What the checks need of a card. */
export interface Card {
  readonly id: string;
  readonly categoryId: string;
  readonly count: number | null;
  /** Set when the card is whole ayahs, which a hadith names but does not spell out. */
  readonly range: string | null;
  readonly words: readonly Word[];
  readonly hadiths: readonly Hadith[];
}

const WHOLE_OF_AL_MULK = '67:1-30';

function wholeAyahs({ parts: [first, ...others] }: Entry): string | null {
  return typeof first === 'object' && first.firstWord === 1 && others.length === 0 ? rangeKey(first) : null;
}

/** Words and counts are taken from the cards that the app shows. */
export function catalogueCards(): Card[] {
  return BUILT_IN_CATEGORY_IDS.flatMap((categoryId) =>
    builtInAdhkar(categoryId).map(({ id, targetCount, passages }, position) => {
      const entry = ENTRIES[categoryId]()[position] as Entry;
      const range = id === MULK_DHIKR_ID ? WHOLE_OF_AL_MULK : wholeAyahs(entry);
      const words = range ? [] : passages.flatMap(({ kind, text }) => toWords(text, kind === 'verses'));
      return { id, categoryId, count: targetCount, range, words, hadiths: entry.citations.filter(isHadith) };
    }),
  );
}
