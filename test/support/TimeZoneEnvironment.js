// eslint-disable-next-line @react-native/no-deep-imports -- It has no top-level export.
const ReactNativeEnvironment = require('react-native/jest/react-native-env');

/**
 * Runs a test file in the IANA zone given as `timeZone` in its `@jest-environment-options`.
 * A test cannot set the zone itself, since its `process.env` is a copy.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.originalTimeZone = process.env.TZ;
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
  }

  async teardown() {
    if (this.originalTimeZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.originalTimeZone;
    }
    await super.teardown();
  }
};
