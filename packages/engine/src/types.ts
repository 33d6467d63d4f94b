import type { Concept } from './concepts';

/** Longer text is refused: the longest real label is about a tenth of this. */
export const MAX_TEXT_LENGTH = 50_000;

export const MODES = ['strict', 'standard'] as const;
export type Mode = (typeof MODES)[number];

export const VERDICTS = ['contains', 'caution', 'noGluten', 'unknown'] as const;
export type Verdict = (typeof VERDICTS)[number];

export type Severity = 'gluten' | 'caution' | 'safe';

/** A half-open UTF-16 range, so `text.slice(start, end)` gives the words. */
export interface Span {
  start: number;
  end: number;
}

/** How the label speaks of a concept. */
export type Status =
  | 'present'
  /** In a precautionary statement. */
  | 'trace'
  /** In a claim such as "gluten-free" or "no wheat". */
  | 'absent'
  /** The source of glucose syrup, dextrose or maltodextrin. */
  | 'exempt'
  /** Oats or wheat starch that the pack calls gluten-free. */
  | 'declaredFree'
  /** A damaged word that probably names a grain. */
  | 'misread';

/** Why a match raises an alarm. */
export type AlarmReason =
  | 'glutenIngredient'
  | 'oats'
  | 'misread'
  | 'precaution'
  | 'usuallyGluten'
  | 'glutenFreeOats'
  | 'exemptDerivative'
  | 'unsourcedDerivative';

/** Why the text itself is not enough to clear a product. */
export type TextDoubt =
  'noText' | 'tooShort' | 'tooLong' | 'notAList' | 'menu' | 'nutritionTable' | 'cutOff' | 'garbled' | 'unknownLanguage';

export interface Match extends Span {
  term: string;
  /** Language and concept, such as `de.barley`. */
  ruleId: string;
  severity: Severity;
  concept: Concept;
  status: Status;
  rule: AlarmReason | 'claim';
}

/** A finding outside the ingredient text. Its offsets point into the field that `origin` names. */
export interface Warning extends Match {
  origin: 'allergens' | 'traces' | 'surroundingText';
}

/** All that a verdict rests on. `Doubt` is the caller's own set of reasons not to clear. */
export interface Evidence<Doubt extends string = never> {
  text: string;
  /** ISO 639-1 codes, strongest first. They break ties and never switch a language off. */
  languageHints?: readonly string[];
  /** A record's declared allergens, as words or as tags such as `en:gluten`. They only raise a verdict. */
  allergens?: string;
  traces?: string;
  /** Text in the photo outside the list. Gluten named there gives caution at most. */
  surroundingText?: string;
  /** Any of these turns a clear verdict into unknown, and the first becomes the reason. */
  doubts?: readonly Doubt[];
  /** The user has checked the text against the pack, so an ending that looks cut off is accepted. */
  confirmedComplete?: boolean;
}

export interface Analysis<Doubt extends string = never> {
  verdict: Verdict;
  reason: AlarmReason | 'nothingFound' | TextDoubt | Doubt;
  /** The match or warning that decided an alarm. */
  decisive: Match | Warning | null;
  /** ISO 639-1, or null when no language is recognised. */
  language: string | null;
  /** In text order, never overlapping. */
  matches: Match[];
  warnings: Warning[];
  /** The pack claims to be gluten-free and also names a gluten ingredient. */
  claimConflict: boolean;
  /** Why the text may be incomplete. Set beside an alarm too, since a caution may hide something worse. */
  doubt: TextDoubt | Doubt | null;
}

/** What kind of text this is. Photo reading uses it to find the ingredient list among other print. */
export interface TextProfile {
  language: string | null;
  /** "Ingredients" and its translations. */
  headings: Span[];
  /** "Contains", "may contain" and the like. */
  allergenCues: Span[];
  foodWords: Span[];
  /** Words of three letters or more that no language file knows. */
  unknownWords: Span[];
  /** Null when the text is a whole, legible ingredient list. */
  doubt: TextDoubt | null;
}

export interface MenuDish extends Span {
  /** There is no clear outcome: a menu does not list every ingredient. */
  outcome: 'namesGluten' | 'usuallyGluten' | 'ask';
  matches: (Span & { term: string; concept: Concept })[];
  /** The menu calls the dish gluten-free, which says nothing about cross-contact. */
  claimsGlutenFree: boolean;
}

export interface Engine {
  readonly dictionaryVersion: string;
  /** ISO 639-1 codes. */
  readonly languages: readonly string[];
  analyse<Doubt extends string = never>(evidence: Evidence<Doubt>, mode: Mode): Analysis<Doubt>;
  profile(text: string): TextProfile;
  /** One entry for each line that holds words. */
  checkMenu(text: string): MenuDish[];
}
