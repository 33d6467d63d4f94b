import { type Part, spellNumber, type Symbology } from './symbologies';
import { type Look, normalise, SAMPLES, templatesOf, windowOf } from './templates';

const USUAL_LOOK: Look = { blur: 0.45, inkSpread: 0 };
const LOOKS = [0.3, 0.5, 0.75].flatMap((blur) => [-0.4, -0.2, 0, 0.2, 0.4].map((inkSpread) => ({ blur, inkSpread })));

/** Boundaries between parts are tried on a grid of this many steps a module. */
const STEPS = 4;
/** How far a symbol's ends may lie from where they were found, in steps. */
const END_SLACK = 5;
/** How much wider or narrower than expected a part may be on a curved or tilted pack. */
const STRETCH = 0.13;
/** The cost of a change in module width from one part to the next. */
const STRETCH_PENALTY = 2;
const PATHS_KEPT = 4;
/** Correlations below these are not a barcode. */
const WORST_PART = 0.6;
const WORST_MEAN = 0.87;
/** How far a path may fall behind that mean before it is given up. */
const PATIENCE = 0.25;

/** A stretch of a scan line's brightness. It is read backwards when `end` is less than `start`. */
export interface Stretch {
  line: Float32Array;
  start: number;
  end: number;
}

interface Match {
  choice: number;
  correlation: number;
}

interface Path {
  /** In steps from the stretch's start. */
  boundaries: number[];
  end: number;
  stretch: number;
  score: number;
}

/** Reused, since thousands of places are tried for each symbol. */
const scratch = new Float32Array(SAMPLES);

function sample(line: Float32Array, part: Part, from: number, to: number): Float32Array {
  const samples = scratch;
  const [firstShare, lastShare] = windowOf(part);
  const first = from + (to - from) * firstShare;
  const stride = ((to - from) * (lastShare - firstShare)) / (samples.length - 1);
  for (let index = 0; index < samples.length; index++) {
    const x = Math.min(Math.max(first + index * stride, 0), line.length - 1);
    const left = line[Math.floor(x)] ?? 0;
    samples[index] = left + ((line[Math.ceil(x)] ?? 0) - left) * (x % 1);
  }
  return normalise(samples);
}

function bestMatch(samples: Float32Array, templates: Float32Array[]): Match {
  const best = { choice: 0, correlation: -1 };
  let choice = 0;
  for (const template of templates) {
    let correlation = 0;
    for (let index = 0; index < samples.length; index++) correlation += (template[index] ?? 0) * (samples[index] ?? 0);
    if (correlation > best.correlation) {
      best.choice = choice;
      best.correlation = correlation;
    }
    choice++;
  }
  return best;
}

/** Finds where each part begins, by a beam search that lets the module width drift along the symbol. */
function alignParts(
  symbology: Symbology,
  sampleSteps: (part: Part, from: number, to: number) => Float32Array,
): Path | undefined {
  let paths: Path[] = Array.from({ length: 2 * END_SLACK + 1 }, (_, index) => {
    const end = index - END_SLACK;
    return { boundaries: [end], end, stretch: 1, score: 0 };
  });

  for (const part of symbology.parts) {
    const templates = templatesOf(part, USUAL_LOOK);
    const nominal = part.modules * STEPS;
    const bestByEnd = new Map<number, Path>();
    for (const path of paths) {
      const expected = nominal * (0.8 * path.stretch + 0.2);
      for (let width = Math.round(expected * (1 - STRETCH)); width <= Math.round(expected * (1 + STRETCH)); width++) {
        const end = path.end + width;
        const { correlation } = bestMatch(sampleSteps(part, path.end, end), templates);
        const stretch = width / nominal;
        const score = path.score + correlation - STRETCH_PENALTY * (stretch - path.stretch) ** 2;
        if (correlation < WORST_PART || score <= (bestByEnd.get(end)?.score ?? -Infinity)) continue;
        bestByEnd.set(end, { boundaries: [...path.boundaries, end], end, stretch, score });
      }
    }
    paths = [...bestByEnd.values()]
      .filter((path) => path.score > WORST_MEAN * (path.boundaries.length - 1) - PATIENCE)
      .sort((a, b) => b.score - a.score)
      .slice(0, PATHS_KEPT);
  }
  return paths.find((path) => Math.abs(path.end - symbology.modules * STEPS) <= END_SLACK);
}

/** Reads a stretch as one symbology, by comparing its grey levels with blurred drawings of every digit. */
export function readSymbol({ line, start, end }: Stretch, symbology: Symbology): string | null {
  const stepWidth = (end - start) / (symbology.modules * STEPS);
  const sampleSteps = (part: Part, from: number, to: number): Float32Array =>
    sample(line, part, start + from * stepWidth, start + to * stepWidth);

  const boundaries = alignParts(symbology, sampleSteps)?.boundaries;
  if (!boundaries) return null;
  const digits = symbology.parts
    .map((part, index) => ({
      part,
      samples: sampleSteps(part, boundaries[index] ?? 0, boundaries[index + 1] ?? 0).slice(),
    }))
    .filter(({ part }) => part.patterns.length > 1);

  const readings = LOOKS.map((look) => {
    const matches = digits.map(({ part, samples }) => bestMatch(samples, templatesOf(part, look)));
    const mean = matches.reduce((sum, match) => sum + match.correlation, 0) / matches.length;
    return { choices: matches.map((match) => match.choice), mean };
  });
  // Only the look that fits best is asked for its number. Asking each would give chance fifteen tries.
  const best = readings.reduce((a, b) => (b.mean > a.mean ? b : a));
  return best.mean < WORST_MEAN ? null : spellNumber(symbology, best.choices);
}
