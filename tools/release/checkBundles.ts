import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PAGE_COUNT } from '../../src/content/quran/tables';

interface ExportedPlatform {
  readonly bundle: string;
  readonly assets: readonly { readonly path: string }[];
}

const EXPORT_FOLDER = 'dist-native';
const PAGES_FOLDER = 'src/content/generated/pages';
const HERMES_MAGIC = 'c61fbc03c103191f';

const digestOf = (file: string): string => createHash('sha256').update(readFileSync(file)).digest('hex');
const exported = (file: string): string => path.join(EXPORT_FOLDER, file);

const pageDigests = readdirSync(PAGES_FOLDER).map((name) => digestOf(path.join(PAGES_FOLDER, name)));
const { fileMetadata } = JSON.parse(readFileSync(exported('metadata.json'), 'utf8')) as {
  fileMetadata: Record<'android' | 'ios', ExportedPlatform>;
};

for (const platform of ['android', 'ios'] as const) {
  const { bundle, assets } = fileMetadata[platform];
  const code = readFileSync(exported(bundle));
  const isHermes = code.toString('hex', 0, HERMES_MAGIC.length / 2) === HERMES_MAGIC;
  const held = new Set(assets.map((asset) => digestOf(exported(asset.path))));
  const pages = pageDigests.filter((digest) => held.has(digest)).length;
  const size = `${(code.length / 1e6).toFixed(1)} MB`;
  console.log(
    `${platform}: ${size} of ${isHermes ? 'Hermes bytecode' : 'plain code'}, ${pages} of ${PAGE_COUNT} pages`,
  );
  if (!isHermes || pages !== PAGE_COUNT) process.exitCode = 1;
}
