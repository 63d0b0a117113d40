import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import withRecordsKeptOnFaults from '../../plugins/withRecordsKeptOnFaults';

const LIBRARY = 'node_modules/@react-native-async-storage/async-storage';

describe.each([
  [
    'android',
    'android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java',
    /tries > 0\) \{\s+closeDatabase\(\);\s+\}\s+mDb = getWritableDatabase/,
  ],
  [
    'ios',
    'ios/RNCAsyncStorage.mm',
    /else if \(!.+fileExistsAtPath:filePath\]\) \{[^}]+_manifest removeObjectForKey/,
  ],
])('a prebuild for %s', (platform, file, repaired) => {
  let projectRoot;
  const copy = () => path.join(projectRoot, LIBRARY, file);
  const prebuild = () =>
    withRecordsKeptOnFaults({}).mods[platform].dangerous({ modRequest: { projectRoot } });

  beforeEach(() => {
    projectRoot = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
    cpSync(path.join(LIBRARY, file), copy());
  });
  afterEach(() => rmSync(projectRoot, { recursive: true }));

  test('stops AsyncStorage from dropping data on a fault, and can be repeated', async () => {
    await prebuild();
    const once = readFileSync(copy(), 'utf8');
    expect(once).toMatch(repaired);
    await prebuild();
    expect(readFileSync(copy(), 'utf8')).toBe(once);
  });

  test('fails if the library has changed', async () => {
    writeFileSync(copy(), '');
    await expect(prebuild()).rejects.toThrow('has changed');
  });
});
