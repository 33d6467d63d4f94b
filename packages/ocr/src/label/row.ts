/** One UTF-16 unit of a row. */
export interface Letter {
  text: string;
  /** The reader's confidence in the word that it belongs to. */
  confidence: number;
  /** This is a space so wide that a word may be missing in it. */
  isHole: boolean;
}

/** How print stands to the edge of the photo or crop, from safest to worst. */
export type Clearance = 'clear' | 'tight' | 'near' | 'cut';

export interface RowEnd {
  /** `tight` is as near as `near`, in a photo that was trimmed to the text on both sides. */
  clearance: Clearance;
  /** The row stops well short of where its neighbours do, for no reason that layout explains. */
  isHidden: boolean;
  /** The width of letters here over that in the rest of the row. Null when the row is too short to tell. */
  squeeze: number | null;
}

/** A printed line, with all that the photo shows about whether it is whole. It no longer has coordinates. */
export interface Row {
  letters: Letter[];
  confidence: number;
  start: RowEnd;
  end: RowEnd;
  /** Set on a block's first and last rows. */
  above: Clearance;
  below: Clearance;
  /** The next word would not have fitted on it. */
  isFull: boolean;
  /** More space lies above it than between the block's other rows. */
  isSetApart: boolean;
  hasGlare: boolean;
  /** Part of it was found to be print but gave no text. */
  hasUnreadPrint: boolean;
  /** The height of its type in the photo's pixels. */
  typeHeight: number;
}

export function textOf(row: Pick<Row, 'letters'>): string {
  return row.letters.map((letter) => letter.text).join('');
}

export function textOfRows(rows: readonly Row[]): string {
  return rows.map(textOf).join('\n');
}

/** The index of the row that holds a place in `textOfRows`. */
export function rowAt(text: string, offset: number): number {
  return text.slice(0, offset).split('\n').length - 1;
}

export function endsSentence(text: string): boolean {
  return /[.。!][\s)\]*"']*$/.test(text);
}
