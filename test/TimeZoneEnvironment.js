const { TestEnvironment } = require('jest-environment-node');

/** Runs tests in the zone `testEnvironmentOptions.timeZone`. A test's own process.env is a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    super(config, context);
  }
};
