import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { runScript, ScriptError } from './support/environment';
import { inspectWorkoutFile } from './support/inspectWorkoutFile';

runScript(async () => {
  const fileArguments = process.argv.slice(2);
  if (fileArguments.length !== 1) throw new ScriptError('Usage: npm run inspect:workout -- FILE');
  // npm runs scripts in the package's directory and records the caller's in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileArguments[0]);
  try {
    // TextDecoder drops a byte order mark, which JSON.parse rejects.
    const text = new TextDecoder().decode(await readFile(filePath));
    console.log(JSON.stringify(await inspectWorkoutFile(text)));
  } catch (error) {
    const cause = error instanceof Error ? error.message : error;
    throw new ScriptError(`Cannot inspect ${filePath}: ${cause}`);
  }
});
