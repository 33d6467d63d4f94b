import type { Card } from './card';
import { asia } from './asia';
import { centralEurope } from './central-europe';
import { easternEurope } from './eastern-europe';
import { northernEurope } from './northern-europe';
import { westernEurope } from './western-europe';

export const CARDS = [...westernEurope, ...northernEurope, ...centralEurope, ...easternEurope, ...asia];

/** The card for the first of these tags that has one. */
export function findCard(...tags: (string | null)[]): Card {
  const [card] = [...tags, 'en'].flatMap((wanted) => CARDS.filter(({ tag }) => tag === wanted));
  if (!card) throw new Error('The English dining card is missing.');
  return card;
}
