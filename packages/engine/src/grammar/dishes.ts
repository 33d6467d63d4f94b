import { FREE_FROM, PLAIN_SOURCE, Role } from '../lexicon/roles';
import { collectHits, type Hit } from '../words/hits';
import { countVotes } from '../words/language-votes';
import { createTerm, rolesAt, type Token } from '../words/token';
import type { ParsedLabel } from './parse-label';
import { skip, skipShare } from './positions';
import type { Sentence } from './sentences';

/** "calamari" is a fried dish on a menu, and plain squid in a list. */
const ALSO_AN_INGREDIENT = Role.Food | Role.Allergen | PLAIN_SOURCE;

/** "tart cherries" and "pizza sauce" are no dishes, and "wrap (maize, water)" is judged by its own list. */
function isWholeItem(tokens: Token[], index: number): boolean {
  const next = skipShare(tokens, skip(tokens, index + 1, 1, Role.Qualifier | Role.Number));
  const endsHere = rolesAt(tokens, next) & (Role.Comma | Role.Stop | Role.Close | Role.Joiner);
  return Boolean(endsHere) && !(rolesAt(tokens, index - 1) & (Role.Staple | Role.Linker | FREE_FROM));
}

/** The language of this list that has the token, letter for letter, as a dish: Polish "tarte" (grated) is no tart. */
function languageOfDish({ dictionary, text }: ParsedLabel, token: Token, votes: number[]): number | undefined {
  const hits: Hit[] = [];
  collectHits(dictionary.words, text, token.start, hits);
  const senses = hits.find(({ end }) => end === token.end)?.meaning.senses ?? [];
  const most = Math.max(...votes);
  return senses.find(
    ({ role, language }) =>
      role === Role.Dish &&
      (votes[language] as number) >= most * 0.75 &&
      !senses.some((other) => other.language === language && other.role & ALSO_AN_INGREDIENT),
  )?.language;
}

function isIngredientList({ kind, commas, roles, hasHeading }: Sentence, later: Sentence | undefined): boolean {
  const isTitle = !hasHeading && later?.hasHeading;
  return kind === 'list' && commas > 0 && !(roles & Role.Serving) && !isTitle;
}

/** A dish that stands in a list with nothing said of its recipe usually has gluten: "tuna, mayonnaise, wrap". */
export function flagDishes(label: ParsedLabel): void {
  const { dictionary, sentences, tokens, keywords } = label;
  let start = 0;
  sentences.forEach((sentence, position) => {
    const offset = start;
    start += sentence.tokens.length;
    if (!(sentence.roles & Role.Dish) || !isIngredientList(sentence, sentences[position + 1])) return;
    const votes = countVotes(dictionary, sentence.tokens);
    sentence.tokens.forEach((token, index) => {
      if (!(token.roles & Role.Dish) || !isWholeItem(tokens, offset + index)) return;
      const language = languageOfDish(label, token, votes);
      if (language === undefined) return;
      token.mention = createTerm(token, 'dish', language, 'present').mention;
      keywords.push(offset + index);
    });
  });
  keywords.sort((a, b) => a - b);
}
