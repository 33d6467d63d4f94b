import { chmod, copyFile, mkdtemp, mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildModels } from '@gluten/ocr/web-assets';
import { build } from 'esbuild';
import rootPackage from '../../package.json';
import { BARCODE_DECODER_FILE, MODELS_FOLDER } from './src/installed-files';

const DIST = fileURLToPath(new URL('../../dist', import.meta.url));

/** Bundled CommonJS packages call `require` for Node's own modules, and an ES module has none. */
const REQUIRE_SHIM = `import { createRequire as __createRequire } from 'node:module'; const require = __createRequire(import.meta.url);`;

async function buildInto(folder: string): Promise<void> {
  await build({
    entryPoints: { 'gluten-scanner': fileURLToPath(new URL('src/main.ts', import.meta.url)) },
    outdir: folder,
    bundle: true,
    // Each command loads only its own chunks, which keeps a text check quick.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    minifyWhitespace: true,
    external: Object.keys(rootPackage.dependencies),
    banner: { js: REQUIRE_SHIM },
  });
  await chmod(join(folder, 'gluten-scanner.js'), 0o755);
  await buildModels(join(folder, MODELS_FOLDER));
  const decoder = fileURLToPath(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  await copyFile(decoder, join(folder, BARCODE_DECODER_FILE));
}

// Built aside and then swapped in, so a failed build leaves the last good command in place.
await mkdir(DIST, { recursive: true });
const draft = await mkdtemp(join(DIST, 'cli-'));
try {
  await buildInto(draft);
  await chmod(draft, 0o755);
  await rm(join(DIST, 'cli'), { recursive: true, force: true });
  await rename(draft, join(DIST, 'cli'));
} finally {
  await rm(draft, { recursive: true, force: true });
}
