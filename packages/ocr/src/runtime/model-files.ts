export const MODEL_FILES = {
  detector: 'detector.tflite',
  recogniser: 'recogniser.tflite',
  alphabet: 'alphabet.txt',
} as const;

/** The worker that runs the models, which lies beside them. */
export const MODEL_WORKER_FILE = 'model-worker.js';
