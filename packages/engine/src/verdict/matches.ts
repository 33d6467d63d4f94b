import { isUnspaced } from '../text/characters';
import { Gap, sourceSpan, type FoldedText } from '../text/fold';
import type { Match, Mode, Span } from '../types';
import type { Label } from '../words/read-words';
import type { Token } from '../words/token';
import { isMoreSerious, ruleFor, severityOf } from './severity';

/** Glued text is one endless word, so a highlight grows only this far. */
const LONGEST_COMPOUND_PART = 24;

function toWholeWords({ codes, gaps }: FoldedText, span: Span): Span {
  const joins = (at: number): boolean => gaps[at] === Gap.None && !isUnspaced(codes[at] as number);
  let { start, end } = span;
  while (span.start - start < LONGEST_COMPOUND_PART && joins(start)) start--;
  while (end - span.end < LONGEST_COMPOUND_PART && joins(end)) end++;
  return { start, end };
}

/** Where highlights overlap, the more serious one keeps its own words and the other keeps what is left. */
function addMatch(matches: Match[], match: Match, own: Span): void {
  const previous = matches[matches.length - 1];
  if (!previous || previous.end <= match.start) matches.push(match);
  else if (previous.end <= own.start) matches.push({ ...match, start: own.start });
  else if (!isMoreSerious(match, previous)) {
    if (previous.rule === match.rule && previous.end < own.end) previous.end = own.end;
    else if (previous.rule === 'claim' || previous.rule === 'precaution') splitAt(matches, previous, match, own);
  } else if (previous.start < own.start) splitAt(matches, previous, match, own);
  else matches[matches.length - 1] = { ...match, start: previous.start };
}

function splitAt(matches: Match[], previous: Match, match: Match, own: Span): void {
  if (previous.start >= own.start) return;
  previous.end = own.start;
  matches.push({ ...match, start: own.start });
}

/** The label's findings as ranges of its source text. */
export function matchesOf({ dictionary, text, tokens, keywords }: Label, mode: Mode): Match[] {
  const matches: Match[] = [];
  for (const index of keywords) {
    const token = tokens[index] as Token;
    const { mention } = token;
    if (!mention || mention.status === 'harmless') continue;
    const { concept, status } = mention;
    const rule = ruleFor(mention.kind, status);
    const match: Match = {
      term: '',
      ...sourceSpan(text, toWholeWords(text, mention.highlight)),
      ruleId: `${dictionary.languages[mention.language]?.code}.${concept}`,
      severity: severityOf(rule, mode),
      concept,
      status,
      rule,
    };
    addMatch(matches, match, sourceSpan(text, toWholeWords(text, token)));
  }
  for (const match of matches) {
    match.term = text.source.slice(match.start, match.end).replace(/[\s,;]+$/, '');
    match.end = match.start + match.term.length;
  }
  return matches;
}

export function claimsGlutenFree({ rule, concept }: Match): boolean {
  return rule === 'claim' && (concept === 'gluten' || concept === 'glutenFree');
}
