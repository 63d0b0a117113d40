const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const withTimeZones = require('./withTimeZones');

module.exports = withTimeZones(ReactNativeEnvironment);
