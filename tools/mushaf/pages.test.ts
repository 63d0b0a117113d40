// Proves the built pages: first that their record is the Quran, then that the images show the record.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import sharp from 'sharp';

import { SURAHS } from '../../src/content/quran/tables';
import { GENERATED } from '../content/step';
import { FONT_FILE } from './font';
import { PAGE_HEIGHT, PAGE_WIDTH } from './geometry';
import { memoize } from './memoize';
import { imageFile, PAGES, PROOF_FILE } from './outputs';
import { ayahText } from './text';

const proofs = JSON.parse(readFileSync(path.join(GENERATED, PROOF_FILE), 'utf8'));
const lines = proofs.flatMap(({ page, lines }) => lines.map((line) => ({ page, ...line })));
const imagePath = (page) => path.join(GENERATED, imageFile(page));

describe('the record of what was painted', () => {
  const withoutKashidas = (word) => word.replace(/\u0640+(?![\p{M}\u06E5])/gu, '');
  const wordsOf = (role, text) => text.split(/[ \u00A0]/).map((word) => `${role} ${word}`);
  const number = (ayah) => String(ayah).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

  test('is the 6,236 ayahs, each once and in order, under their titles and basmalas', () => {
    const expected = SURAHS.flatMap(({ id, nameAr, verseCount }) => [
      ...wordsOf('title', `سورة ${nameAr}`),
      ...(id === 1 || id === 9 ? [] : wordsOf('basmala', ayahText(1, 1))),
      ...Array.from({ length: verseCount }, (_, index) =>
        wordsOf('ayahs', `${ayahText(id, index + 1)} \u06DD${number(index + 1)}`),
      ).flat(),
    ]);
    const painted = lines
      .filter(({ role }) => role !== 'caption')
      .flatMap(({ role, words }) => words.map((word) => `${role} ${withoutKashidas(word)}`));

    expect(painted.filter((word) => word.includes('\u06DD'))).toHaveLength(6236);
    expect(painted.find((word, index) => word !== expected[index])).toBeUndefined();
    expect(painted).toHaveLength(expected.length);
  });

  test('has 15 lines on every page but the opening two', () => {
    expect(proofs.map(({ lines }) => lines.length)).toEqual(PAGES.map((page) => (page <= 2 ? 9 : 15)));
  });

  test('never starts a line with an ayah number or prostration sign, nor ends one with a quarter sign', () => {
    expect(
      lines.filter(({ words }) => /^[\u06DD\u06E9]/.test(words[0]) || words.at(-1) === '\u06DE'),
    ).toEqual([]);
  });

  test('has no line much squeezed, much widened or full of holes', () => {
    expect(
      lines.filter(({ scaleX, gap }) => scaleX < 0.85 || scaleX > 1.1 || gap < 220 || gap > 650),
    ).toEqual([]);
  });

  test('asks for no glyph that the font lacks', () => {
    // HarfBuzz is an ES module, which Jest cannot load.
    const listRefused = `require('./font.ts').loadShaper().then((shape) => {
      for (const word of require('node:fs').readFileSync(0, 'utf8').split(' ')) {
        try { shape(word); } catch { console.log(word); }
      }
    })`;
    const notInFont = 'ب\u065E';
    const input = [...new Set(lines.flatMap(({ words }) => words)), notInFont].join(' ');
    const refused = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', listRefused], {
      cwd: __dirname,
      input,
      encoding: 'utf8',
    });
    expect(refused.trim()).toBe(notInFont);
  });
});

