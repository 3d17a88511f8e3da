import { rmSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, runScript } from './support/environment';
import { runCommand } from './support/processes';
import { withTestStack } from './support/testStack';

runScript(async () => {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots');
  rmSync(outputDirectory, { recursive: true, force: true });
  await withTestStack(async () => {
    await runCommand('playwright', ['test', 'e2e/screenshots']);
  });
  console.log(`Screenshots are in ${outputDirectory}`);
});
