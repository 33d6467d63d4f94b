import type { Engine } from '@gluten/engine';
import { composeLabel, type LabelText } from '@gluten/ocr';
import { createPhotoReader } from '@gluten/ocr/node';
import type { Gtin } from '@gluten/products';
import { installedPath, MODELS_FOLDER } from '../installed-files';
import { messageOf } from '../terminal/failure';
import { shortened } from '../terminal/text';

const MAX_PATH_SHOWN = 200;

function photoFailure(path: string, error: NodeJS.ErrnoException): Error {
  const isMissing = error.code === 'ENOENT' && error.path === path;
  const cause = isMissing ? 'There is no such file.' : messageOf(error);
  return new Error(`Cannot read the photo "${shortened(path, MAX_PATH_SHOWN)}". ${cause}`);
}

/** Reads what photo files show. */
export class Photos {
  private readonly reader = createPhotoReader({ modelFolder: installedPath(MODELS_FOLDER) });

  constructor(private readonly engine: Engine) {}

  async readLabel(path: string): Promise<LabelText> {
    const reading = await this.reader.read(path).catch((error: Error) => Promise.reject(photoFailure(path, error)));
    return composeLabel(this.engine, [{ reading }]);
  }

  async readBarcode(path: string): Promise<Gtin | null> {
    return (await import('./barcode-photo')).barcodeInPhoto(path);
  }

  close(): Promise<void> {
    return this.reader.close();
  }
}
