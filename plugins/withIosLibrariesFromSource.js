const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { withDangerousMod, withPodfileProperties } = require('expo/config-plugins');

const LIBRARY = 'node_modules/@react-native-async-storage/async-storage';

// AsyncStorage answers two passing faults by dropping stored data, which JavaScript cannot prevent.
const REPAIRS = {
  // It deletes the whole database if one try at opening it fails, as when it is locked or the disk is full.
  android: {
    file: 'android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java',
    from: 'if (tries > 0) {\n          deleteDatabase();',
    to: 'if (tries > 0) {\n          closeDatabase();',
  },
  // It forgets a key whose file it once fails to read, and then reports the key as empty.
  ios: {
    file: 'ios/RNCAsyncStorage.mm',
    from: '} else {\n                // file does not exist after all',
    to: '} else if (![[NSFileManager defaultManager] fileExistsAtPath:filePath]) {\n                // file does not exist after all',
  },
};

function repair(projectRoot, { file, from, to }) {
  const location = path.join(projectRoot, LIBRARY, file);
  const source = readFileSync(location, 'utf8');
  if (source.includes(to)) return;
  if (!source.includes(from)) throw new Error(`${location} has changed. Review its repair in plugins/.`);
  writeFileSync(location, source.replace(from, to));
}

/** Edits the installed library at each prebuild. */
module.exports = function withRecordsKeptOnFaults(config) {
  for (const platform of ['android', 'ios']) {
    config = withDangerousMod(config, [
      platform,
      (mod) => {
        repair(mod.modRequest.projectRoot, REPAIRS[platform]);
        return mod;
      },
    ]);
  }
  // A precompiled copy of the library would lack the repair.
  return withPodfileProperties(config, (mod) => {
    mod.modResults.EXPO_USE_PRECOMPILED_MODULES = 'false';
    return mod;
  });
};