describe('the images', () => {
  const TEMPLATE_SIZE = 64;
  const FOUND = 0.75;
  const pen = createCanvas(720, 160).getContext('2d');
  GlobalFonts.registerFromPath(FONT_FILE, 'Amiri Quran');
  pen.font = `${TEMPLATE_SIZE}px "Amiri Quran"`;

  // A word as Skia shapes and draws it, without the typesetter: points of solid ink, in ems from its right edge.
  const templateOf = memoize((word) => {
    // The typesetter moves a pause mark and the vowels under it.
    const text = word.replace(/\p{M}*[\u06D6-\u06DC]$/u, '');
    const [width, height, baseline] = [Math.ceil(pen.measureText(text).width) + 48, 160, 104];
    pen.clearRect(0, 0, 720, height);
    pen.fillText(text, 24, baseline);
    const { data } = pen.getImageData(0, 0, width, height);
    const solid = [];
    for (let pixel = 0; pixel < width * height; pixel++) if (data[4 * pixel + 3] > 230) solid.push(pixel);
    const right = solid.reduce((most, pixel) => (pixel % width > most ? pixel % width : most), 0);
    const points = solid
      .filter((_, index) => index % 7 === 0)
      .map((pixel) => ({
        x: ((pixel % width) - right) / TEMPLATE_SIZE,
        y: (Math.floor(pixel / width) + 0.5 - baseline) / TEMPLATE_SIZE,
      }));
    return { points, width: -Math.min(...points.map(({ x }) => x)) };
  });

  /** Finds each word just left of the one before it, and gives the least share of a word's ink that was there. */
  function worstMatch(alpha, { words, size, scaleX, gap, baseline }) {
    let [from, to] = [PAGE_WIDTH, PAGE_WIDTH / 2];
    // The two shapers differ by a pixel or two over the gap that holds a small alif, so each side is sought alone.
    const parts = words.flatMap((word) => word.split(/\u202F\p{M}+/u));
    const matches = parts.map((word) => {
      const { points, width } = templateOf(word);
      const offsets = Int32Array.from(
        points,
        ({ x, y }) => Math.floor(baseline + y * size) * PAGE_WIDTH + Math.round(x * size * scaleX),
      );
      let [mostInked, foundAt] = [0, from];
      for (let right = from; right > to; right--) {
        let inked = 0;
        for (let index = 0; index < offsets.length; index++) if (alpha[offsets[index] + right] > 0) inked++;
        if (inked > mostInked) [mostInked, foundAt] = [inked, right];
        if (mostInked >= FOUND * offsets.length && right < foundAt - size / 4) break;
      }
      const expected = Math.round(foundAt - (width + gap / 1000) * size * scaleX);
      [from, to] = [expected + 0.6 * size, expected - size].map(Math.round);
      return mostInked / offsets.length;
    });
    return Math.min(...matches);
  }

  const alphaOf = (page) =>
    sharp(imagePath(page)).extractChannel('alpha').raw().toBuffer({ resolveWithObject: true });

  function hasClearEdges(alpha) {
    const rows = [0, 1, PAGE_HEIGHT - 2, PAGE_HEIGHT - 1].map((y) =>
      alpha.subarray(y * PAGE_WIDTH, (y + 1) * PAGE_WIDTH),
    );
    const columns = [0, 1, PAGE_WIDTH - 2, PAGE_WIDTH - 1].map((x) =>
      Array.from({ length: PAGE_HEIGHT }, (_, y) => alpha[y * PAGE_WIDTH + x]),
    );
    return [...rows, ...columns].every((edge) => edge.every((ink) => ink === 0));
  }

  test('show every recorded word on its line and in order, 1200 px wide, with no ink at an edge', async () => {
    const faults = [];
    let decoding = alphaOf(1);
    for (const { page, lines } of proofs) {
      const { data, info } = await decoding;
      if (page < proofs.length) decoding = alphaOf(page + 1);
      if (info.width !== 1200 || info.height !== PAGE_HEIGHT) faults.push(`page ${page}: size`);
      if (!hasClearEdges(data)) faults.push(`page ${page}: clipped`);
      lines.forEach((line, index) => {
        const match = worstMatch(data, line);
        if (!(match >= FOUND)) faults.push(`page ${page}, line ${index + 1}: ${match}`);
      });
    }
    expect(faults).toEqual([]);
  }, 300_000);

  test('do not pass for lines whose words are out of order or missing', async () => {
    const { data } = await alphaOf(3);
    for (const line of proofs[2].lines) {
      expect(worstMatch(data, { ...line, words: line.words.toReversed() })).toBeLessThan(FOUND);
      expect(worstMatch(data, { ...line, words: line.words.toSpliced(2, 2) })).toBeLessThan(FOUND);
    }
  });

  test('take at most 45 MB together', () => {
    expect(PAGES.reduce((bytes, page) => bytes + statSync(imagePath(page)).size, 0)).toBeLessThanOrEqual(
      45_000_000,
    );
  });
});
