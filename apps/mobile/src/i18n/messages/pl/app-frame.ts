import type { Translation } from '../../translation';

export const appFrame: Translation<'appFrame'> = {
  tabs: {
    label: 'Menu główne',
    scan: 'Skanuj',
    history: 'Historia',
    dining: 'W lokalu',
    settings: 'Ustawienia',
  },
  otherTab: {
    title: 'Otwarta w innej karcie',
    message: 'Aplikacja działa w jednej karcie naraz, aby chronić historię. Zamknij tamtą kartę, a ta ruszy sama.',
  },
  storage: {
    title: 'Nie udało się otworzyć historii',
    cannotOpen: 'Nic nie zostało usunięte. Zwolnij miejsce lub wyjdź z trybu prywatnego i spróbuj ponownie.',
    newerRelease:
      'Zapisała ją nowsza wersja aplikacji i nie została zmieniona. Zaktualizuj aplikację, aby ją otworzyć.',
    continue: 'Skanuj bez zapisywania',
  },
  crash: {
    title: 'Coś poszło nie tak',
    message: 'Zapisane skany są nienaruszone. Sprawdź połączenie i spróbuj ponownie.',
  },
  notFound: { title: 'Nie ma takiej strony', message: 'Link może być stary lub błędny.', action: 'Przejdź do skanera' },
};
