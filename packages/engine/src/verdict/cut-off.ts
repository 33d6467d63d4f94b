import type { ParsedLabel } from '../grammar/parse-label';
import type { Sentence } from '../grammar/sentences';
import { EDIBLE, MAY_CONTAIN, Role } from '../lexicon/roles';
import { descend } from '../lexicon/trie';
import { isUnspaced } from '../text/characters';
import { Gap } from '../text/fold';
import type { Token } from '../words/token';

const WANTS_MORE = Role.Comma | Role.Colon | Role.Open | Role.Joiner | Role.Linker | Role.Contains | Role.Heading;
const ELLIPSIS = /^\s*(?:…|\.\s?\.\s?\.)/;

/** German cut off at "Wei" has not turned into Dutch. */
function isForeignScrap(last: Token, tokens: Token[]): boolean {
  const words = tokens.filter((token) => token !== last && token.languages.length > 0);
  const alike = words.filter(({ languages }) => languages.some((language) => last.languages.includes(language)));
  return (
    last.languages.length > 0 && last.end - last.start <= 4 && words.length >= 3 && alike.length < words.length / 3
  );
}

/** The last word is unknown, and is the start of a word that is known. */
function endsMidWord({ dictionary, text }: ParsedLabel, last: Token, tokens: Token[]): boolean {
  if (text.gaps[last.end] === Gap.Hyphen) return true;
  if (last.isAttached || isUnspaced(text.codes[last.start] as number)) return false;
  const before = tokens[tokens.length - 2];
  const startsItem = ((before?.roles ?? 0) & Role.Comma) !== 0 && text.gaps[last.start] === Gap.Space;
  if (!(last.roles & Role.Unknown) && !(startsItem && isForeignScrap(last, tokens))) return false;
  const letters = text.letters.slice(last.start, last.end);
  const followsNumber = /\d/.test(text.letters.charAt(last.start - 1));
  // "vitamin C"
  const isDesignation = letters.length === 1 && ((before?.roles ?? 0) & (Role.Food | Role.Joiner)) !== 0;
  return !followsNumber && !isDesignation && descend(dictionary.words, letters) !== null;
}

function endsInsideBracket(tokens: Token[]): boolean {
  let depth = 0;
  for (const { roles } of tokens) {
    if (roles & Role.Open) depth++;
    else if (roles & Role.Close && depth > 0) depth--;
  }
  return depth > 0 && !((tokens[tokens.length - 1]?.roles ?? 0) & Role.Close);
}

/** A list, or a warning after it, that visibly stops short. */
export function stopsShort(label: ParsedLabel, sentence: Sentence): boolean {
  const { tokens } = sentence;
  const last = tokens[tokens.length - 1];
  if (!last) return false;
  const { source, ends } = label.text;
  if (last.roles & Role.Stop) {
    const wordEnd = ends[last.start - 1] ?? 0;
    return sentence.kind === 'list' && ELLIPSIS.test(source.slice(wordEnd, wordEnd + 8).replace(/^,/, ''));
  }
  const warning = tokens.findIndex(({ roles }) => roles & (MAY_CONTAIN | Role.Contains));
  if (sentence.kind !== 'list' && warning < 0) return false;
  if (last.roles & Role.MayContainBefore && !(last.roles & Role.MayContainAfter)) return true;
  // "Kann Nüsse enthalten" ends on its verb.
  const closesWarning =
    last.roles & Role.Contains &&
    tokens.slice(0, -1).some(({ roles }) => roles & Role.Allergen) &&
    warning < tokens.length - 1;
  // "vitamina E" ends on a letter that is also "and".
  const isVitamin =
    last.end - last.start === 1 &&
    /^vitam/.test(label.text.letters.slice(tokens[tokens.length - 2]?.start, last.start));
  // So do "E150a" and "E160e".
  const isCode =
    last.end - last.start === 1 &&
    /^e\d{3}[a-f]$/.test(label.text.letters.slice(last.end - 5, last.end)) &&
    label.text.gaps[last.start] === Gap.Soft;
  if (last.roles & WANTS_MORE && !(last.roles & EDIBLE) && !closesWarning && !isVitamin && !isCode) return true;
  return endsMidWord(label, last, tokens) || endsInsideBracket(tokens);
}

/** The start of the list is missing, and the main ingredient with it. */
export function startsLate({ text }: ParsedLabel, { tokens, hasHeading }: Sentence): boolean {
  if (hasHeading || tokens[0]?.start !== 0) return false;
  if (/^\s*(?:[,;]|…|\.\.\.)/.test(text.source)) return true;
  const bracket = tokens.findIndex(({ roles }) => roles & (Role.Open | Role.Close));
  return bracket > 1 && ((tokens[bracket] as Token).roles & Role.Close) !== 0 && bracket < 8;
}
