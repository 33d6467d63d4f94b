import { parseLabel } from './grammar/parse-label';
import type { Dictionary } from './lexicon/dictionary';
import { EDIBLE, MAY_CONTAIN, Role } from './lexicon/roles';
import { sourceSpan } from './text/fold';
import { MAX_TEXT_LENGTH, type Span, type TextProfile } from './types';
import { findTextDoubt } from './verdict/list-evidence';
import { detectLanguage } from './words/language-votes';
import type { Token } from './words/token';

export function profile(dictionary: Dictionary, text: string): TextProfile {
  if (text.length > MAX_TEXT_LENGTH) {
    return { language: null, headings: [], allergenCues: [], foodWords: [], unknownWords: [], doubt: 'tooLong' };
  }
  const label = parseLabel(dictionary, text);
  const spansOf = (passes: (token: Token) => unknown): Span[] =>
    label.tokens.filter(passes).map((token) => sourceSpan(label.text, token));
  return {
    language: detectLanguage(dictionary, label.tokens),
    headings: spansOf(({ roles }) => roles & Role.Heading),
    allergenCues: spansOf(({ roles }) => roles & (Role.Contains | MAY_CONTAIN)),
    foodWords: spansOf(
      ({ roles }) => roles & EDIBLE && !(roles & (Role.Prose | Role.Filler | Role.Linker | Role.Joiner)),
    ),
    unknownWords: spansOf(({ roles, start, end }) => roles & Role.Unknown && end - start >= 3),
    doubt: findTextDoubt(label),
  };
}
