import type { SourceSide } from '../lexicon/format';
import { PLAIN_SOURCE, PUNCTUATION, Role } from '../lexicon/roles';
import { Gap } from '../text/fold';
import { forEachKeyword, type Label } from '../words/read-words';
import { isGrain, rolesAt, widen, type Mention, type Token } from '../words/token';
import { wordStart } from './positions';

/** "starch, modified, from organic maize" is as far as a source strays from its head. */
const SOURCE_REACH = 7;
const LONGEST_SOURCE_LIST = 16;

function isSource(token: Token): boolean {
  return (token.roles & PLAIN_SOURCE) !== 0 || isNamedGrain(token);
}

function isNamedGrain({ mention }: Token): boolean {
  return mention !== null && isGrain(mention.kind) && mention.concept !== 'gluten';
}

function sourceBefore(tokens: Token[], head: number, side: SourceSide): number {
  const first = wordStart(tokens, head);
  for (let index = head - 1; index >= 0 && index >= head - SOURCE_REACH; index--) {
    const token = tokens[index] as Token;
    if (index < first && side === 'after') break;
    if (isSource(token)) return index;
    const isPartOfName = index >= first || token.isAttached;
    if (token.roles & Role.Term || !(isPartOfName || token.roles & (Role.Qualifier | Role.Refined))) break;
  }
  return -1;
}

/** With nothing to link them, a source after its head may be the next ingredient after a lost comma. */
function sourceAfter({ text, tokens }: Label, head: number, side: SourceSide, needsLink: boolean): number {
  let isLinked = false;
  for (let index = head + 1; index < tokens.length && index <= head + SOURCE_REACH; index++) {
    const token = tokens[index] as Token;
    if (isSource(token)) {
      const isNatural = side === 'either' || (side === 'after' && !needsLink);
      return isLinked || isNatural || text.gaps[token.start] === Gap.Hyphen ? index : -1;
    }
    // "amido di cereali (mais, riso)"
    if (isLinked && token.mention?.concept === 'cereal') continue;
    if (token.roles & (Role.Linker | Role.Open | Role.Colon)) isLinked = true;
    else if (!(token.roles & (Role.Qualifier | Role.Number | Role.Refined)) && !isPartOfHead(token) && !isCode(token))
      break;
  }
  return -1;
}

function isPartOfHead(token: Token): boolean {
  return token.isAttached && !token.mention;
}

/** An additive's number, or the letter before it. */
function isCode(token: Token): boolean {
  return token.end - token.start === 1 && !(token.roles & (PUNCTUATION | Role.Joiner));
}

/** The sources that follow the first: "(wheat, maize)", "de blé et de maïs". */
function furtherSources(tokens: Token[], head: number, first: number): Token[] {
  const isBracketed = tokens.slice(head, first).some(({ roles }) => roles & Role.Open);
  const passable = Role.Joiner | Role.Linker | Role.Qualifier | (isBracketed ? Role.Comma : 0);
  const sources: Token[] = [];
  for (let index = first + 1; index < tokens.length && index < first + LONGEST_SOURCE_LIST; index++) {
    const token = tokens[index] as Token;
    if (isSource(token) && (isBracketed || rolesAt(tokens, index - 1) & Role.Linker)) sources.push(token);
    else if (!(token.roles & passable)) break;
  }
  return sources;
}

function sourcesOf(label: Label, head: number): Token[] {
  const { dictionary, tokens } = label;
  const token = tokens[head] as Token;
  const side = dictionary.languages[token.mention?.language ?? token.languages[0] ?? 0]?.sourceSide ?? 'before';
  const needsLink = token.mention?.concept === 'gluten' || token.mention?.concept === 'malt';
  const before = tokens[sourceBefore(tokens, head, side)];
  if (before && side !== 'either') return [before];
  const after = sourceAfter(label, head, side, needsLink);
  if (after >= 0) return [tokens[after] as Token, ...furtherSources(tokens, head, after)];
  return before ? [before] : [];
}

/** Almond biscuits are made of wheat, so only a staple replaces it. Any plant can give a flour or a starch. */
function isReplacedBy({ kind, concept }: Mention, source: Token): boolean {
  if (concept === 'brewersYeast' || concept === 'beerYeast' || concept === 'soySauce') return false;
  if (source.mention) return kind !== 'food' && concept !== 'gluten' && concept !== 'wheatProduct';
  const needsStaple = kind === 'food' || concept === 'gluten' || concept === 'malt' || concept === 'wheatProduct';
  return !needsStaple || (source.roles & Role.Staple) !== 0;
}

/** Each named grain with the flour, starch or syrup that is made of it. */
export type Preparations = Map<Mention, Token[]>;

/** Ties flours, starches, malts and syrups to the source that the label names. The source then speaks for both. */
export function applySources(label: Label): Preparations {
  const preparations: Preparations = new Map();
  forEachKeyword(label, (token, index) => {
    const { mention } = token;
    const takesSource = mention
      ? (!isGrain(mention.kind) || mention.concept === 'gluten') &&
        mention.kind !== 'claim' &&
        mention.kind !== 'warning'
      : token.roles & Role.Refined;
    if (!takesSource || mention?.status === 'absent') return;
    const sources = sourcesOf(label, index);
    const [first] = sources;
    if (!first) return;
    for (const source of sources) {
      if (source.mention) preparations.set(source.mention, [...(preparations.get(source.mention) ?? []), token]);
    }
    if (!mention || !isReplacedBy(mention, first)) return;
    // A misread source does not excuse malt or semolina, which are gluten in their own right.
    if (mention.kind === 'grainProduct' && first.mention?.status === 'misread') return;
    mention.status = 'harmless';
    const [from, to] = first.start < token.start ? [first.end, token.start] : [token.end, first.start];
    if (first.mention && !/[(:]/.test(label.text.letters.slice(from, to))) widen(first.mention, token);
  });
  return preparations;
}
