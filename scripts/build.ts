// Builds the lexicon, the web app and the command, unless dist/ was made from these very sources.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { listFiles } from './list-files';
import { COMMAND, DIST, ROOT, WEB_BUILD } from './paths';

const SOURCE_FOLDERS = ['apps', 'packages', 'scripts'];
const NOT_SOURCE = ['node_modules', 'dist', 'generated', '.expo', 'android', 'ios', 'test'];
const STAMP = join(DIST, '.sources');
const OUTPUTS = [STAMP, COMMAND, WEB_BUILD, join(ROOT, 'packages/lexicon/generated')];

async function hashSources(): Promise<string> {
  const folders = await Promise.all(SOURCE_FOLDERS.map((name) => listFiles(join(ROOT, name), NOT_SOURCE)));
  const sources = folders.flat().filter((path) => !/\.test\.tsx?$/.test(path));
  const hash = createHash('sha256').update(process.env.CATALOGUE_URL ?? '');
  for (const path of [...sources, join(ROOT, 'package-lock.json')]) {
    hash.update(relative(ROOT, path)).update(await readFile(path));
  }
  return hash.digest('hex');
}

const sourceHash = await hashSources();
const isCurrent = OUTPUTS.every((path) => existsSync(path)) && (await readFile(STAMP, 'utf8')) === sourceHash;
if (!isCurrent) {
  await rm(STAMP, { force: true });
  for (const script of ['build:lexicon', 'build:web', 'build:cli']) {
    // Progress goes to standard error, since `npm pack` prints its result on standard output.
    execSync(`npm run ${script}`, { cwd: ROOT, stdio: ['ignore', process.stderr, process.stderr] });
  }
  await writeFile(STAMP, sourceHash);
}
