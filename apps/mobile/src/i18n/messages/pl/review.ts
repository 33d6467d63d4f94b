import type { Translation } from '../../translation';

export const review: Translation<'review'> = {
  title: 'Sprawdź tekst',
  analyse: 'Analizuj',
  labelFor: 'Produkt: {{name}}',
  ingredients: 'Składniki',
  placeholder: 'Wpisz lub wklej całą listę składników, razem z „może zawierać”',
  checkText: 'Porównaj tekst z opakowaniem i popraw błędy.',
  noText: 'Nie znaleziono tekstu, powtórz zdjęcie lub wpisz składniki',
  reading: {
    label: 'Odczytywanie zdjęcia',
    loadingReader: 'Wczytywanie czytnika tekstu…',
    findingText: 'Szukanie tekstu…',
    readingText: 'Odczytywanie etykiety…',
  },
  photoProblems: {
    notAnImage: { title: 'Ten plik nie jest zdjęciem', message: 'Wybierz obraz JPEG, PNG lub WebP.' },
    truncated: { title: 'To zdjęcie jest niepełne lub uszkodzone', message: 'Zrób je lub skopiuj ponownie.' },
    tooManyPixels: { title: 'To zdjęcie jest za duże', message: 'Użyj zdjęcia do {{megapixels, number}} megapikseli.' },
    tooManyBytes: { title: 'Ten plik jest za duży', message: 'Użyj pliku do {{megabytes, number}} MB.' },
    readerUnavailable: {
      title: 'Czytnik tekstu nie został jeszcze pobrany',
      message: 'Połącz się raz z internetem albo wpisz tekst.',
    },
    readerFailed: { title: 'Nie udało się odczytać tego zdjęcia', message: 'Powtórz je albo wpisz tekst.' },
    tooManyPhotos: { title: 'Ten skan nie pomieści więcej zdjęć', message: 'Usuń jedno, aby dodać kolejne.' },
  },
  photos: {
    name: 'Zdjęcie etykiety {{number, number}}',
    add: 'Dodaj kolejne zdjęcie',
    addFirst: 'Dodaj zdjęcie',
    retake: 'Powtórz',
    remove: 'Usuń',
    removeNamed: 'Usuń zdjęcie {{number, number}}',
    crop: 'Przytnij',
    cropNamed: 'Przytnij zdjęcie {{number, number}}',
  },
  crop: {
    title: 'Przytnij do listy',
    hint: 'Zostaw w ramce całą listę oraz informację „może zawierać”.',
    reset: 'Całe zdjęcie',
    edges: { top: 'Górna krawędź', bottom: 'Dolna krawędź', left: 'Lewa krawędź', right: 'Prawa krawędź' },
  },
  language: {
    title: 'Język etykiety',
    chip: 'Język: {{name}}',
    automatic: 'Wykrywaj automatycznie',
    undetected: 'Automatycznie',
    note: 'Zawsze sprawdzane są wszystkie języki. Twój wybór rozstrzyga przy słowach wspólnych dla dwóch języków.',
  },
  confirm: { title: 'To cała lista', detail: 'Tekst jest porównany z opakowaniem i niczego nie brakuje.' },
  discard: {
    title: 'Odrzucić tekst?',
    message: 'Wpisany tekst nie został zapisany.',
    confirm: 'Odrzuć',
    keep: 'Edytuj dalej',
  },
  replaceEdits: {
    title: 'Zastąpić Twoje zmiany?',
    message: 'Tekst zostanie ponownie pobrany ze zdjęć, bez Twoich poprawek.',
    confirm: 'Zastąp',
  },
};
