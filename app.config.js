// Sentry's plugin uploads source maps, and fails a release build that has no token.
const sentryPlugins = process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native'] : [];

module.exports = ({ config }) => ({
  ...config,
  plugins: [...(config.plugins ?? []), ...sentryPlugins],
  extra: {
    ...config.extra,
    apiUrl: process.env.API_URL,
    sentryDsn: process.env.SENTRY_DSN,
  },
});
