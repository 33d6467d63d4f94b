// The layout of EAN and UPC symbols, from ISO/IEC 15420. A module is the width of the thinnest bar.
import { gtinFromScan } from '../../gtin';

/** A guard or a digit: alternating runs of bar and space, in one of several patterns. */
export interface Part {
  /** Run widths in modules. */
  patterns: number[][];
  modules: number;
  startsWithBar: boolean;
  /** At an end of the symbol, where the blank margin lies next to it. */
  margin?: 'before' | 'after';
}

export interface Symbology {
  type: 'ean13' | 'ean8' | 'upc_e';
  parts: Part[];
  modules: number;
  bars: number;
  /** In modules. A short symbol needs more, since a piece of a longer one can look like it. */
  leastMargin: number;
  /** The printed number, from each digit's index into its patterns. Null when the parities spell nothing. */
  spell(choices: number[]): string | null;
}

const SET_A = ['3211', '2221', '2122', '1411', '1132', '1231', '1114', '1312', '1213', '3112'].map((runs) =>
  [...runs].map(Number),
);
const SET_B = SET_A.map((runs) => [...runs].reverse());
const EAN_13_PARITIES = 'AAAAAA AABABB AABBAB AABBBA ABAABB ABBAAB ABBBAA ABABAB ABABBA ABBABA'.split(' ');
const UPC_E_PARITIES = 'BBBAAA BBABAA BBAABA BBAAAB BABBAA BAABBA BAAABB BABABA BABAAB BAABAB'.split(' ');

function guard(modules: number, startsWithBar: boolean, margin?: Part['margin']): Part {
  return { patterns: [Array<number>(modules).fill(1)], modules, startsWithBar, margin };
}

function digits(count: number, startsWithBar: boolean): Part[] {
  // Set B is offered even where it is not allowed: choosing it there exposes a misreading.
  return Array<Part>(count).fill({ patterns: [...SET_A, ...SET_B], modules: 7, startsWithBar });
}

const START = guard(3, true, 'before');
const MIDDLE = guard(5, false);
const END = guard(3, true, 'after');

const valuesOf = (choices: number[]): string => choices.map((choice) => choice % 10).join('');
const paritiesOf = (choices: number[]): string => choices.map((choice) => (choice < 10 ? 'A' : 'B')).join('');

export const SYMBOLOGIES: Symbology[] = [
  {
    type: 'ean13',
    parts: [START, ...digits(6, false), MIDDLE, ...digits(6, true), END],
    modules: 95,
    bars: 30,
    leastMargin: 3,
    spell(choices) {
      const first = EAN_13_PARITIES.findIndex((left) => `${left}AAAAAA` === paritiesOf(choices));
      return first < 0 ? null : `${first}${valuesOf(choices)}`;
    },
  },
  {
    type: 'ean8',
    parts: [START, ...digits(4, false), MIDDLE, ...digits(4, true), END],
    modules: 67,
    bars: 22,
    leastMargin: 5,
    spell: (choices) => (paritiesOf(choices).includes('B') ? null : valuesOf(choices)),
  },
  {
    type: 'upc_e',
    parts: [START, ...digits(6, false), guard(6, false, 'after')],
    modules: 51,
    bars: 17,
    leastMargin: 5.5,
    spell(choices) {
      const check = UPC_E_PARITIES.indexOf(paritiesOf(choices));
      return check < 0 ? null : `0${valuesOf(choices)}${check}`;
    },
  },
];

/** The number, if its parities and its check digit are right. Nothing is ever repaired to make them so. */
export function spellNumber(symbology: Symbology, choices: number[]): string | null {
  const number = symbology.spell(choices);
  return number !== null && gtinFromScan(number, symbology.type) ? number : null;
}
