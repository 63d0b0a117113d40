// A build step that runs only when its inputs have changed or its outputs are missing.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');
export const GENERATED = path.join(ROOT, 'src/content/generated');

export interface Step {
  readonly name: string;
  /** The files whose contents decide the outputs, from the project's root. */
  readonly sources: readonly string[];
  /** The packages whose versions decide the outputs. */
  readonly packages: readonly string[];
  /** The files that `make` writes, from the generated folder. */
  readonly outputs: readonly string[];
  /** Loads what it needs only when called, so that a finished build is checked at once. */
  readonly make: () => Promise<void>;
}

function fingerprint({ sources, packages }: Step, root: string): string {
  const read = (...file: string[]): string => readFileSync(path.join(root, ...file), 'utf8');
  const versions = packages.map(
    (name) => (JSON.parse(read('node_modules', name, 'package.json')) as { version: string }).version,
  );
  return createHash('sha256')
    .update(JSON.stringify([sources.map((file) => read(file)), versions]))
    .digest('hex');
}

export async function runStep(step: Step, root = ROOT, folder = GENERATED): Promise<void> {
  const stamp = path.join(folder, `${step.name}.stamp`);
  const inputs = fingerprint(step, root);
  const isComplete = [stamp, ...step.outputs.map((file) => path.join(folder, file))].every(existsSync);
  if (isComplete && readFileSync(stamp, 'utf8') === inputs) return;

  // The stamp goes first and comes back last, so an interrupted build never passes as finished.
  rmSync(stamp, { force: true });
  mkdirSync(folder, { recursive: true });
  await step.make();
  writeFileSync(stamp, inputs);
}
