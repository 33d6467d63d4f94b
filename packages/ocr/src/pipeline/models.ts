import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import { MODEL_FILES } from './model-files';
import type { Planes } from './raster';

const MAX_THREADS = 4;
const DETECTOR_MEAN = [0.485, 0.456, 0.406];
const DETECTOR_SPREAD = [0.229, 0.224, 0.225];
const RECOGNISER_MEAN = [0.5, 0.5, 0.5];
const RECOGNISER_SPREAD = [0.5, 0.5, 0.5];

/** The two networks. Another recogniser needs only another one of these. Both consume their input. */
export interface Models {
  /** The recogniser's classes. The first is the blank and the last is the space. */
  alphabet: readonly string[];
  /** For each pixel, the probability that it lies on the core of a line. Sides are multiples of 32. */
  detect(view: Planes): Promise<Float32Array>;
  /** For each step along the strip, the probability of each class. */
  recognise(strip: Planes): Promise<Float32Array>;
  release(): Promise<void>;
}

export async function loadModels(readFile: (name: string) => Promise<Uint8Array>, cores: number): Promise<Models> {
  env.wasm.numThreads = Math.min(MAX_THREADS, cores);
  env.logLevel = 'error';
  const [detectorFile, recogniserFile, alphabetFile] = await Promise.all([
    readFile(MODEL_FILES.detector),
    readFile(MODEL_FILES.recogniser),
    readFile(MODEL_FILES.alphabet),
  ]);
  const detector = await InferenceSession.create(detectorFile);
  const recogniser = await InferenceSession.create(recogniserFile);

  return {
    alphabet: ['', ...new TextDecoder().decode(alphabetFile).split('\n'), ' '],
    detect: (view) => run(detector, normalise(view, DETECTOR_MEAN, DETECTOR_SPREAD)),
    recognise: (strip) => run(recogniser, normalise(strip, RECOGNISER_MEAN, RECOGNISER_SPREAD)),
    async release() {
      await detector.release();
      await recogniser.release();
    },
  };
}

function normalise({ data, width, height }: Planes, means: number[], spreads: number[]): Tensor {
  const area = width * height;
  means.forEach((mean, plane) => {
    const spread = spreads[plane] ?? 1;
    for (let at = plane * area; at < (plane + 1) * area; at++) data[at] = ((data[at] ?? 0) / 255 - mean) / spread;
  });
  return new Tensor('float32', data, [1, 3, height, width]);
}

async function run(session: InferenceSession, x: Tensor): Promise<Float32Array> {
  const [output] = Object.values(await session.run({ x }));
  return output?.data as Float32Array;
}
