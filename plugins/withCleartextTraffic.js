const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Lets an Android release build reach a server on the local network over HTTP, as iOS does.
 * Android cannot limit this to an address range, so `serverAddressSchema` does.
 */
module.exports = function withCleartextTraffic(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:usesCleartextTraffic'] = 'true';
    return manifestConfig;
  });
};
