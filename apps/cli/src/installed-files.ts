import { fileURLToPath } from 'node:url';

export const MODELS_FOLDER = 'models';
export const BARCODE_DECODER_FILE = 'zxing_reader.wasm';
export const WEB_FOLDER = '../web';

/** A path beside the built command, in dist/cli. */
export function installedPath(name: string): string {
  return fileURLToPath(new URL(name, import.meta.url));
}
