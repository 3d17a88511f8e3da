import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../support/environment';
import { PIPED_OUTPUT, runCommand } from '../support/processes';

/** Everything that app.config.ts reads. */
const CONFIG_INPUTS = [
  'app.config.ts',
  'assets/brand',
  'client/locales',
  'core/theme',
  'package.json',
  'plugins',
];

/** Runs `expo prebuild` on a copy, because it writes into the project and edits package.json. */
export async function generateProjects(outputDirectory: string): Promise<void> {
  for (const input of CONFIG_INPUTS) {
    await cp(path.join(ROOT_DIRECTORY, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  await symlink(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  await runCommand('expo', ['prebuild', '--no-install'], { ...PIPED_OUTPUT, cwd: outputDirectory });
}
