// Which ayahs each page of the Madinah mushaf (1441 AH print) holds.
import { createHafs, type Page, type Surah } from 'quran-meta';

export interface AyahRef {
  readonly surah: number;
  readonly ayah: number;
}

// quran-meta follows an older print. The current one starts these pages on another ayah.
// prettier-ignore
const movedStarts: Readonly<Record<number, readonly [surah: number, ayah: number]>> = {
  121: [5, 78], 122: [5, 84], 123: [5, 91], 145: [6, 131], 532: [55, 19],
  533: [55, 42], 534: [55, 70], 565: [68, 17], 568: [69, 36], 570: [70, 41],
  576: [74, 19], 584: [79, 17], 586: [80, 41], 588: [83, 5], 589: [83, 34],
  590: [84, 25], 592: [87, 11], 593: [88, 23], 594: [89, 23], 595: [90, 19],
  596: [92, 10], 597: [94, 3], 598: [96, 13], 599: [98, 6], 600: [100, 6],
};

const hafs = createHafs();

const allAyahs: readonly AyahRef[] = Array.from(
  { length: hafs.meta.numSurahs },
  (_, index) => index + 1,
).flatMap((surah) =>
  Array.from({ length: hafs.getAyahCountInSurah(surah as Surah) }, (_, index) => ({
    surah,
    ayah: index + 1,
  })),
);

function startIndex(page: number): number {
  if (page > hafs.meta.numPages) return allAyahs.length;
  const [surah, ayah] = movedStarts[page] ?? hafs.getPageMeta(page as Page).first;
  return hafs.getSurahMeta(surah as Surah).firstAyahId + ayah - 2;
}

export function ayahsOnPage(page: number): readonly AyahRef[] {
  return allAyahs.slice(startIndex(page), startIndex(page + 1));
}
