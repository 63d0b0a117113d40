const { TestEnvironment } = require('jest-environment-node');

const withTimeZones = require('./withTimeZones');

module.exports = withTimeZones(TestEnvironment);
