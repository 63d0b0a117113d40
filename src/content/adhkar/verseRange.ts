/** A reference into the Quran text. No verse is typed in the catalogue. */
export interface VerseRange {
  readonly surah: number;
  readonly firstAyah: number;
  readonly lastAyah: number;
  /** Counted from 1 in the first ayah. Above 1 where a dhikr quotes only the end of that ayah. */
  readonly firstWord: number;
}

export function verses(surah: number, firstAyah: number, lastAyah = firstAyah): VerseRange {
  return { surah, firstAyah, lastAyah, firstWord: 1 };
}

export function fromWord(firstWord: number, range: VerseRange): VerseRange {
  return { ...range, firstWord };
}

/** Such as `2:255`, `2:285-286` or `9:129 from word 4`. */
export function rangeKey({ surah, firstAyah, lastAyah, firstWord }: VerseRange): string {
  const ayahs = firstAyah === lastAyah ? `${firstAyah}` : `${firstAyah}-${lastAyah}`;
  return firstWord === 1 ? `${surah}:${ayahs}` : `${surah}:${ayahs} from word ${firstWord}`;
}
