module.exports = ({ config }) => ({
  ...config,
  extra: {
    ...config.extra,
    apiUrl: process.env.API_URL,
    sentryDsn: process.env.SENTRY_DSN,
  },
});
