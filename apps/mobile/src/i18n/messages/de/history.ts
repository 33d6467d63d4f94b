import type { Translation } from '../../translation';

export const history: Translation<'history'> = {
  title: 'Verlauf',
  edit: 'Ändern',
  search: 'Scans suchen',
  clearSearch: 'Suche löschen',
  filter: { label: 'Nach Ergebnis filtern', starred: 'Favoriten' },
  checking: 'Deine Scans werden geprüft…',
  empty: { title: 'Noch keine Scans', message: 'Was du scannst, findest du hier wieder.', action: 'Scannen' },
  noMatch: {
    title: 'Keine passenden Scans',
    message: 'Versuche andere Wörter oder zeige alles an.',
    action: 'Alle Scans zeigen',
  },
  count_one: '{{count, number}} Scan',
  count_other: '{{count, number}} Scans',
  worsened: 'Ergebnis verschlechtert',
  notSaved: 'Nicht gespeichert',
  starScan: '{{name}} als Favorit markieren',
  deleteScan: '{{name}} löschen',
  deleted_one: '{{count, number}} Scan gelöscht',
  deleted_other: '{{count, number}} Scans gelöscht',
  undo: 'Rückgängig',
  notices: {
    limit: {
      title: 'Der Verlauf ist fast voll',
      message:
        'Ab {{limit, number}} Scans werden die ältesten ohne Namen entfernt. Scans mit eigenem Namen, Notizen oder Stern bleiben, ebenso Etiketten, die zu einem Barcode gespeichert sind.',
      dismiss: 'Verstanden',
    },
    backup: {
      title: 'Sichere deine Scans',
      message: 'Sie sind nur auf diesem Gerät. Nur ein Backup bringt sie zurück.',
      dismiss: 'Jetzt nicht',
    },
    backUp: 'Sichern oder exportieren',
  },
};
