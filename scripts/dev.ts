import { startApi } from './support/api';
import { requireVariable, runScript } from './support/environment';
import { requireFreePort, startProcess, superviseProcesses } from './support/processes';

const APP_PORT = 8081;

runScript(async () => {
  await requireFreePort(APP_PORT);
  const api = await startApi({
    databaseUrl: requireVariable('DATABASE_URL'),
    port: Number(requireVariable('PORT')),
  });
  console.log(`
API        ${requireVariable('PUBLIC_BASE_URL')}
App        http://localhost:${APP_PORT}
Scenarios  http://localhost:${APP_PORT}/?picker
`);
  const app = startProcess('expo', ['start', 'dev', '--dev-client', '--port', String(APP_PORT)]);
  await superviseProcesses([api, app]);
});
