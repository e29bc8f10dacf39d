const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket, WebSocketServer } = require('ws');

// The preset replaces `fetch` with a stub. This file runs outside its sandbox, and has Node's.
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetwork = { fetch, WebSocket, WebSocketServer };
  }
};
