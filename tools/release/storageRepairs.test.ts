import { readFileSync } from 'node:fs';

const installed = (file) =>
  readFileSync(`node_modules/@react-native-async-storage/async-storage/${file}`, 'utf8');

test('the installed AsyncStorage keeps its database when one try at opening it fails on Android', () => {
  expect(
    installed('android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java'),
  ).toMatch(/tries > 0\) \{\s+closeDatabase\(\);\s+\}\s+mDb = getWritableDatabase/);
});

test('the installed AsyncStorage forgets a key on iOS only when its file is gone', () => {
  expect(installed('ios/RNCAsyncStorage.mm')).toMatch(
    /else if \(!.+fileExistsAtPath:filePath\]\) \{[^}]+_manifest removeObjectForKey/,
  );
});
