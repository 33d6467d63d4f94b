import type { Translation } from '../../translation';

export const history: Translation<'history'> = {
  title: 'Historia',
  edit: 'Edytuj',
  search: 'Szukaj w historii',
  clearSearch: 'Wyczyść wyszukiwanie',
  filter: { label: 'Filtruj według wyniku', starred: 'Ulubione' },
  checking: 'Sprawdzanie skanów…',
  empty: { title: 'Nie ma jeszcze skanów', message: 'Wszystko, co zeskanujesz, znajdziesz tutaj.', action: 'Skanuj' },
  noMatch: {
    title: 'Brak pasujących skanów',
    message: 'Wpisz inne słowa lub pokaż wszystko.',
    action: 'Pokaż wszystkie skany',
  },
  count_one: '{{count, number}} skan',
  count_few: '{{count, number}} skany',
  count_many: '{{count, number}} skanów',
  count_other: '{{count, number}} skanu',
  worsened: 'Wynik się pogorszył',
  notSaved: 'Nie zapisano',
  starScan: 'Ulubione: {{name}}',
  deleteScan: 'Usuń: {{name}}',
  deleted_one: 'Usunięto {{count, number}} skan',
  deleted_few: 'Usunięto {{count, number}} skany',
  deleted_many: 'Usunięto {{count, number}} skanów',
  deleted_other: 'Usunięto {{count, number}} skanu',
  undo: 'Cofnij',
  notices: {
    limit: {
      title: 'Historia jest prawie pełna',
      message:
        'Powyżej {{limit, number}} skanów najstarsze bez nazwy są usuwane. Zostają skany z Twoją nazwą, notatką lub gwiazdką oraz etykiety zapisane dla kodu kreskowego.',
      dismiss: 'Rozumiem',
    },
    backup: {
      title: 'Zachowaj kopię skanów',
      message: 'Są tylko na tym urządzeniu, więc odzyskasz je wyłącznie z kopii.',
      dismiss: 'Nie teraz',
    },
    backUp: 'Kopia lub eksport',
  },
};
