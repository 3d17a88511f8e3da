import { startApi } from './support/api';
import { requireVariable, runScript } from './support/environment';
import { superviseProcesses } from './support/processes';

// Links must follow PORT unless the environment names the public address itself.
if (process.env.PORT) process.env.PUBLIC_BASE_URL ??= `http://localhost:${process.env.PORT}`;

runScript(async () => {
  const api = await startApi({
    databaseUrl: requireVariable('DATABASE_URL'),
    port: Number(requireVariable('PORT')),
  });
  console.log(`API  ${requireVariable('PUBLIC_BASE_URL')}`);
  await superviseProcesses([api]);
});
