import type { Translation } from '../../translation';

export const dining: Translation<'dining'> = {
  title: 'W lokalu',
  card: {
    title: 'Karta dla obsługi',
    intro: 'Pokaż ją obsłudze w jej języku. Nie wymaga zasięgu.',
    language: 'Język karty',
    search: 'Szukaj języka',
    noMatch: 'Brak pasującego języka. Wpisz pierwsze litery jego nazwy.',
    show: 'Pokaż kartę',
    scripts: { Hans: 'uproszczony', Hant: 'tradycyjny', Cyrl: 'cyrylica', Latn: 'łacinka' },
    localFoods: 'Każda wersja językowa wymienia lokalne potrawy, więc przykłady mogą się różnić.',
    modelWritten: 'Przetłumaczone przez model AI, bez sprawdzenia przez rodzimego użytkownika języka.',
  },
  menu: {
    title: 'Sprawdzanie menu',
    intro: 'Sfotografuj lub wklej menu, aby zobaczyć, czego unikać i o co zapytać.',
    open: 'Sprawdź menu',
    text: 'Tekst menu',
    placeholder: 'Wpisz lub wklej dania, każde w osobnym wierszu',
    photograph: 'Sfotografuj menu',
    hint: 'Zmieść jedną stronę menu w ramce',
    reading: 'Odczytywanie menu…',
    noText: 'Nie znaleziono tekstu, powtórz zdjęcie lub wpisz dania',
    clear: 'Wyczyść menu',
    clearMessage: 'Tekst i jego wyniki zostaną usunięte.',
    neverClear:
      'Menu nie podaje wszystkich składników, więc w żadnym daniu nie da się wykluczyć glutenu. Zawsze pytaj.',
    outcomes: { namesGluten: 'Wymienia gluten', usuallyGluten: 'Zwykle zawiera gluten', ask: 'Zapytaj obsługę' },
    dishes: 'Dania',
    claim: 'Według menu bez glutenu. Zapytaj, czy jest przygotowywane osobno.',
    more_one: 'Pokaż jeszcze {{count, number}} danie',
    more_few: 'Pokaż jeszcze {{count, number}} dania',
    more_many: 'Pokaż jeszcze {{count, number}} dań',
    more_other: 'Pokaż jeszcze {{count, number}} dania',
  },
  questions: {
    title: 'O co zapytać',
    sauce: 'Czy w sosie lub marynacie jest mąka, sos sojowy albo kostka rosołowa?',
    coating: 'Czy coś jest panierowane, w cieście lub obtoczone w mące?',
    shared: 'Czy ten sam olej, grill lub woda służą też do potraw z glutenem?',
  },
};
