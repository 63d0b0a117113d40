const { withPodfileProperties } = require('expo/config-plugins');

/** Expo's precompiled AsyncStorage would lack the repair in patches/. */
module.exports = (config) =>
  withPodfileProperties(config, (mod) => {
    mod.modResults.EXPO_USE_PRECOMPILED_MODULES = 'false';
    return mod;
  });
