import { existsSync } from 'node:fs';

import which from 'which';

import { ScriptError } from './environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** The system's browser is used because Playwright's own build cannot play H.264 clips. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ??
    MACOS_PATHS.find((candidate) => existsSync(candidate));
  if (executablePath) return executablePath;
  throw new ScriptError(
    'Chromium was not found: install it, or set CHROMIUM_PATH to its executable.',
  );
}
