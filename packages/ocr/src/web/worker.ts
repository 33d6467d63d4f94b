import { expose, releaseProxy, type Remote } from 'comlink';
import { env } from 'onnxruntime-web';
import { PhotoError, refuseAs } from '../photo-error';
import { loadModels, type Models } from '../pipeline/models';
import { readPhoto } from '../pipeline/read-photo';
import type { ReadingProgress } from '../types';
import { decodePhoto } from './decode-photo';
import type { Outcome, ProgressCheck } from './protocol';

const FOLDER = new URL('.', self.location.href);
env.wasm.wasmPaths = FOLDER.href;

let models: Promise<Models> | undefined;
/** A session runs one input at a time, so photos take turns. */
let lastReading: Promise<unknown> = Promise.resolve();

function load(): Promise<Models> {
  const threads = self.crossOriginIsolated ? navigator.hardwareConcurrency : 1;
  models ??= loadModels(download, threads).catch(refuseAs('readerUnavailable'));
  return models;
}

async function download(name: string): Promise<Uint8Array> {
  const response = await fetch(new URL(name, FOLDER));
  if (!response.ok) throw new Error(`${name}: HTTP ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

async function read(file: Blob, onProgress: Remote<ProgressCheck>): Promise<Outcome> {
  async function report(progress: ReadingProgress): Promise<void> {
    if (!(await onProgress(progress))) throw new PhotoError('cancelled');
  }

  try {
    await report({ stage: 'loadingReader', fraction: 0, partial: null });
    const photo = await decodePhoto(file);
    return { reading: await readPhoto(photo, await load(), report) };
  } catch (error) {
    if (error instanceof PhotoError) return { failure: error.code, detail: String(error.cause) };
    return { failure: 'readerFailed', detail: String(error) };
  } finally {
    onProgress[releaseProxy]();
  }
}

expose({
  async load(): Promise<void> {
    await load();
  },
  read(file: Blob, onProgress: Remote<ProgressCheck>): Promise<Outcome> {
    const outcome = lastReading.then(() => read(file, onProgress));
    lastReading = outcome;
    return outcome;
  },
});
