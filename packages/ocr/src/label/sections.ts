import type { Engine } from '@gluten/engine';
import { describeRows, type Paragraph } from './paragraphs';
import { rowAt, type Row } from './row';
import type { SortedParagraph } from './select-list';

/** One list with the statements that follow it: on a multilingual pack, one language. */
export interface Section {
  list: Paragraph;
  statements: Paragraph[];
  /** Print that follows could not be read. */
  hasUnreadTail: boolean;
  /** The list resumes in another paragraph in mid-sentence, so rows may be hidden between the two. */
  isInterrupted: boolean;
}

export function splitIntoSections(engine: Engine, paragraphs: SortedParagraph[]): Section[] {
  const sections: Section[] = [];
  for (const paragraph of paragraphs) {
    const current = sections.at(-1);
    if (paragraph.role === 'statement') current?.statements.push(paragraph);
    else if (paragraph.role === 'unread' && current) current.hasUnreadTail = true;
    else if (paragraph.role === 'list') addList(engine, sections, paragraph);
  }
  return sections;
}

function addList(engine: Engine, sections: Section[], paragraph: SortedParagraph): void {
  for (const rows of splitAtHeadings(paragraph)) {
    const list = describeRows(engine, rows);
    const current = sections.at(-1);
    if (current && list.headings.length === 0 && paragraph.isContinuation) {
      const before = current.list;
      current.isInterrupted ||= before.profile.foodWords.length > 0 && (before.rows.at(-1)?.isFull ?? false);
      current.list = describeRows(engine, [...before.rows, ...rows]);
    } else {
      sections.push({ list, statements: [], hasUnreadTail: false, isInterrupted: false });
    }
  }
}

/** Lists in several languages often run on, so a row with a heading in its middle belongs to both sides. */
function splitAtHeadings({ rows, text, headings }: Paragraph): Row[][] {
  const starts = [...new Set(headings.map(({ start }) => rowAt(text, start)))].filter((row) => row > 0);
  return [0, ...starts].map((first, index) => {
    const next = starts[index];
    if (next === undefined) return rows.slice(first);
    const heading = headings.find(({ start }) => rowAt(text, start) === next)?.start ?? 0;
    const column = heading - text.lastIndexOf('\n', heading) - 1;
    const shared = rows[next];
    if (!shared || column <= 4) return rows.slice(first, next);
    const lead = { ...shared, letters: shared.letters.slice(0, column), below: 'clear' as const, isFull: false };
    return [...rows.slice(first, next), lead];
  });
}
