const { TestEnvironment } = require('jest-environment-node');

/**
 * Provides the global `setTimeZone(name)`. A test only sees a copy of `process.env`, so it cannot
 * change the time zone by itself.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
