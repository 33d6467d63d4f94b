import { CONCEPT_KINDS, type Concept, type ConceptKind } from '../concepts';
import { Role } from '../lexicon/roles';
import type { Span, Status } from '../types';

/** A concept as one place on the label uses it. The grammar steps change `status` and widen `highlight`. */
export interface Mention {
  concept: Concept;
  kind: ConceptKind;
  language: number;
  /** `harmless` is never reported: "rice flour", "serve with bread". */
  status: Status | 'harmless';
  highlight: Span;
}

/** A word, part of a compound, phrase or punctuation mark. Positions are in the folded text. */
export interface Token extends Span {
  roles: number;
  languages: readonly number[];
  /** It carries on the word of the token before it. */
  isAttached: boolean;
  mention: Mention | null;
}

export interface Term extends Span {
  mention: Mention;
}

export function createTerm({ start, end }: Span, concept: Concept, language: number, status: Status): Term {
  const mention = { concept, kind: CONCEPT_KINDS[concept], language, status, highlight: { start, end } };
  return { start, end, mention };
}

export function isGrain(kind: ConceptKind | undefined): boolean {
  return kind === 'grain' || kind === 'oats';
}

/** Nothing on the label has softened it yet. */
export function isAsserted({ status }: Mention): boolean {
  return status === 'present' || status === 'misread';
}

/** Past either end of the text there is a full stop. */
export function rolesAt(tokens: Token[], index: number): number {
  return tokens[index]?.roles ?? Role.Stop;
}

export function widen(mention: Mention, span: Span): void {
  mention.highlight = {
    start: Math.min(mention.highlight.start, span.start),
    end: Math.max(mention.highlight.end, span.end),
  };
}
