// Replaces the exported bundle and its source map with the two scripts of `splitBundle`.
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { SourceMap } from 'node:module';

import { splitBundle } from './splitBundle';

const PAGE = 'dist/index.html';

const page = readFileSync(PAGE, 'utf8');
const [tag, address] = /<script src="(.+?)" defer><\/script>/.exec(page) ?? [];
if (!tag || !address) throw new Error(`${PAGE} loads no bundle.`);

const bundleFile = `dist${address}`;
const map = new SourceMap(JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8')));
const { early, rest } = splitBundle(readFileSync(bundleFile, 'utf8'), (line, column) => {
  const entry = map.findEntry(line, column);
  return 'generatedLine' in entry && entry.generatedLine === line ? (entry.originalSource ?? '') : '';
});

const earlyAddress = address.replace(/\.js$/, '-early.js');
writeFileSync(`dist${earlyAddress}`, early);
writeFileSync(bundleFile, rest);
writeFileSync(PAGE, page.replace(tag, tag.replace(address, earlyAddress) + tag));
rmSync(`${bundleFile}.map`);
