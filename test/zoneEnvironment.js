const { TestEnvironment } = require('jest-environment-node');

// A test's own process.env is a copy, so only the environment can really change the time zone.
const withTimeZones = (Base) =>
  class extends Base {
    async setup() {
      await super.setup();
      this.global.setTimeZone = (zone) => {
        process.env.TZ = zone;
      };
      this.global.setTimeZone('Asia/Riyadh');
    }
  };

module.exports = withTimeZones(TestEnvironment);
