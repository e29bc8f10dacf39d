/** Starts the API, the worker, both fake gateways and the preview for one Playwright run. */
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';

import {
  ROOT_DIRECTORY,
  buildServerCommands,
  buildServerEnvironment,
  getPythonExecutable,
} from '../../dev/stack';
import { buildLoopbackUrl, findFreePorts, listenOnFreePort } from './ports';
import { createPreviewServer, exportPreview } from './preview';

const API_START_TIMEOUT_MS = 120_000;
const TEST_SETTINGS = {
  PASSWORD_HASH_ROUNDS: '4',
  LOGIN_RATE_LIMIT: '100000/minute',
  ADDRESS_LOGIN_RATE_LIMIT: '100000/minute',
  WORKSPACE_CREATION_RATE_LIMIT: '100000/minute',
};
// Runs its arguments, and kills its own process group when standard input closes. That also
// happens when Playwright is killed, so no process outlives the run.
const SUPERVISOR_SCRIPT = '("$@"; kill -KILL 0) & read -r line; kill -KILL 0';

/** Spawns a process that exits when its standard input closes, in its own process group. */
function startProcess([executable, ...parameters], { env, stdout = 'ignore' }) {
  const child = spawn(executable, parameters, {
    cwd: ROOT_DIRECTORY,
    env,
    detached: true,
    stdio: ['pipe', stdout, 'inherit'],
  });
  const exit = once(child, 'exit');
  return {
    stdout: child.stdout,
    /** Resolves with `readiness`, or rejects as soon as the process called `name` exits. */
    waitUntilReady: (name, readiness) =>
      Promise.race([
        readiness,
        exit.then(() => Promise.reject(new Error(`${name} did not start.`))),
      ]),
    async stop() {
      child.stdin.destroy();
      await exit;
    },
  };
}

async function startServer({ apiWorkerCount, isSeeded, dataDirectory, ports }, addTeardown) {
  const apiUrl = buildLoopbackUrl(ports.api);
  const env = {
    ...buildServerEnvironment({
      databaseName: `serwo_e2e_${randomBytes(6).toString('hex')}`,
      dataDirectory,
      ports,
      publicUrl: apiUrl,
      secretKey: randomBytes(32).toString('hex'),
    }),
    ...TEST_SETTINGS,
  };

  const database = startProcess(
    [getPythonExecutable(), 'dev/databases.py', 'temporary', ...(isSeeded ? ['--seeded'] : [])],
    { env, stdout: 'pipe' },
  );
  addTeardown(database.stop);
  await database.waitUntilReady('The database', once(database.stdout, 'data'));

  const apiOptions = [
    `--workers=${apiWorkerCount}`,
    '--log-level=warning',
    '--timeout-keep-alive=120',
    '--timeout-worker-healthcheck=60',
  ];
  const { api: apiCommand, ...otherCommands } = buildServerCommands({
    dataDirectory,
    ports,
    apiOptions,
  });
  const [api] = [apiCommand, ...Object.values(otherCommands)].map((command) => {
    const child = startProcess(['sh', '-c', SUPERVISOR_SCRIPT, 'sh', ...command], { env });
    addTeardown(child.stop);
    return child;
  });
  await api.waitUntilReady(
    'The API',
    expect(() => fetch(`${apiUrl}/health`)).toPass({
      intervals: [200],
      timeout: API_START_TIMEOUT_MS,
    }),
  );
}

export default async function startStack(config) {
  const teardowns = [];
  const addTeardown = (teardown) => teardowns.unshift(teardown);
  async function stopStack() {
    for (const teardown of teardowns) {
      await teardown();
    }
  }

  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'serwo-e2e-'));
  addTeardown(() => fs.rmSync(dataDirectory, { recursive: true }));
  const previewServer = createPreviewServer();
  addTeardown(() => previewServer.close());

  try {
    await exportPreview();
    const preview = await listenOnFreePort(previewServer);
    const [api, smtp, sms] = await findFreePorts(3);
    const ports = { api, preview, smtp, sms };
    await startServer({ ...config.metadata.stack, dataDirectory, ports }, addTeardown);
    // Test workers inherit the environment; the `stack` fixture reads this variable.
    process.env.E2E_STACK = JSON.stringify({
      apiUrl: buildLoopbackUrl(api),
      previewUrl: buildLoopbackUrl(preview),
      dataDirectory,
    });
  } catch (error) {
    await stopStack();
    throw error;
  }
  return stopStack;
}
