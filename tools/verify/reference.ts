import { existsSync } from 'node:fs';
import path from 'node:path';

const referenceFolder = path.resolve(process.env.REFERENCE_DIR ?? '../shared/reference');

/** What one check found: lines to print, and faults, any of which fails the run. */
export interface Verdict {
  readonly report: readonly string[];
  readonly faults: readonly string[];
}

export function referencePath(relativePath: string): string {
  const file = path.join(referenceFolder, relativePath);
  if (!existsSync(file)) {
    throw new Error(`Reference data is missing: ${file}. Set REFERENCE_DIR to the folder that holds it.`);
  }
  return file;
}
