// Installs the package in empty folders, from its tarball and from the repository's last commit, and uses it there.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { drawLabel } from '../e2e/support/pictures';
import { startServer } from '../e2e/support/server';
import { version } from '../package.json';
import { ROOT } from './paths';

const SAMPLE_WITH_WHEAT = '012345678905';

function run(folder: string, command: string, args: string[], input?: string): string {
  return execFileSync(command, args, { cwd: folder, input, encoding: 'utf8', stdio: ['pipe', 'pipe', 'inherit'] });
}

async function checkServe(command: string): Promise<void> {
  const server = await startServer({ command });
  try {
    const product = await fetch(`${server.url}/products/${SAMPLE_WITH_WHEAT}`);
    assert.match(await product.text(), /whole wheat flour/);

    // The service worker lists every file that the app needs.
    const serviceWorker = await (await fetch(`${server.url}/sw.js`)).text();
    const paths = [...serviceWorker.matchAll(/url:"(\/[^"]+)"/g)].map(([, path = '']) => path);
    assert.ok(paths.includes('/index.html') && paths.some((path) => path.endsWith('.tflite')));
    for (const path of paths) {
      assert.equal((await fetch(server.url + path, { method: 'HEAD' })).status, 200, `${path} is not served`);
    }
  } finally {
    await server.stop();
  }
}

async function checkInstall(folder: string, source: string): Promise<void> {
  await mkdir(folder);
  await writeFile(join(folder, 'package.json'), '{}');
  run(folder, 'npm', ['install', '--no-audit', '--no-fund', source]);

  const command = join(folder, 'node_modules/.bin/gluten-scanner');
  assert.equal(run(folder, command, ['--version']).trim(), version);

  await writeFile(join(folder, 'label.png'), await drawLabel('Zutaten: Reis, Zucker, Gerstenmalzextrakt'));
  const rows = [{ text: 'rye flour, water, salt' }, { barcode: SAMPLE_WITH_WHEAT }, { photo: 'label.png' }];
  const input = rows.map((row, id) => JSON.stringify({ id, ...row })).join('\n');
  const answers = run(folder, command, ['check', '--jsonl'], input).trim().split('\n');
  const verdicts = answers.map((line) => JSON.parse(line).verdict);
  assert.deepEqual(verdicts, ['contains', 'contains', 'contains'], answers.join('\n'));

  await checkServe(command);
  console.log(`The package works when installed from ${source}.`);
}

const scratch = await mkdtemp(join(tmpdir(), 'gluten-package-'));
try {
  const tarball = run(ROOT, 'npm', ['pack', '--silent', '--pack-destination', scratch]).trim();
  await checkInstall(join(scratch, 'from-tarball'), join(scratch, tarball));
  await checkInstall(join(scratch, 'from-git'), `git+${pathToFileURL(join(ROOT, '.')).href.replace(/\/$/, '')}`);
} finally {
  await rm(scratch, { recursive: true });
}
