// A test's own process.env is a copy, so only the environment can really change the time zone.
module.exports = (Environment) =>
  class extends Environment {
    async setup() {
      await super.setup();
      this.global.setTimeZone = (zone) => {
        process.env.TZ = zone;
      };
      this.global.setTimeZone('Asia/Riyadh');
    }
  };
