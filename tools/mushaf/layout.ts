// Lays out one page: which words stand on which line, at what size, under which titles.
import { surahById } from '../../src/content/quran/tables';
import { AYAH_SIGN } from './font';
import {
  BANNER_HALF_HEIGHT,
  BANNER_RISE,
  FIRST_BASELINE,
  LINE_PITCH,
  LINES_PER_PAGE,
  MEASURE,
  PAGE_HEIGHT,
  UNITS_PER_EM,
} from './geometry';
import { justify, NATURAL_GAP } from './justify';
import { skylineOf, solidSkyline, spaceLines } from './leading';
import { breakLines, isCentred, type Piece } from './lineBreaks';
import { ayahsOnPage, type AyahRef } from './pagination';
import { edgesOf, isOnBanner, type Row } from './rows';
import { ayahText } from './text';
import { advanceAfter, widthOf, type Word, type WordMaker } from './words';

export interface Line extends Row {
  readonly baseline: number;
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

const USUAL_SIZE = 68;
const SIZES = [62, 63, 64, 65, 66, 67, 68, 69, 70, 71];
const SIZE_CHANGE_COST = 0.35;
const TITLE_SIZE = 66;
const BASMALA_SIZE = 66;
const BASMALA_MEASURE = 630;
const CENTRED_GAP = 320;
/** A surah of this many ayahs or fewer may close on two centred lines. */
const SHORT_SURAH = 6;

// The two opening pages are set in an oval, a title above it and a caption below.
const OPENING_MEASURES: Readonly<Record<number, readonly number[]>> = {
  1: [640, 690, 900, 920, 960, 610, 380],
  2: [800, 940, 980, 940, 800, 600],
};
const OPENING_PITCH = 160;
const OPENING_TITLE_OFFSET = 960;

const hasBasmala = (surah: number): boolean => surah !== 1 && surah !== 9;
const arabicDigits = (value: number): string => value.toLocaleString('ar-u-nu-arab');
const inUnits = (pixels: number, size: number): number => (pixels * UNITS_PER_EM) / size;

function tokensOf(ayahs: readonly AyahRef[], makeWord: WordMaker): Token[] {
  let previous: Word | undefined;
  return ayahs.flatMap(({ surah, ayah }) => {
    const texts = [...ayahText(surah, ayah).split(/[ \u00A0]/), AYAH_SIGN + arabicDigits(ayah)];
    const { verseCount } = surahById(surah);
    const ayahsLeft = verseCount - ayah;
    const atEnd = ayahsLeft === 0 ? 'always' : 'welcome';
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
        mayCentre: following === undefined && ayahsLeft <= (verseCount <= SHORT_SURAH ? 1 : 0),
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
    const fit = isCentred(widthOf(words, NATURAL_GAP) / measure, onLine.at(-1))
      ? { words, gap: CENTRED_GAP, scaleX: 1 }
      : justify(words, measure, makeWord);
    const opens = onLine[0]?.opens;
    return [...(opens ? headingRows(opens, makeWord) : []), { role: 'ayahs', size, ...fit }];
  });
}

function openingLines(rows: readonly Row[]): Line[] {
  const middle = PAGE_HEIGHT / 2 + BANNER_RISE;
  return rows.map((row, index) => {
    const steps = index - (rows.length - 1) / 2;
    return {
      ...row,
      baseline: middle + (isOnBanner(row) ? Math.sign(steps) * OPENING_TITLE_OFFSET : steps * OPENING_PITCH),
    };
  });
}

function gridLines(rows: readonly Row[]): Line[] {
  const banner = solidSkyline(BANNER_HALF_HEIGHT + BANNER_RISE, BANNER_HALF_HEIGHT - BANNER_RISE);
  const baselines = spaceLines(
    rows.map((row) => (isOnBanner(row) ? banner : skylineOf(edgesOf(row)))),
    rows.map((_, index) => FIRST_BASELINE + index * LINE_PITCH),
  );
  return rows.map((row, index) => ({ ...row, baseline: baselines[index] ?? 0 }));
}

export function layOutPage(page: number, makeWord: WordMaker): PageLayout {
  const tokens = tokensOf(ayahsOnPage(page), makeWord);
  const opened = tokens.flatMap(({ opens }) => opens ?? []);
  const oval = OPENING_MEASURES[page];
  if (oval) {
    const rows = [...setRows(tokens, oval, makeWord), ...opened.map((surah) => captionRow(surah, makeWord))];
    return { isOpening: true, lines: openingLines(rows) };
  }

  const textLines = LINES_PER_PAGE - opened.length - opened.filter(hasBasmala).length;
  return {
    isOpening: false,
    lines: gridLines(setRows(tokens, new Array<number>(textLines).fill(MEASURE), makeWord)),
  };
}
