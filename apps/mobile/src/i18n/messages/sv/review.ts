import type { Translation } from '../../translation';

export const review: Translation<'review'> = {
  title: 'Granska texten',
  analyse: 'Analysera',
  labelFor: 'För {{name}}',
  ingredients: 'Ingredienser',
  placeholder: 'Skriv eller klistra in hela ingredienslistan, med raden ”kan innehålla”',
  checkText: 'Jämför texten med förpackningen och rätta eventuella fel.',
  noText: 'Ingen text hittades, ta om fotot eller skriv ingredienserna',
  reading: {
    label: 'Läser fotot',
    loadingReader: 'Läser in textläsaren…',
    findingText: 'Letar efter texten…',
    readingText: 'Läser etiketten…',
  },
  photoProblems: {
    notAnImage: { title: 'Filen är inte ett foto', message: 'Välj en JPEG-, PNG- eller WebP-bild.' },
    truncated: { title: 'Fotot är ofullständigt eller skadat', message: 'Ta det eller kopiera det igen.' },
    tooManyPixels: { title: 'Fotot är för stort', message: 'Använd ett på högst {{megapixels, number}} megapixel.' },
    tooManyBytes: { title: 'Filen är för stor', message: 'Använd en på högst {{megabytes, number}} MB.' },
    readerUnavailable: {
      title: 'Textläsaren har inte hämtats än',
      message: 'Anslut till internet en gång, eller skriv texten.',
    },
    readerFailed: { title: 'Fotot gick inte att läsa', message: 'Ta om det, eller skriv texten.' },
    tooManyPhotos: { title: 'Skanningen rymmer inte fler foton', message: 'Ta bort ett för att lägga till ett nytt.' },
  },
  photos: {
    name: 'Etikettfoto {{number, number}}',
    add: 'Ett foto till',
    addFirst: 'Lägg till ett foto',
    retake: 'Ta om',
    remove: 'Ta bort',
    removeNamed: 'Ta bort foto {{number, number}}',
    crop: 'Beskär',
    cropNamed: 'Beskär foto {{number, number}}',
  },
  crop: {
    title: 'Beskär till listan',
    hint: 'Behåll hela listan och raden ”kan innehålla” inom ramen.',
    reset: 'Hela fotot',
    edges: { top: 'Överkant', bottom: 'Underkant', left: 'Vänsterkant', right: 'Högerkant' },
  },
  language: {
    title: 'Etikettens språk',
    chip: 'Språk: {{name}}',
    automatic: 'Känn igen automatiskt',
    undetected: 'Automatiskt',
    note: 'Alla språk kontrolleras alltid. Ditt val avgör ord som finns i två språk.',
  },
  confirm: { title: 'Det här är hela listan', detail: 'Jag har jämfört texten med förpackningen och inget saknas.' },
  discard: {
    title: 'Slänga din text?',
    message: 'Det du skrev har inte sparats.',
    confirm: 'Släng',
    keep: 'Fortsätt redigera',
  },
  replaceEdits: {
    title: 'Ersätta dina ändringar?',
    message: 'Texten hämtas från fotona igen, utan det du skrev.',
    confirm: 'Ersätt',
  },
};
