import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runStep } from './step';

let scratch;
const make = jest.fn();
const step = { name: 'sample', sources: ['source.ts'], packages: ['font'], outputs: ['page.txt'], make };
const run = (project = 'project') =>
  runStep(step, path.join(scratch, project), path.join(scratch, project, 'out'));
const inProject = (file) => path.join(scratch, 'project', file);
const write = (file, text) => writeFileSync(inProject(file), text);

beforeEach(async () => {
  scratch = mkdtempSync(path.join(tmpdir(), 'step-'));
  mkdirSync(inProject('node_modules/font'), { recursive: true });
  write('source.ts', 'one');
  write('node_modules/font/package.json', '{"version":"1.0.0"}');
  make.mockImplementation(async () => write('out/page.txt', 'page'));
  await run();
  make.mockClear();
});
afterEach(() => rmSync(scratch, { recursive: true }));

test('a finished step is not made again, even in a copy of the project with new file times', async () => {
  cpSync(inProject('.'), path.join(scratch, 'copy'), { recursive: true });
  await run();
  await run('copy');
  expect(make).not.toHaveBeenCalled();
});

test.each([
  ['a source changes', () => write('source.ts', 'two')],
  ['a package changes', () => write('node_modules/font/package.json', '{"version":"1.0.1"}')],
  ['an output is lost', () => rmSync(inProject('out/page.txt'))],
])('it is made once more when %s', async (_, change) => {
  change();
  await run();
  await run();
  expect(make).toHaveBeenCalledTimes(1);
});

test('an interrupted build does not pass as finished, even when its change is undone', async () => {
  write('source.ts', 'two');
  make.mockRejectedValueOnce(new Error('interrupted'));
  await expect(run()).rejects.toThrow('interrupted');
  write('source.ts', 'one');
  await run();
  expect(make).toHaveBeenCalledTimes(2);
});
