import type { Translation } from '../../translation';

export const history: Translation<'history'> = {
  title: 'Cronologia',
  edit: 'Modifica',
  search: 'Cerca nella cronologia',
  clearSearch: 'Cancella la ricerca',
  filter: { label: 'Filtra per esito', starred: 'Preferiti' },
  checking: 'Controllo delle scansioni…',
  empty: {
    title: 'Ancora nessuna scansione',
    message: 'Quello che scansioni resta qui, a portata di tocco.',
    action: 'Scansiona',
  },
  noMatch: {
    title: 'Nessuna scansione corrisponde',
    message: 'Prova altre parole, o mostra tutto.',
    action: 'Mostra tutte',
  },
  count_one: '{{count, number}} scansione',
  count_many: '{{count, number}} di scansioni',
  count_other: '{{count, number}} scansioni',
  worsened: 'Esito peggiorato',
  notSaved: 'Non salvata',
  starScan: 'Aggiungi {{name}} ai preferiti',
  deleteScan: 'Elimina {{name}}',
  deleted_one: '{{count, number}} scansione eliminata',
  deleted_many: '{{count, number}} di scansioni eliminate',
  deleted_other: '{{count, number}} scansioni eliminate',
  undo: 'Annulla',
  notices: {
    limit: {
      title: 'La cronologia è quasi piena',
      message:
        'Oltre {{limit, number}} scansioni, le più vecchie senza nome vengono rimosse. Restano quelle con un tuo nome, note o stella, e le etichette salvate per un codice.',
      dismiss: 'Ho capito',
    },
    backup: {
      title: 'Tieni una copia delle scansioni',
      message: 'Sono solo su questo dispositivo: solo un backup permette di recuperarle.',
      dismiss: 'Non ora',
    },
    backUp: 'Backup o esportazione',
  },
};
