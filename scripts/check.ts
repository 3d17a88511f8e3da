import { readFileSync } from 'node:fs';
import path from 'node:path';

import { requirePython, ROOT_DIRECTORY, runScript, ScriptError } from './support/environment';
import { PIPED_OUTPUT, runCommand, runPython } from './support/processes';

function requireCurrentFile(filePath: string, expectedText: string): void {
  if (readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8') === expectedText) return;
  throw new ScriptError(`${filePath} is stale: run \`npm run api:generate\`.`);
}

const CHECKS: Record<string, () => Promise<unknown>> = {
  'server/openapi.json': async () =>
    requireCurrentFile(
      'server/openapi.json',
      await runPython(['-m', 'safelight', 'export-openapi'], PIPED_OUTPUT),
    ),
  'client/api/schema.d.ts': async () =>
    requireCurrentFile(
      'client/api/schema.d.ts',
      await runCommand('openapi-typescript', ['server/openapi.json'], PIPED_OUTPUT),
    ),
  ESLint: () => runCommand('eslint', ['--max-warnings', '0', '.']),
  Prettier: () => runCommand('prettier', ['--check', '--log-level', 'warn', '.']),
  TypeScript: () => runCommand('tsc', ['--noEmit']),
  'ruff check': () => runPython(['-m', 'ruff', 'check', '--quiet', '..']),
  'ruff format': () => runPython(['-m', 'ruff', 'format', '--check', '--quiet', '..']),
  'mypy (server)': () => runPython(['-m', 'mypy']),
  'mypy (map scripts)': () =>
    runPython(['-m', 'mypy', '.'], { cwd: path.join(ROOT_DIRECTORY, 'scripts/maps') }),
};

runScript(async () => {
  requirePython();
  const failedNames: string[] = [];
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    console.log(`Checking ${name}`);
    await runCheck().catch((error: Error) => {
      console.error(error.message);
      failedNames.push(name);
    });
  }
  if (failedNames.length > 0) throw new ScriptError(`Failed: ${failedNames.join(', ')}.`);
});
