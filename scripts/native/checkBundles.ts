import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { requireEqual, requireSameItems } from './assertions';
import { PIPED_OUTPUT, runCommand } from '../support/processes';

const PLATFORMS = ['ios', 'android'] as const;
const API_URL = 'https://share.example.com';

/** The only top-level directories whose modules and assets a release may contain. */
const RELEASE_DIRECTORIES = ['assets', 'client', 'core', 'node_modules'];

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function buildExportArguments(outputDirectory: string): string[] {
  // hermes-compiler has no Linux binary for Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  return [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
}

async function readJson<Value>(filePath: string): Promise<Value> {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

/** Source paths start at the repository root, with a slash; virtual modules have no slash. */
function listTopLevelDirectories(sources: readonly string[]): string[] {
  const filePaths = sources.filter((source) => source.startsWith('/'));
  return [...new Set(filePaths.map((filePath) => filePath.split('/')[1]))];
}

export async function checkApiUrlIsRequired(outputDirectory: string): Promise<void> {
  const env = { ...process.env, EXPO_PUBLIC_API_URL: '' };
  const failure = await promisify(execFile)('expo', buildExportArguments(outputDirectory), {
    env,
  }).then(() => '', String);
  requireEqual(
    'The failure of an export without EXPO_PUBLIC_API_URL',
    failure.includes('A release build requires'),
    true,
  );
}

export async function checkBundles(outputDirectory: string): Promise<void> {
  await runCommand('expo', buildExportArguments(outputDirectory), {
    ...PIPED_OUTPUT,
    env: { ...process.env, EXPO_PUBLIC_API_URL: API_URL },
  });
  const { fileMetadata } = await readJson<ExportMetadata>(
    path.join(outputDirectory, 'metadata.json'),
  );
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const { sources } = await readJson<{ sources: string[] }>(`${bundlePath}.map`);
    requireSameItems(
      `Directories in the ${platform} bundle`,
      listTopLevelDirectories(sources),
      RELEASE_DIRECTORIES,
    );
    requireEqual(
      `The presence of ${API_URL} in the ${platform} bundle`,
      (await readFile(bundlePath)).includes(API_URL),
      true,
    );
  }
}
