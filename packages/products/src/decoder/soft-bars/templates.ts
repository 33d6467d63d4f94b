import type { Part } from './symbologies';

/** How a camera and a printer change a pattern, in modules. */
export interface Look {
  blur: number;
  /** How much wider than nominal each bar is printed. */
  inkSpread: number;
}

export const SAMPLES = 20;
/** A part is compared with a little of its neighbours, whose nearest module is always of the other colour. */
const OVERHANG = 0.6;
const MARGIN = 3;

/** Where a part's first and last samples lie, as shares of the part's width. */
export function windowOf(part: Part): [first: number, last: number] {
  const before = part.margin === 'before' ? MARGIN : OVERHANG;
  const after = part.margin === 'after' ? MARGIN : OVERHANG;
  return [-before / part.modules, 1 + after / part.modules];
}

/** Scales samples to a mean of 0 and a length of 1, so that their dot product is a correlation. */
export function normalise(samples: Float32Array): Float32Array {
  let sum = 0;
  let squares = 0;
  for (const value of samples) {
    sum += value;
    squares += value * value;
  }
  const mean = sum / samples.length;
  const length = Math.sqrt(Math.max(squares - sum * mean, 1e-6));
  for (let index = 0; index < samples.length; index++) samples[index] = ((samples[index] ?? 0) - mean) / length;
  return samples;
}

function drawTemplate(part: Part, runs: number[], { blur, inkSpread }: Look): Float32Array {
  // Each edge is a step in brightness. Past the neighbouring module nothing is known, so that is half a step.
  let step = part.startsWithBar ? -1 : 1;
  const edges = part.margin === 'before' ? [] : [{ at: -1.3, step: -step / 2 }];
  let position = 0;
  for (const [index, width] of [...runs, 0].entries()) {
    // Parts are aligned on their first edge, so the ink moves every other one.
    edges.push({ at: position + (index % 2) * step * inkSpread, step });
    position += width;
    step = -step;
  }
  if (part.margin !== 'after') edges.push({ at: position + 1.3, step: step / 2 });

  const [first, last] = windowOf(part);
  return normalise(
    Float32Array.from({ length: SAMPLES }, (_, index) => {
      const x = (first + ((last - first) * index) / (SAMPLES - 1)) * part.modules;
      // The logistic curve stands in for an edge under Gaussian blur.
      return edges.reduce((sum, edge) => sum + edge.step / (1 + Math.exp((1.7 * (edge.at - x)) / blur)), 0);
    }),
  );
}

const drawn = new Map<Look, Map<Part, Float32Array[]>>();

/** What each of the part's patterns looks like along a scan line. */
export function templatesOf(part: Part, look: Look): Float32Array[] {
  const ofLook = drawn.get(look) ?? new Map<Part, Float32Array[]>();
  const templates = ofLook.get(part) ?? part.patterns.map((runs) => drawTemplate(part, runs, look));
  drawn.set(look, ofLook.set(part, templates));
  return templates;
}
