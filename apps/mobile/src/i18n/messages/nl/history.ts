import type { Translation } from '../../translation';

export const history: Translation<'history'> = {
  title: 'Geschiedenis',
  edit: 'Wijzig',
  search: 'Zoeken',
  clearSearch: 'Zoekopdracht wissen',
  filter: { label: 'Filteren op uitslag', starred: 'Favorieten' },
  checking: 'Je scans controleren…',
  empty: { title: 'Nog geen scans', message: 'Wat je scant, vind je hier terug.', action: 'Scannen' },
  noMatch: {
    title: 'Geen scans gevonden',
    message: 'Probeer andere woorden, of toon alles.',
    action: 'Alle scans tonen',
  },
  count_one: '{{count, number}} scan',
  count_other: '{{count, number}} scans',
  worsened: 'Uitslag verslechterd',
  notSaved: 'Niet opgeslagen',
  starScan: '{{name}} als favoriet markeren',
  deleteScan: '{{name}} verwijderen',
  deleted_one: '{{count, number}} scan verwijderd',
  deleted_other: '{{count, number}} scans verwijderd',
  undo: 'Herstel',
  notices: {
    limit: {
      title: 'De geschiedenis is bijna vol',
      message:
        'Boven {{limit, number}} scans worden de oudste zonder naam verwijderd. Scans met een eigen naam, notities of een ster blijven, net als etiketten die bij een barcode zijn opgeslagen.',
      dismiss: 'Begrepen',
    },
    backup: {
      title: 'Bewaar een kopie van je scans',
      message: 'Ze staan alleen op dit apparaat. Alleen met een back-up krijg je ze terug.',
      dismiss: 'Niet nu',
    },
    backUp: 'Back-up of export',
  },
};
