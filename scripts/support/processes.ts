import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { requirePython, ROOT_DIRECTORY, ScriptError, SERVER_DIRECTORY } from './environment';

export function startProcess(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): ChildProcess {
  return spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
}

export function startPython(args: string[], options: SpawnOptions = {}): ChildProcess {
  return startProcess(requirePython(), args, { cwd: SERVER_DIRECTORY, ...options });
}

/** Resolves with the piped standard output, if any, once `child` has exited with code 0. */
async function waitForSuccess(child: ChildProcess): Promise<string> {
  const chunks: Buffer[] = [];
  child.stdout?.on('data', (chunk: Buffer) => chunks.push(chunk));
  const [exitCode, signal] = await once(child, 'close');
  if (exitCode !== 0) {
    throw new ScriptError(`\`${child.spawnargs.join(' ')}\` exited with ${exitCode ?? signal}.`);
  }
  return Buffer.concat(chunks).toString();
}

export const PIPED_OUTPUT: SpawnOptions = { stdio: ['ignore', 'pipe', 'inherit'] };

export function runCommand(
  command: string,
  args: string[],
  options?: SpawnOptions,
): Promise<string> {
  return waitForSuccess(startProcess(command, args, options));
}

export function runPython(args: string[], options?: SpawnOptions): Promise<string> {
  return waitForSuccess(startPython(args, options));
}

export function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isRunning(child)) return;
  child.kill();
  await once(child, 'exit');
}

/** Waits for SIGINT, SIGTERM or the exit of one of `children`, then stops all of them. */
export async function superviseProcesses(children: ChildProcess[]): Promise<void> {
  try {
    await Promise.race([
      once(process, 'SIGINT'),
      once(process, 'SIGTERM'),
      ...children.map(waitForSuccess),
    ]);
  } finally {
    await Promise.all(children.map(stopProcess));
  }
}

export async function requireFreePort(port: number): Promise<void> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new ScriptError(`Port ${port} is in use: stop the process that listens on it.`, {
      cause: error,
    });
  }
  await once(server.close(), 'close');
}
