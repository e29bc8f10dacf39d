const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket, WebSocketServer } = require('ws');

module.exports = class extends ReactNativeEnvironment {
  /** For each running interval, an error whose stack shows where it was started. */
  intervalErrors = new Map();

  async setup() {
    await super.setup();
    // The preset replaces `fetch` with a stub. This file runs outside its sandbox, and has Node's.
    this.global.nodeNetwork = { fetch, WebSocket, WebSocketServer };

    this.global.setInterval = (...args) => {
      const intervalId = setInterval(...args);
      this.intervalErrors.set(intervalId, new Error('The test file left this interval running.'));
      return intervalId;
    };
    this.global.clearInterval = (intervalId) => {
      this.intervalErrors.delete(intervalId);
      clearInterval(intervalId);
    };
  }

  // A running interval keeps the worker alive, which Jest reports only for the worker's last files.
  async teardown() {
    await super.teardown();
    for (const intervalId of this.intervalErrors.keys()) clearInterval(intervalId);
    const [intervalError] = this.intervalErrors.values();
    if (intervalError) throw intervalError;
  }
};
