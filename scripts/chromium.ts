import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const USUAL_PLACES = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** The browser for tests and benchmarks: CHROMIUM_PATH, else an installed one, else Playwright's download. */
export function findOrInstallChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;

  const pathFolders = (process.env.PATH ?? '').split(delimiter);
  const onPath = COMMAND_NAMES.flatMap((name) => pathFolders.map((folder) => join(folder, name)));
  const installed = [...onPath, ...USUAL_PLACES, chromium.executablePath()].find((path) => existsSync(path));
  if (installed) return installed;

  try {
    execSync('npx playwright install --no-shell chromium', { stdio: 'inherit' });
  } catch (cause) {
    throw new Error('Chromium could not be downloaded. Install it, or set CHROMIUM_PATH.', { cause });
  }
  return chromium.executablePath();
}
