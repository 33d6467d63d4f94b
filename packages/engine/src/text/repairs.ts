import { decodeHTMLStrict } from 'entities/decode';

/** An HTML entity (perhaps escaped twice), or a two-byte UTF-8 letter that was read as Latin-1. */
const ENCODED = /&(?:amp;)?(#?\w{2,8};)|[\u00c3-\u00c5][\u0080-\u00bf]/g;

export interface Repair {
  start: number;
  end: number;
  replacement: string;
}

/** Finds the characters that catalogues store in a wrong encoding. The list is in text order. */
export function findRepairs(text: string): Repair[] {
  const repairs: Repair[] = [];
  if (!text.includes('&') && !text.includes('Ã') && !text.includes('Ä') && !text.includes('Å')) return repairs;
  for (const match of text.matchAll(ENCODED)) {
    const [found, entity] = match;
    const replacement = entity
      ? decodeHTMLStrict(`&${entity}`)
      : String.fromCharCode(((found.charCodeAt(0) & 0x1f) << 6) | (found.charCodeAt(1) & 0x3f));
    if (replacement !== found) repairs.push({ start: match.index, end: match.index + found.length, replacement });
  }
  return repairs;
}
