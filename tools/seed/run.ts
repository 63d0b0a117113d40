import { readFileSync } from 'node:fs';

import { seed, type SeedFile } from './seedFile';

try {
  const path = process.argv[2];
  if (path === undefined) throw new Error('Usage: npm run -s seed -- FILE.json');
  console.log(JSON.stringify(seed(JSON.parse(readFileSync(path, 'utf8')) as SeedFile)));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
