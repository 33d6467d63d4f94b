import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import { decodeStrip } from '../pipeline/decode-strip';
import type { Models } from '../pipeline/models';
import { MODEL_FILES } from './model-files';
import { setModelShapes } from './model-shapes';

const PIXELS_PER_STEP = 8;

/** Starts LiteRT from a folder, on this thread, which it takes over: the thread's console goes quiet. */
export async function loadModels(folder: string, readFile: (name: string) => Promise<Uint8Array>): Promise<Models> {
  // LiteRT logs each model that it compiles, and warns where there is no graphics device, which it is not to use.
  console.warn = () => undefined;
  Object.assign(globalThis, { Module: { printErr: console.warn } });
  const [detector, recogniser, alphabetFile] = await Promise.all([
    readFile(MODEL_FILES.detector),
    readFile(MODEL_FILES.recogniser),
    readFile(MODEL_FILES.alphabet),
    loadLiteRt(folder),
  ]);
  const alphabet = ['', ...new TextDecoder().decode(alphabetFile).split('\n'), ' '];

  return {
    detect: ({ data, width, height }) => run(detector, data, [1, height, width, 3], [1, height, width, 1]),
    async recognise({ data, width, height }) {
      const steps = width / PIXELS_PER_STEP;
      return decodeStrip(await run(recogniser, data, [1, height, width, 1], [1, 1, steps, alphabet.length]), alphabet);
    },
  };
}

async function run(
  file: Uint8Array,
  data: Float32Array,
  shape: number[],
  outputShape: number[],
): Promise<Float32Array> {
  setModelShapes(file, shape, outputShape);
  const model = await loadAndCompile(file, { accelerator: 'wasm' });
  const input = new Tensor(data as Float32Array<ArrayBuffer>, shape);
  const [output] = await model.run(input);
  const result = output?.toTypedArray() as Float32Array;
  for (const resource of [output, input, model]) resource?.delete();
  return result;
}
