import type { Letter } from './decode-strip';
import type { Samples } from './resample';

/** The two networks. Another recogniser needs only another one of these. */
export interface Models {
  /** For each pixel of a colour view, the probability that it lies on the core of a line. Sides are multiples of 32. */
  detect(view: Samples): Promise<Float32Array>;
  /** The letters in a grey strip. Its width is a multiple of 8. */
  recognise(strip: Samples): Promise<Letter[]>;
}
