/** The processes and settings that `npm run dev` and the browser tests have in common. */
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const LOOPBACK_ADDRESS = '127.0.0.1';
const DEFAULT_DATABASE_URL = 'postgresql://postgres@127.0.0.1:5432';
const DEFAULT_REDIS_URL = 'redis://127.0.0.1:6379';
// With these, Expo's command line needs no account and no network.
const EXPO_SETTINGS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Returns the interpreter of the server's virtual environment, relative to ROOT_DIRECTORY. */
function getPythonExecutable() {
  const executable = path.join('server', '.venv', 'bin', 'python');
  if (!fs.existsSync(path.join(ROOT_DIRECTORY, executable))) {
    throw new Error(`${executable} is missing. Run "poetry -P server install".`);
  }
  return executable;
}

/** Returns the URL of `databaseName` on the server at DATABASE_URL. */
function buildDatabaseUrl(databaseName) {
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url) {
    throw new Error(`DATABASE_URL is not a URL such as ${DEFAULT_DATABASE_URL}.`);
  }
  url.pathname = databaseName;
  return url.href;
}

function buildServerEnvironment({ databaseName, dataDirectory, ports, publicUrl, secretKey }) {
  return {
    ...process.env,
    PYTHONUNBUFFERED: '1',
    // Containers run as root, about which Celery warns on every start.
    PYTHONWARNINGS: "ignore:You're running the worker with superuser privileges",
    LOG_LEVEL: process.env.LOG_LEVEL || 'WARNING',
    DATABASE_URL: buildDatabaseUrl(databaseName),
    REDIS_URL: process.env.REDIS_URL || DEFAULT_REDIS_URL,
    REDIS_KEY_PREFIX: `${databaseName}:`,
    SECRET_KEY: secretKey,
    FILE_STORAGE_DIRECTORY: path.join(dataDirectory, 'files'),
    PUBLIC_URL: publicUrl,
    REGISTRATION_ENABLED: 'true',
    CORS_ORIGINS: JSON.stringify(
      ['localhost', LOOPBACK_ADDRESS].map((host) => `http://${host}:${ports.preview}`),
    ),
    SMTP_HOST: LOOPBACK_ADDRESS,
    SMTP_PORT: String(ports.smtp),
    SMTP_SECURITY: 'none',
    SMTP_SENDER_ADDRESS: 'serwo@example.com',
    SMS_GATEWAY_URL: `http://${LOOPBACK_ADDRESS}:${ports.sms}/cgi-bin/sendsms`,
    SMS_SENDER: 'Serwo',
  };
}

/** Returns the argument vector of each server process, to be run in ROOT_DIRECTORY. */
function buildServerCommands({ dataDirectory, ports, apiOptions }) {
  const python = getPythonExecutable();
  const recordOption = (fileName) =>
    `--record-file=${path.relative(ROOT_DIRECTORY, path.join(dataDirectory, fileName))}`;
  return {
    api: [
      python,
      '-m',
      'uvicorn',
      '--factory',
      'serwo.main:create_app',
      `--port=${ports.api}`,
      ...apiOptions,
    ],
    worker: [
      python,
      '-m',
      'celery',
      '--app=serwo.worker',
      '--quiet',
      'worker',
      '--pool=threads',
      '--concurrency=2',
      '--without-mingle',
      '--without-gossip',
    ],
    smtp: [python, 'dev/fake_smtp_server.py', `--port=${ports.smtp}`, recordOption('email.jsonl')],
    sms: [python, 'dev/fake_sms_gateway.py', `--port=${ports.sms}`, recordOption('sms.jsonl')],
  };
}

module.exports = {
  EXPO_SETTINGS,
  LOOPBACK_ADDRESS,
  ROOT_DIRECTORY,
  buildServerCommands,
  buildServerEnvironment,
  getPythonExecutable,
};
