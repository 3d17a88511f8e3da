import { closeSync, mkdirSync, openSync, rmSync } from 'node:fs';
import path from 'node:path';

import { startApi } from './api';
import { dropDatabase, replaceDatabaseName } from './database';
import { requireVariable, ROOT_DIRECTORY } from './environment';
import { requireFreePort, runCommand, stopProcess } from './processes';

// The ports are fixed because Metro's cache keeps the inlined EXPO_PUBLIC_API_URL.
const API_PORT = 18000;
const APP_PORT = 18081;
const API_URL = `http://localhost:${API_PORT}`;
const APP_URL = `http://localhost:${APP_PORT}`;
const WORK_DIRECTORY = path.join(ROOT_DIRECTORY, '.data/test');

async function withTestApi(task: () => Promise<void>): Promise<void> {
  const databaseUrl = replaceDatabaseName(
    requireVariable('DATABASE_URL'),
    `safelight_e2e_${process.pid}`,
  );
  const logFile = openSync(path.join(WORK_DIRECTORY, 'api.log'), 'w');
  const settings = {
    PUBLIC_BASE_URL: API_URL,
    CORS_ORIGINS: APP_URL,
    STORAGE_DIRECTORY: path.join(WORK_DIRECTORY, 'objects'),
    MAX_SHARES_PER_HOUR: '10000',
  };
  try {
    const api = await startApi({
      databaseUrl,
      port: API_PORT,
      settings,
      stdio: ['ignore', logFile, logFile],
    });
    await task().finally(() => stopProcess(api));
  } finally {
    closeSync(logFile);
    await dropDatabase(databaseUrl);
  }
}

async function withExportedApp(task: () => Promise<void>): Promise<void> {
  const outputDirectory = path.join(WORK_DIRECTORY, 'app');
  await runCommand('expo', ['export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_PUBLIC_API_URL: API_URL },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const { preview } = await import('vite');
  const server = await preview({
    configFile: false,
    build: { outDir: outputDirectory },
    preview: { port: APP_PORT, strictPort: true },
  });
  await task().finally(() => server.close());
}

/**
 * Runs `task` with the API, on a temporary database, and a web export of the dev entry. Their
 * addresses are in TEST_API_URL and TEST_APP_URL; the API's log is .data/test/api.log.
 */
export async function withTestStack(task: () => Promise<void>): Promise<void> {
  await requireFreePort(APP_PORT);
  rmSync(WORK_DIRECTORY, { recursive: true, force: true });
  mkdirSync(WORK_DIRECTORY, { recursive: true });
  process.env.TEST_API_URL = API_URL;
  process.env.TEST_APP_URL = APP_URL;
  await withTestApi(() => withExportedApp(task));
}
