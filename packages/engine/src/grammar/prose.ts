import { Role } from '../lexicon/roles';
import { isAsserted, isGrain, type Token } from '../words/token';
import type { Sentence } from './sentences';

/** A serving suggestion that follows the list with no full stop reaches this many tokens. */
const SUGGESTION_REACH = 8;

function excuse({ mention }: Token): void {
  if (!mention || !isAsserted(mention) || isGrain(mention.kind) || mention.kind === 'warning') return;
  if (mention.concept !== 'malt') mention.status = 'harmless';
}

function excuseSuggestions(tokens: Token[]): void {
  let reach = 0;
  for (const token of tokens) {
    if (token.roles & Role.Serving) reach = SUGGESTION_REACH;
    else if (token.roles & (Role.Comma | Role.Close)) reach = 0;
    else if (reach-- > 0) excuse(token);
  }
}

function isWordy({ tokens, kind, roles }: Sentence): boolean {
  if (kind !== 'other' || roles & Role.Contains) return false;
  return (roles & Role.Serving) !== 0 || tokens.filter((token) => token.roles === Role.Prose).length >= 3;
}

/**
 * Bread, pasta and flour outside the list are not ingredients: they are the product's name, a serving suggestion or a
 * recipe. A grain counts wherever it is named.
 */
export function excuseProse(sentences: Sentence[]): void {
  if (!sentences.some(({ kind }) => kind === 'list')) return;
  sentences.forEach((sentence, index) => {
    if (!(sentence.roles & Role.Term)) return;
    const next = sentences[index + 1];
    const isTitle =
      !sentence.hasHeading &&
      sentence.commas === 0 &&
      next?.hasHeading &&
      next.foods > 1 &&
      !(sentences[index - 1]?.kind === 'list' && sentence.foods <= 1 && sentence.tokens.length <= 3) &&
      !(sentence.roles & Role.Contains);
    if (isTitle || isWordy(sentence)) sentence.tokens.forEach(excuse);
    else if (sentence.kind === 'nutrition')
      sentence.tokens.filter(({ mention }) => mention?.concept === 'starch').forEach(excuse);
    else if (sentence.roles & Role.Serving) excuseSuggestions(sentence.tokens);
  });
}
