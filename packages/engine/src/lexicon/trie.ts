import { KEY_END, LINE_END, unpackEntry } from './format';
import { meaningOf, narrow, type Meaning } from './meaning';

/**
 * A trie over a table of sorted lines. A node is the range of lines that share a prefix, found by binary search the
 * first time that a text leads there. So nothing is built at start-up, and memory follows the languages in use.
 */
export interface TrieNode {
  table: string;
  from: number;
  to: number;
  depth: number;
  /** For a to z, which an array finds several times faster than a map on Hermes. Null: the letter leads nowhere. */
  children: (TrieNode | null | undefined)[];
  rareChildren: Map<number, TrieNode | null> | null;
  /** What the prefix means where a word ends with it. */
  closed: Meaning | null;
  /** What it means where the word runs on. */
  open: Meaning | null;
  spaces: number;
  fragmentStarts: number;
  parent: TrieNode | null;
}

const LONGEST_ENDING = 3;
const SHORTEST_STEM = 5;

/** Dutch lists "tomaten" and German only "tomate*", yet the word is evidence for both. */
function addLanguagesOfStems(node: TrieNode, { languages }: Meaning): void {
  for (let stem = node.parent; stem && stem.depth >= node.depth - LONGEST_ENDING; stem = stem.parent) {
    const meaning = stem.depth >= SHORTEST_STEM && stem.depth === node.depth - 1 ? stem.closed : stem.open;
    for (const { language } of meaning?.senses ?? []) if (!languages.includes(language)) languages.push(language);
  }
}

function createNode(table: string, from: number, to: number, parent: TrieNode | null): TrieNode {
  const depth = parent ? parent.depth + 1 : 0;
  const node: TrieNode = {
    table,
    from,
    to,
    depth,
    children: [],
    rareChildren: null,
    closed: null,
    open: null,
    spaces: 0,
    fragmentStarts: 0,
    parent,
  };
  if (table[from + depth] === KEY_END) {
    const { senses, spaces, fragmentStarts } = unpackEntry(
      table.slice(from + depth + 1, table.indexOf(LINE_END, from)),
    );
    node.closed = meaningOf(senses);
    node.open = narrow(node.closed, (sense) => sense.openEnd);
    node.spaces = spaces;
    node.fragmentStarts = fragmentStarts;
    addLanguagesOfStems(node, node.closed);
  }
  return node;
}

export function createTrie(table: string): TrieNode {
  return createNode(table, 0, table.length, null);
}

/** The start of the first line in the range whose letter at the node's depth is `code` or later. */
function firstLineFrom({ table, to, depth }: TrieNode, from: number, code: number): number {
  let low = from;
  let high = to;
  while (low < high) {
    const next = table.indexOf(LINE_END, (low + high) >> 1) + 1;
    const line = next < high ? next : low;
    if (table.charCodeAt(line + depth) >= code) high = line;
    else low = table.indexOf(LINE_END, line) + 1;
  }
  return low;
}

function findChild(node: TrieNode, code: number): TrieNode | null {
  const from = firstLineFrom(node, node.from, code);
  const exists = from < node.to && node.table.charCodeAt(from + node.depth) === code;
  return exists ? createNode(node.table, from, firstLineFrom(node, from, code + 1), node) : null;
}

export const FIRST_COMMON_LETTER = 0x61;

export function childOf(node: TrieNode, code: number): TrieNode | null {
  const index = code - FIRST_COMMON_LETTER;
  if (index >= 0 && index < 26) {
    const known = node.children[index];
    return known === undefined ? (node.children[index] = findChild(node, code)) : known;
  }
  const rare: Map<number, TrieNode | null> = (node.rareChildren ??= new Map());
  let child = rare.get(code);
  if (child === undefined) rare.set(code, (child = findChild(node, code)));
  return child;
}

/** The node that `letters` lead to, or null when no pattern starts with them. */
export function descend(root: TrieNode, letters: string): TrieNode | null {
  let node: TrieNode | null = root;
  for (let at = 0; node && at < letters.length; at++) {
    node = childOf(node, letters.charCodeAt(at));
  }
  return node;
}

const COMMON_LETTERS = 'abcdefghijklmnopqrstuvwxyz'.split('');

/** The nodes that `letters` lead to with one of them changed, left out or put in. */
export function nearMisses(root: TrieNode, letters: string): TrieNode[] {
  return letters.split('').flatMap((_, at) => {
    const head = descend(root, letters.slice(0, at));
    if (!head) return [];
    const changed = ['', ...COMMON_LETTERS].map((letter) => letter + letters.slice(at + 1));
    const putIn = COMMON_LETTERS.map((letter) => letter + letters.slice(at));
    return [...changed, ...putIn].flatMap((rest) => descend(head, rest) ?? []);
  });
}
