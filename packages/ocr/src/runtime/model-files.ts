export const MODEL_FILES = {
  detector: 'detector.onnx',
  recogniser: 'recogniser.onnx',
  alphabet: 'alphabet.txt',
} as const;
