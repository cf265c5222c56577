const {testEnvironment} = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);
const DEFAULT_TIME_ZONE = process.env.TZ;

/**
 * Adds `global.setTimeZone(timeZone)`, which lasts until the end of the test.
 * A test cannot assign TZ itself, because Jest gives it a copy of process.env.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      process.env.TZ = DEFAULT_TIME_ZONE;
    }
  }
};
