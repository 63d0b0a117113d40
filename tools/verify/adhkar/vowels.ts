// Our vowels against those of the cited hadiths and of the published sets.
import type { Verdict } from '../reference';
import type { Card } from './card';
import type { Library } from './library';
import { align, type Word } from './words';

/** The slug stands for its card in every category. Without `theirs`, no reference vowels the word in full. */
type VowelCase = readonly [slug: string, ours: string, theirs?: string];

/** Disagreements that grammar or the narrations settle in favour of our reading. */
export interface VowelRuling {
  readonly reason: string;
  readonly cases: readonly VowelCase[];
}

interface Letter {
  readonly base: string;
  marks: string;
}

const VOWEL = /[\u064B-\u0650\u0652]/g;
const SHADDA = '\u0651';
const SUKUN = '\u0652';
/** A set's text counts as the same dhikr when it has this share of our words. */
const SAME_DHIKR = 0.7;

function caseKey(vowelCase: VowelCase): string {
  return vowelCase.join(' ').normalize('NFC');
}

function lettersOf({ written }: Word): Letter[] {
  const letters: Letter[] = [];
  for (const [, base = '', marks = ''] of written.matchAll(/(\p{L})(\p{M}*)/gu)) {
    const previous = letters.at(-1);
    // Editions differ in writing some alifs, and in putting a mark on the alif or on the letter before.
    if (base !== 'ا') letters.push({ base, marks });
    else if (previous) previous.marks += marks;
  }
  return letters;
}

function vowelOf(letter: Letter | undefined): string {
  return [...new Set(letter?.marks.match(VOWEL))].join('');
}

/** A mark that the reference leaves out is silence. A mark that it has and we lack is a disagreement. */
function disagree(ours: Word, theirs: Word): boolean {
  const ourLetters = lettersOf(ours);
  return lettersOf(theirs).some((their, index) => {
    const our = ourLetters[index];
    if (their.marks.includes(SHADDA) && !our?.marks.includes(SHADDA)) return true;
    const isLongVowel = vowelOf(our) === '' && vowelOf(their) === SUKUN && 'وي'.includes(their.base);
    return vowelOf(their) !== '' && vowelOf(their) !== vowelOf(our) && !isLongVowel;
  });
}

/** Whether each of our marks is written by some reference. Editions often leave out a sukun. */
function isConfirmed(ours: Word, witnesses: readonly Word[]): boolean {
  const theirLetters = witnesses.map(lettersOf);
  return lettersOf(ours).every(({ marks }, index) =>
    [...marks.replace(SUKUN, '')].every((mark) =>
      theirLetters.some((letters) => letters[index]?.marks.includes(mark)),
    ),
  );
}

function closest(words: readonly Word[], texts: readonly (readonly Word[])[]): [Word, Word][] {
  const [best] = texts
    .map((text) => ({ pairs: align(words, text), length: text.length }))
    .sort((one, other) => other.pairs.length - one.pairs.length || one.length - other.length);
  return best?.pairs ?? [];
}

function witnessesOf(card: Card, library: Library): { source: string; ours: Word; theirs: Word }[] {
  const narrated = card.hadiths.map((source) => ({
    source,
    pairs: closest(
      card.words,
      library.narrations(source).map(({ words }) => words),
    ),
  }));
  const published = Object.entries(library.sets)
    .map(([source, texts]) => ({ source, pairs: closest(card.words, texts) }))
    .filter(({ pairs }) => pairs.length >= SAME_DHIKR * card.words.length);
  return [...narrated, ...published].flatMap(({ source, pairs }) =>
    pairs.map(([ours, theirs]) => ({ source, ours, theirs })),
  );
}

function disagreementsOf(card: Card, library: Library): [key: string, fault: string][] {
  const slug = card.id.slice(card.id.indexOf('/') + 1);
  const witnesses = witnessesOf(card, library);
  return card.words
    .filter(({ isUthmani }) => !isUthmani)
    .flatMap((word): [string, string][] => {
      const readings = witnesses.filter(({ ours }) => ours === word);
      const against = readings.filter(({ theirs }) => disagree(word, theirs));
      const spellings = readings.map(({ theirs }) => theirs);
      const opening = `${card.id}: we write ${word.written}`;
      if (against.length === 0 && !isConfirmed(word, spellings)) {
        return [[caseKey([slug, word.written]), `${opening} and no reference has all its marks`]];
      }
      return against.map(({ source, theirs }) => [
        caseKey([slug, word.written, theirs.written]),
        `${opening} and ${source} writes ${theirs.written}`,
      ]);
    });
}

export function checkVowels(
  cards: readonly Card[],
  library: Library,
  rulings: readonly VowelRuling[],
): Verdict {
  const ruled = new Set(rulings.flatMap(({ cases }) => cases.map(caseKey)));
  const found = new Map(cards.flatMap((card) => disagreementsOf(card, library)));
  const unresolved = [...found].filter(([key]) => !ruled.has(key)).map(([, fault]) => fault);
  const stale = [...ruled].filter((key) => !found.has(key));
  const wordCount = cards.flatMap(({ words }) => words).filter(({ isUthmani }) => !isUthmani).length;
  return {
    report: [
      `Adhkar: the vowels of ${wordCount} words were compared; ${found.size - unresolved.length} listed rulings apply.`,
    ],
    faults: [...unresolved, ...stale.map((key) => `the vowel ruling for «${key}» is stale`)],
  };
}
