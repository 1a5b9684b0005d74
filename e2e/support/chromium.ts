import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Playwright's options for CHROMIUM_PATH, a Chromium on PATH, or else the installed Chrome. */
export function browserChoice() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find((path) => existsSync(path));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath;
  return executablePath ? { executablePath } : { channel: 'chrome' };
}
