import { findChromium } from './support/chromium';
import { requirePostgres } from './support/database';
import { requirePython, requireVariable, runScript } from './support/environment';
import { runCommand, runPython } from './support/processes';
import { withTestStack } from './support/testStack';

runScript(async () => {
  requirePython();
  findChromium();
  await requirePostgres(requireVariable('DATABASE_URL'));

  await runCommand('jest', ['--ignoreProjects', 'server']);
  await runPython(['-m', 'pytest']);
  await withTestStack(async () => {
    await runCommand('jest', ['--selectProjects', 'server']);
    await runCommand('playwright', ['test']);
  });
});
