import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './checkAndroidProject';
import { checkApiUrlIsRequired, checkBundles } from './checkBundles';
import { checkIosProject } from './checkIosProject';
import { generateProjects } from './generateProjects';
import { runScript } from '../support/environment';

runScript(async () => {
  Object.assign(process.env, { CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' });
  const workDirectory = await mkdtemp(path.join(tmpdir(), 'safelight-native-'));
  try {
    console.log('Checking the generated iOS and Android projects');
    const projectDirectory = path.join(workDirectory, 'project');
    await generateProjects(projectDirectory);
    await checkIosProject(path.join(projectDirectory, 'ios'));
    await checkAndroidProject(path.join(projectDirectory, 'android'));

    console.log('Checking the release bundles');
    const exportDirectory = path.join(workDirectory, 'export');
    await checkApiUrlIsRequired(exportDirectory);
    await checkBundles(exportDirectory);
  } finally {
    await rm(workDirectory, { recursive: true, force: true });
  }
});
