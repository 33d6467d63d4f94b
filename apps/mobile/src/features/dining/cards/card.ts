import type { Mode } from '@gluten/engine';

/** What a diner shows the staff. The texts are model-written, and name local foods where that helps a cook. */
export interface Card {
  /** BCP 47: a language, with its script where it has two. */
  tag: string;
  /** In the language itself. */
  name: string;
  rightToLeft?: boolean;
  opening: string;
  grains: string;
  oats: Record<Mode, string>;
  hiddenSources: string;
  crossContact: string;
  question: string;
}

export function cardLines(card: Card, mode: Mode): string[] {
  return [card.opening, card.grains, card.oats[mode], card.hiddenSources, card.crossContact, card.question];
}

/** ISO 639-1. */
export function languageOf({ tag }: Card): string {
  return tag.slice(0, 2);
}

const SCRIPTS = ['Hans', 'Hant', 'Cyrl', 'Latn'] as const;

export function scriptOf({ tag }: Card): (typeof SCRIPTS)[number] | undefined {
  return SCRIPTS.find((script) => tag.endsWith(script));
}
