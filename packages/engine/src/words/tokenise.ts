import { narrow, withoutRoles, type Meaning } from '../lexicon/meaning';
import { CUE, EDIBLE, PLAIN_SOURCE, Role } from '../lexicon/roles';
import { isUnspaced } from '../text/characters';
import { Gap, type FoldedText } from '../text/fold';
import { covers, lengthOf, type Hit } from './hits';
import type { LanguageMap } from './language-support';
import type { Term, Token } from './token';

const PUNCTUATION_ROLES: Record<string, number> = {
  ',': Role.Comma,
  '-': Role.Comma,
  '.': Role.Stop,
  ':': Role.Colon,
  '(': Role.Open,
  ')': Role.Close,
  '&': Role.Joiner,
};
const PLACED_FIRST = CUE | Role.Lookalike;
const NO_LANGUAGES: readonly number[] = [];
/** A prefix or ending this short belongs to the known word beside it, and so does an ending no longer than its stem. */
const LONGEST_AFFIX = 3;

/** A cue gives way where another language reads the word differently and has more support: Finnish "ei", German "Ei". */
function settleCue(hit: Hit, languages: LanguageMap): Meaning | null {
  const { meaning } = hit;
  const hasOneRole = (meaning.roles & (meaning.roles - 1)) === 0;
  if (hasOneRole || meaning.languages.length === 1) return meaning;
  const support = languages.near(hit);
  return narrow(meaning, (cue) => {
    if (!(cue.role & CUE)) return true;
    const agrees = (language: number): boolean =>
      meaning.senses.some((sense) => sense.language === language && sense.role === cue.role);
    return !meaning.senses.some(({ language, role }) => {
      const lead = support.of(language) - support.of(cue.language);
      return (role & EDIBLE ? lead >= 0 : lead > 0) && !agrees(language);
    });
  });
}

/** Portuguese "sementes" (seeds) does not end in Hungarian "mentes" (free from). */
function isInForeignWord({ gaps, codes }: FoldedText, hit: Hit, outer: Hit): boolean {
  if (gaps[hit.start] || !covers(outer, hit) || isUnspaced(codes[hit.start] as number)) return false;
  return !outer.meaning.languages.some((language) => hit.meaning.languages.includes(language));
}

/** Lays terms, cues and words end to end over the text. Terms go first, then cues, then the longest other word. */
export function tokenise(text: FoldedText, hits: Hit[], terms: Term[], languages: LanguageMap): Token[] {
  const { codes, gaps } = text;
  const startingAt: (Token | undefined)[] = new Array<Token | undefined>(codes.length);
  const taken = new Uint8Array(codes.length);

  function place(start: number, end: number, roles: number, spokenIn: readonly number[]): Token | null {
    for (let at = start; at < end; at++) if (taken[at]) return null;
    for (let at = start; at < end; at++) taken[at] = 1;
    const token = { start, end, roles, languages: spokenIn, isAttached: gaps[start] === Gap.None, mention: null };
    return (startingAt[start] = token);
  }

  for (const { start, end, mention } of terms) {
    const token = place(start, end, Role.Term, [mention.language]);
    if (token) token.mention = mention;
  }
  let outer: Hit | undefined;
  for (let index = 0; index < hits.length; index++) {
    const hit = hits[index] as Hit;
    if (!hit.split && (!outer || hit.end > outer.end)) outer = hit;
    if (!(hit.meaning.roles & PLACED_FIRST) || hit.split >= Gap.Space || taken[hit.start]) continue;
    if (outer && isInForeignWord(text, hit, outer)) continue;
    const meaning = hit.meaning.roles & CUE ? settleCue(hit, languages) : hit.meaning;
    if (meaning && meaning.roles & PLACED_FIRST) {
      place(hit.start, hit.end, meaning.roles & ~Role.Term, meaning.languages);
    }
  }
  let latest: Token | undefined;
  for (let index = 0; index < hits.length; index++) {
    const hit = hits[index] as Hit;
    latest = startingAt[hit.start] ?? latest;
    if (taken[hit.start]) {
      // "sweet corn" is still corn.
      if (
        latest &&
        hit.end <= latest.end &&
        latest.end - hit.end <= (hit.start === latest.start ? 2 : 0) &&
        !latest.mention &&
        !hit.split
      ) {
        latest.roles |= hit.meaning.roles & (PLAIN_SOURCE | Role.Allergen | Role.Refined);
      }
      continue;
    }
    if (hit.split >= Gap.Space && (lengthOf(hit) < 7 || gaps[hit.start] === Gap.None || gaps[hit.end] === Gap.None))
      continue;
    const meaning = withoutRoles(hit.meaning, Role.Term | CUE);
    if (meaning) latest = place(hit.start, hit.end, meaning.roles, meaning.languages) ?? latest;
  }
  return fillGaps(text, startingAt);
}

/** What is left is punctuation, a number, an affix, or unknown. */
function fillGaps({ codes, gaps, letters }: FoldedText, startingAt: (Token | undefined)[]): Token[] {
  const tokens: Token[] = [];
  let previous: Token | undefined;
  for (let start = 0, size = letters.length; start < size;) {
    let token = startingAt[start];
    if (!token) {
      let end = start + 1;
      while (!gaps[end] && !startingAt[end]) end++;
      const code = codes[start] as number;
      const isAttached = gaps[start] === Gap.None;
      const stem = isAttached ? previous : undefined;
      if (stem && end - start <= Math.max(LONGEST_AFFIX, lengthOf(stem)) && !isUnspaced(code)) {
        stem.end = start = end;
        continue;
      }
      const next = startingAt[end];
      if (next?.isAttached && end - start <= LONGEST_AFFIX && !isUnspaced(code)) {
        startingAt[start] = Object.assign(next, { start, isAttached });
        continue;
      }
      const isDigit = code >= 0x30 && code <= 0x39;
      const roles = isDigit ? Role.Number : (PUNCTUATION_ROLES[letters[start] as string] ?? Role.Unknown);
      token = { start, end, roles, languages: NO_LANGUAGES, isAttached, mention: null };
    }
    // In a script without spaces, being attached says nothing.
    if (token.isAttached && isUnspaced(codes[start] as number)) token.isAttached = false;
    tokens.push((previous = token));
    start = token.end;
  }
  return tokens;
}
