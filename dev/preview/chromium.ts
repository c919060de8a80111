import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const CHROMIUM_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

function findChromium(searchPath = ''): string | undefined {
  return searchPath
    .split(delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
    .find(existsSync);
}

/** Returns Playwright's launch options for the installed Chromium. */
export function getChromiumLaunchOptions(extraFlags: string[] = []) {
  const executablePath =
    process.env.CHROMIUM_PATH || findChromium(process.env.PATH);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to the executable of Chromium or Chrome.',
    );
  }
  return { executablePath, args: [...CHROMIUM_FLAGS, ...extraFlags] };
}
