/** `npm run dev`. `--lan` serves a phone on the local network; `--reset` seeds from scratch. */
const { spawnSync } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const os = require('node:os');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { concurrently } = require('concurrently');

const logins = require('./logins.json');
const {
  EXPO_SETTINGS,
  LOOPBACK_ADDRESS,
  ROOT_DIRECTORY,
  buildServerCommands,
  buildServerEnvironment,
  getPythonExecutable,
} = require('./stack');

const PORTS = { api: 8000, preview: 8081, smtp: 8025, sms: 13013 };
const DATA_DIRECTORY = path.join(__dirname, '.data');

function findLanAddress() {
  const lanInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  const address = process.env.LAN_ADDRESS || lanInterface?.address;
  if (!address) {
    throw new Error('--lan found no network interface with an IPv4 address. Set LAN_ADDRESS.');
  }
  return address;
}

async function checkPortIsFree(name, port) {
  const server = net.createServer().listen(port, LOOPBACK_ADDRESS);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new Error(`Port ${port} (${name}) is unavailable: ${error.code}.`);
  } finally {
    server.close();
  }
}

function loadSecretKey() {
  const keyPath = path.join(DATA_DIRECTORY, 'secret-key');
  if (!fs.existsSync(keyPath)) {
    fs.mkdirSync(DATA_DIRECTORY, { recursive: true });
    fs.writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return fs.readFileSync(keyPath, 'utf8');
}

/** Runs `command` of databases.py, and exits if it fails; the command prints its own error. */
function runDatabaseCommand(command, env) {
  const { status } = spawnSync(getPythonExecutable(), ['dev/databases.py', command], {
    cwd: ROOT_DIRECTORY,
    env,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

function buildCommands({ isLan }) {
  const apiOptions = [
    `--host=${isLan ? '0.0.0.0' : LOOPBACK_ADDRESS}`,
    '--reload',
    '--reload-dir=server/serwo',
    '--log-level=warning',
  ];
  return {
    ...buildServerCommands({ dataDirectory: DATA_DIRECTORY, ports: PORTS, apiOptions }),
    scheduler: [
      getPythonExecutable(),
      '-m',
      'celery',
      '--app=serwo.worker',
      '--quiet',
      'beat',
      '--schedule=dev/.data/celery-schedule',
    ],
    expo: ['expo', 'start', 'dev', isLan ? '--lan' : '--localhost', '--port', PORTS.preview],
  };
}

function printAddressesAndLogins({ host, apiUrl, isLan }) {
  const phoneAddress = isLan ? `exp://${host}:${PORTS.preview} in Expo Go` : 'npm run dev -- --lan';
  const rows = [
    ['Browser', `http://localhost:${PORTS.preview}`],
    ['Phone', phoneAddress],
    ['API', apiUrl],
    ['Workspace code', logins.workspaceCode],
    ['Password', logins.password],
    ...Object.values(logins.users).map(({ role, email }) => [`  ${role}`, email]),
  ];
  console.log(`\n${rows.map(([label, value]) => `  ${label.padEnd(16)}${value}`).join('\n')}\n`);
}

async function main() {
  const { values } = parseArgs({
    options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } },
  });
  const isLan = Boolean(values.lan);
  const host = isLan ? findLanAddress() : LOOPBACK_ADDRESS;
  const apiUrl = `http://${host}:${PORTS.api}`;
  const env = {
    ...EXPO_SETTINGS,
    ...buildServerEnvironment({
      databaseName: 'serwo_dev',
      dataDirectory: DATA_DIRECTORY,
      ports: PORTS,
      publicUrl: apiUrl,
      secretKey: loadSecretKey(),
    }),
    API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  };

  await Promise.all(Object.entries(PORTS).map(([name, port]) => checkPortIsFree(name, port)));
  if (values.reset) {
    runDatabaseCommand('drop', env);
  }
  runDatabaseCommand('prepare', env);
  printAddressesAndLogins({ host, apiUrl, isLan });

  const commands = Object.entries(buildCommands({ isLan })).map(([name, argumentVector]) => ({
    name,
    env,
    command: argumentVector.join(' '),
  }));
  const { result } = concurrently(commands, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
  });
  // `concurrently` has already printed which process failed.
  result.catch(() => process.exit(1));
}

main().catch((error) => {
  console.error(`Error: ${error.message}`);
  process.exit(1);
});
