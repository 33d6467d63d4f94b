/** The recogniser was trained mostly on Chinese and under-predicts spaces, so a faint one counts. */
const SPACE_THRESHOLD = 0.02;
const BLANK = 0;

export interface Letter {
  text: string;
  /** The centre, as a share of the strip's width. */
  place: number;
  confidence: number;
  startsWord: boolean;
}

/** Greedy CTC decoding: the best class at each step, with repeats and blanks dropped. */
export function decodeStrip(probabilities: Float32Array, alphabet: readonly string[]): Letter[] {
  const classes = alphabet.length;
  const space = classes - 1;
  const steps = probabilities.length / classes;
  const letters: Letter[] = [];
  let previous = BLANK;
  let spaceSeen = 1;

  for (let step = 0; step < steps; step++) {
    const row = probabilities.subarray(step * classes, (step + 1) * classes);
    const best = indexOfMax(row);
    const confidence = row[best] ?? 0;
    const last = letters.at(-1);
    if (best === BLANK || best === space) {
      spaceSeen = Math.max(spaceSeen, row[space] ?? 0);
    } else if (best === previous && last) {
      last.confidence = Math.max(last.confidence, confidence);
      last.place += 0.5 / steps;
    } else {
      const startsWord = spaceSeen > SPACE_THRESHOLD;
      letters.push({ text: alphabet[best] ?? '', place: (step + 0.5) / steps, confidence, startsWord });
      spaceSeen = 0;
    }
    previous = best;
  }
  return letters;
}

function indexOfMax(row: Float32Array): number {
  let best = 0;
  let highest = 0;
  // Probabilities sum to one, so nothing can beat a half.
  for (let index = 0; index < row.length && highest <= 0.5; index++) {
    const value = row[index] ?? 0;
    if (value > highest) {
      best = index;
      highest = value;
    }
  }
  return best;
}
