// Compares the painted pages and the app's tables with the boundaries of the 1441 AH Madinah print.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { JUZS, SURAHS } from '../../src/content/quran/tables';
import { GENERATED } from '../content/step';
import { PROOF_FILE } from '../mushaf/outputs';
import type { PageProof } from '../mushaf/proof';
import { referencePath, type Verdict } from './reference';

type Row = Readonly<Record<string, string | number | undefined>>;
type Boundaries = Readonly<Record<'pages' | 'surahs' | 'juz', readonly Row[]>>;

/** Each page's first and last ayah, read from the ayah numbers that were painted on it. */
function paintedPages(proofs: readonly PageProof[]): Row[] {
  let surah = 0;
  return proofs.map(({ page, lines }) => {
    const ayahs = lines
      .flatMap(({ words }) => words.filter((word) => word.startsWith('\u06DD')))
      .map((sign) => {
        const ayah = [...sign.slice(1)].map((digit) => '٠١٢٣٤٥٦٧٨٩'.indexOf(digit)).join('');
        if (ayah === '1') surah += 1;
        return `${surah}:${ayah}`;
      });
    return { page, first: ayahs[0], last: ayahs.at(-1) };
  });
}

export function differences(name: string, ours: readonly Row[], reference: readonly Row[]): string[] {
  if (ours.length !== reference.length)
    return [`${name}: ${ours.length} rows, but the print has ${reference.length}`];
  return reference.flatMap((row, index) =>
    Object.entries(row)
      .filter(([field, value]) => ours[index]?.[field] !== value)
      .map(
        ([field, value]) =>
          `${name} ${index + 1}: ${field} is ${ours[index]?.[field]}, but the print has ${value}`,
      ),
  );
}

export function checkQuran(): Verdict {
  const print = JSON.parse(readFileSync(referencePath('quran/madinah-1441.json'), 'utf8')) as Boundaries;
  const proofs = JSON.parse(readFileSync(path.join(GENERATED, PROOF_FILE), 'utf8')) as PageProof[];
  const faults = [
    ...differences('page', paintedPages(proofs), print.pages),
    ...differences(
      'surah',
      SURAHS.map((surah) => ({ ...surah })),
      print.surahs,
    ),
    ...differences(
      'juz',
      JUZS.map((juz) => ({ ...juz })),
      print.juz,
    ),
  ];
  const compared = `${print.pages.length} pages, ${print.surahs.length} surahs and ${print.juz.length} juz`;
  return {
    report: [`Quran: ${compared} compared with the 1441 AH print, ${faults.length} differences.`],
    faults,
  };
}
