import type { ChildProcess, SpawnOptions } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { createDatabaseIfAbsent } from './database';
import { requirePython, ScriptError } from './environment';
import {
  isRunning,
  requireFreePort,
  runCommand,
  runPython,
  startPython,
  stopProcess,
} from './processes';

const STARTUP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 200;

interface ApiOptions {
  databaseUrl: string;
  port: number;
  /** Further server settings; the rest come from the environment. */
  settings?: Record<string, string>;
  stdio?: SpawnOptions['stdio'];
}

async function isHealthy(port: number): Promise<boolean> {
  try {
    return (await fetch(`http://127.0.0.1:${port}/health`)).ok;
  } catch {
    return false;
  }
}

/** Creates and migrates the database, builds the viewer, and resolves once the API is healthy. */
export async function startApi({
  databaseUrl,
  port,
  settings,
  stdio = ['ignore', 'inherit', 'inherit'],
}: ApiOptions): Promise<ChildProcess> {
  requirePython();
  await createDatabaseIfAbsent(databaseUrl);
  await requireFreePort(port);

  const env = { ...process.env, ...settings, DATABASE_URL: databaseUrl, PORT: String(port) };
  await runPython(['-m', 'safelight', 'migrate'], { env, stdio });
  await runCommand('vite', ['build', 'viewer', '--logLevel', 'warn']);

  const api = startPython(['-m', 'safelight', 'serve'], { env, stdio });
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (isRunning(api) && Date.now() < deadline) {
    if (await isHealthy(port)) return api;
    await sleep(POLL_INTERVAL_MS);
  }
  await stopProcess(api);
  throw new ScriptError(`The API on port ${port} did not become healthy: read its log.`);
}
