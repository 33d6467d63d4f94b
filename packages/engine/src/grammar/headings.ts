import { Role } from '../lexicon/roles';
import { Gap } from '../text/fold';
import { forEachKeyword, type Label } from '../words/read-words';
import { rolesAt, type Token } from '../words/token';

/** "Ingredients of the filling:" */
const LONGEST_HEADING_TAIL = 4;

function leadsToColon(tokens: Token[], index: number): boolean {
  for (let at = index + 1; at <= index + LONGEST_HEADING_TAIL; at++) {
    const roles = rolesAt(tokens, at);
    if (roles & Role.Colon) return true;
    const isAbbreviation = at === index + 1 && rolesAt(tokens, at + 1) & Role.Colon;
    if (roles & (Role.Comma | Role.Stop) && !isAbbreviation) return false;
  }
  return false;
}

/** The word "ingredients" starts a list only before a colon, or first on its line and straight before a food. */
export function settleHeadings(label: Label): void {
  const { text, tokens } = label;
  forEachKeyword(label, (token, index) => {
    if (!(token.roles & Role.Heading) || leadsToColon(tokens, index)) return;
    const before = tokens[index - 1];
    const isFirst = !before || before.roles & Role.Stop || text.gaps[token.start] === Gap.LineBreak;
    const isFootnote = text.source.charAt((text.starts[token.start] ?? 0) - 1) === '*';
    const leadsToProse = rolesAt(tokens, index + 1) & (Role.Prose | Role.Linker | Role.Qualifier) && index > 0;
    if (isFootnote) token.roles = Role.Filler;
    else if (!isFirst || leadsToProse) token.roles = Role.Prose;
  });
}
