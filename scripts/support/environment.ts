import { existsSync } from 'node:fs';
import path from 'node:path';

/** npm runs every script from the repository root. */
export const ROOT_DIRECTORY = process.cwd();
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

/** A failure whose message is one line that tells the developer what to do. */
export class ScriptError extends Error {}

/** Loads the development values, runs `main`, and prints a `ScriptError` without a stack trace. */
export function runScript(main: () => Promise<void>): void {
  process.loadEnvFile(path.join(ROOT_DIRECTORY, '.env.development'));
  main().catch((error: unknown) => {
    console.error(error instanceof ScriptError ? error.message : error);
    process.exitCode = 1;
  });
}

export function requireVariable(name: string): string {
  const value = process.env[name];
  if (!value)
    throw new ScriptError(`${name} is empty: set it, or unset it to use .env.development.`);
  return value;
}

export function requirePython(): string {
  if (existsSync(PYTHON_PATH)) return PYTHON_PATH;
  throw new ScriptError(
    'server/.venv is missing: run `python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt`.',
  );
}
