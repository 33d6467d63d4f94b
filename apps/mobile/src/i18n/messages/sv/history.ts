import type { Translation } from '../../translation';

export const history: Translation<'history'> = {
  title: 'Historik',
  edit: 'Ändra',
  search: 'Sök i historiken',
  clearSearch: 'Rensa sökningen',
  filter: { label: 'Filtrera efter besked', starred: 'Favoriter' },
  checking: 'Kontrollerar dina skanningar…',
  empty: { title: 'Inga skanningar än', message: 'Det du skannar sparas här, ett tryck bort.', action: 'Skanna' },
  noMatch: {
    title: 'Inga skanningar matchar',
    message: 'Prova andra ord, eller visa allt.',
    action: 'Visa alla skanningar',
  },
  count_one: '{{count, number}} skanning',
  count_other: '{{count, number}} skanningar',
  worsened: 'Beskedet har försämrats',
  notSaved: 'Inte sparad',
  starScan: 'Markera {{name}} som favorit',
  deleteScan: 'Radera {{name}}',
  deleted_one: '{{count, number}} skanning raderad',
  deleted_other: '{{count, number}} skanningar raderade',
  undo: 'Ångra',
  notices: {
    limit: {
      title: 'Historiken är nästan full',
      message:
        'Över {{limit, number}} skanningar tas de äldsta namnlösa bort. Skanningar med eget namn, anteckningar eller stjärna finns kvar, liksom etiketter som sparats för en streckkod.',
      dismiss: 'Jag förstår',
    },
    backup: {
      title: 'Spara en kopia av dina skanningar',
      message: 'De finns bara på den här enheten, så bara en säkerhetskopia kan ge dem tillbaka.',
      dismiss: 'Inte nu',
    },
    backUp: 'Kopiera eller exportera',
  },
};
