import type { TextRecogniser } from '@gluten/ocr';
import { createWebRecogniser } from '@gluten/ocr/web';

export const textRecogniser: TextRecogniser = createWebRecogniser('/ocr/worker.js');
