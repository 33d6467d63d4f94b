import { FREE_FROM, PUNCTUATION, Role } from '../lexicon/roles';
import { nearMisses } from '../lexicon/trie';
import { forEachKeyword, type Label } from '../words/read-words';
import { rolesAt, widen, type Token } from '../words/token';
import { skipUntil } from './positions';

const SHORTEST_CUE = 4;
const LONGEST_ENDING = 6;
/** "gluten- und laktosefrei" */
const WORDS_TO_CUE = 3;

function isDamagedCue({ dictionary, text }: Label, start: number, end: number, role: number): boolean {
  if (end - start < SHORTEST_CUE) return false;
  return nearMisses(dictionary.words, text.letters.slice(start, end)).some(
    ({ closed, depth }) => depth >= SHORTEST_CUE && ((closed?.roles ?? 0) & role) !== 0,
  );
}

/** "renza glutine" */
function damagedCueBefore(label: Label, index: number): Token | undefined {
  const word = label.tokens[index - 1];
  return word && word.roles & Role.Unknown && isDamagedCue(label, word.start, word.end, Role.FreeFromBefore)
    ? word
    : undefined;
}

/** "gluten frce", "gluten- und laktosefreii" */
function damagedCueAfter(label: Label, index: number): Token | undefined {
  const { tokens } = label;
  const next = tokens[index + 1];
  if (next && next.roles & Role.Unknown && isDamagedCue(label, next.start, next.end, Role.FreeFromAfter)) return next;
  if (!(rolesAt(tokens, index + 1) & Role.Joiner)) return undefined;
  return tokens.slice(index + 2, index + 1 + WORDS_TO_CUE).find(({ start, end, roles }) => {
    const endings = Array.from({ length: LONGEST_ENDING }, (_, length) => end - 1 - length).filter((at) => at > start);
    return (
      roles & (Role.Allergen | Role.Refined) && endings.some((at) => isDamagedCue(label, at, end, Role.FreeFromAfter))
    );
  });
}

/** A row of badges that was read line by line: "NO NO NO MILK GLUTEN EGG". */
function repeatedCueBefore({ tokens }: Label, index: number): Token | undefined {
  const cue = skipUntil(tokens, index - 1, -1, FREE_FROM | PUNCTUATION | Role.Contains | Role.Heading);
  const names = index - cue;
  const cues = tokens.slice(Math.max(0, cue + 1 - names), cue + 1);
  return names > 1 && cues.length === names && cues.every(({ roles }) => roles & Role.FreeFromBefore)
    ? cues[0]
    : undefined;
}

/** Bare "gluten" beside the remains of a claim may be denied or declared. That is a doubt, and never clears. */
export function applyDamagedClaims(label: Label): void {
  forEachKeyword(label, ({ mention }, index) => {
    if (mention?.concept !== 'gluten' || mention.status !== 'present') return;
    if (rolesAt(label.tokens, index - 1) & Role.Contains) return;
    const cue = damagedCueBefore(label, index) ?? damagedCueAfter(label, index) ?? repeatedCueBefore(label, index);
    if (!cue) return;
    mention.status = 'misread';
    widen(mention, cue);
  });
}
