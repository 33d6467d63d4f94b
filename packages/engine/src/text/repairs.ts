import { decodeHTMLStrict } from 'entities/decode';

/** An HTML entity (perhaps escaped twice), a tag for emphasis, or a two-byte UTF-8 letter that was read as Latin-1. */
const ENCODED =
  /&(?:amp;)?(#?\w{2,8};)|(<\/?(?:b|i|u|p|br|em|strong|span)(?: class="\w+"| ?\/)?>)|[\u00c3-\u00c5][\u0080-\u00bf]/g;
const FIRST_CHARACTERS = ['&', '<', 'Ã', 'Ä', 'Å'];

export interface Repair {
  start: number;
  end: number;
  replacement: string;
}

function decode([found, entity, tag]: RegExpMatchArray): string {
  if (entity) return decodeHTMLStrict(`&${entity}`);
  // A tag marks up a word just as underscores do.
  if (tag) return '_';
  return String.fromCharCode(((found.charCodeAt(0) & 0x1f) << 6) | (found.charCodeAt(1) & 0x3f));
}

/** Finds what catalogues store in markup or a wrong encoding. The list is in text order. */
export function findRepairs(text: string): Repair[] {
  if (!FIRST_CHARACTERS.some((character) => text.includes(character))) return [];
  return Array.from(text.matchAll(ENCODED)).flatMap((match) => {
    const replacement = decode(match);
    return replacement === match[0] ? [] : { start: match.index, end: match.index + match[0].length, replacement };
  });
}
