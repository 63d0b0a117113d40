// Lays out one page: which words stand on which line, at what size, under which titles.
import { surahById } from '../../src/content/quran/tables';
import { FIRST_BASELINE, LINE_PITCH, LINES_PER_PAGE, MEASURE, PAGE_HEIGHT, UNITS_PER_EM } from './geometry';
import { justify, NATURAL_GAP, type Fit } from './justify';
import { breakLines, CENTRED_BELOW, type Piece } from './lineBreaks';
import { ayahsOnPage, type AyahRef } from './pagination';
import { ayahText } from './text';
import { advanceAfter, widthOf, type Word, type WordMaker } from './words';

/** A run of words, centred on the page. */
export interface Line extends Fit {
  readonly role: 'title' | 'basmala' | 'ayahs' | 'caption';
  readonly baseline: number;
  /** Pixels to the em. */
  readonly size: number;
}

export interface PageLayout {
  readonly isOpening: boolean;
  readonly lines: readonly Line[];
}

interface Token extends Piece {
  readonly word: Word;
  /** The surah whose first word this is. */
  readonly opens?: number;
}

type Row = Omit<Line, 'baseline'>;

const USUAL_SIZE = 66;
const SIZES = [62, 63, 64, 65, 66, 67, 68, 69, 70, 71, 72];
const SIZE_CHANGE_COST = 0.35;
const TITLE_SIZE = 62;
const BASMALA_SIZE = 66;
const BASMALA_MEASURE = 660;
const CENTRED_GAP = 300;

// The two opening pages are set in an oval, a title above it and a caption below.
const OPENING_MEASURES = [660, 800, 930, 970, 930, 800, 560];
const OPENING_TITLE_OFFSET = 960;

const hasBasmala = (surah: number): boolean => surah !== 1 && surah !== 9;
const arabicDigits = (value: number): string => value.toLocaleString('ar-u-nu-arab');
const inUnits = (pixels: number, size: number): number => (pixels * UNITS_PER_EM) / size;

function tokensOf(ayahs: readonly AyahRef[], makeWord: WordMaker): Token[] {
  let previous: Word | undefined;
  return ayahs.flatMap(({ surah, ayah }) => {
    const texts = [...ayahText(surah, ayah).split(/[ \u00A0]/), `\u06DD${arabicDigits(ayah)}`];
    const atEnd = ayah === surahById(surah).verseCount ? 'always' : 'welcome';
    return texts.map((text, index): Token => {
      const word = makeWord(text);
      const following = texts[index + 1];
      const advance = advanceAfter(previous, word) + NATURAL_GAP;
      previous = word;
      // The quarter sign keeps to the word after it; the prostration sign and the number to the word before.
      const isBound = text === '\u06DE' || /^[\u06E9\u06DD]/.test(following ?? '');
      return {
        word,
        advance,
        width: advanceAfter(undefined, word),
        breakAfter: following === undefined ? atEnd : isBound ? 'never' : 'allowed',
        opens: ayah === 1 && index === 0 ? surah : undefined,
      };
    });
  });
}

function plainRow(role: Row['role'], text: string, makeWord: WordMaker): Row {
  return { role, size: TITLE_SIZE, words: text.split(' ').map(makeWord), gap: CENTRED_GAP, scaleX: 1 };
}

function headingRows(surah: number, makeWord: WordMaker): Row[] {
  const title = plainRow('title', `سورة ${surahById(surah).nameAr}`, makeWord);
  if (!hasBasmala(surah)) return [title];
  const basmala = justify(
    ayahText(1, 1).split(' ').map(makeWord),
    inUnits(BASMALA_MEASURE, BASMALA_SIZE),
    makeWord,
  );
  return [title, { role: 'basmala', size: BASMALA_SIZE, ...basmala }];
}

function captionRow(surah: number, makeWord: WordMaker): Row {
  return plainRow('caption', surahById(surah).revelation === 'meccan' ? 'مكية' : 'مدنية', makeWord);
}

/** Sets the ayahs on lines of the given pixel widths, at the size that suits them best. */
function setRows(tokens: readonly Token[], measures: readonly number[], makeWord: WordMaker): Row[] {
  const { size, ends } = SIZES.map((size) => {
    const { ends, cost } = breakLines(
      tokens,
      measures.map((measure) => inUnits(measure, size)),
    );
    return { size, ends, cost: cost + SIZE_CHANGE_COST * (size - USUAL_SIZE) ** 2 };
  }).reduce((best, trial) => (trial.cost < best.cost ? trial : best));

  return measures.flatMap((pixels, index): Row[] => {
    const onLine = tokens.slice(ends[index - 1] ?? 0, ends[index]);
    const words = onLine.map(({ word }) => word);
    const measure = inUnits(pixels, size);
    const isCentred =
      onLine.at(-1)?.breakAfter === 'always' && widthOf(words, NATURAL_GAP) < CENTRED_BELOW * measure;
    const fit = isCentred ? { words, gap: CENTRED_GAP, scaleX: 1 } : justify(words, measure, makeWord);
    const opens = onLine[0]?.opens;
    return [...(opens ? headingRows(opens, makeWord) : []), { role: 'ayahs', size, ...fit }];
  });
}

function openingLines(surah: number, tokens: readonly Token[], makeWord: WordMaker): Line[] {
  const rows = setRows(tokens, OPENING_MEASURES.slice(hasBasmala(surah) ? 1 : 0), makeWord);
  const middle = PAGE_HEIGHT / 2 + 20;
  return [
    ...rows.map((row, index) => ({
      ...row,
      baseline:
        middle + (row.role === 'title' ? -OPENING_TITLE_OFFSET : (index - rows.length / 2) * LINE_PITCH),
    })),
    { ...captionRow(surah, makeWord), baseline: middle + OPENING_TITLE_OFFSET },
  ];
}

export function layOutPage(page: number, makeWord: WordMaker): PageLayout {
  const tokens = tokensOf(ayahsOnPage(page), makeWord);
  const opened = tokens.flatMap(({ opens }) => opens ?? []);
  const [first] = opened;
  if (first !== undefined && first <= 2)
    return { isOpening: true, lines: openingLines(first, tokens, makeWord) };

  const textLines = LINES_PER_PAGE - opened.length - opened.filter(hasBasmala).length;
  const rows = setRows(tokens, new Array<number>(textLines).fill(MEASURE), makeWord);
  return {
    isOpening: false,
    lines: rows.map((row, index) => ({ ...row, baseline: FIRST_BASELINE + index * LINE_PITCH })),
  };
}
