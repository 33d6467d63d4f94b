// Installs and builds whatever is missing or stale. It is plain JavaScript because it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';

/**
 * @param {string} path
 * @returns {number} When the file was last written, or 0 if there is none.
 */
function modifiedAt(path) {
  return statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

// npm writes its own copy of the lock file as the last step of an install, and then builds through `prepare`.
const isInstalled = modifiedAt('node_modules/.package-lock.json') >= modifiedAt('package-lock.json');
const command = isInstalled ? 'npm run --silent build' : 'npm install --no-save --include=dev --no-audit --no-fund';
process.exitCode = spawnSync(command, { shell: true, stdio: 'inherit' }).status ?? 1;
