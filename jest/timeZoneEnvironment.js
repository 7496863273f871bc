// Gives tests `setTimeZone(name)`. Their own process.env is only a copy, so
// setting TZ there changes nothing.
const {testEnvironment} = require('@react-native/jest-preset');

module.exports = class TimeZoneEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.usualZone = process.env.TZ;
    this.global.setTimeZone = name => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    if (this.usualZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.usualZone;
    }
    await super.teardown();
  }
};
