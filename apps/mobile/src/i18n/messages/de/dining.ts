import type { Translation } from '../../translation';

export const dining: Translation<'dining'> = {
  title: 'Auswärts',
  card: {
    title: 'Restaurantkarte',
    intro: 'Zeig sie dem Personal in dessen Sprache. Sie braucht kein Netz.',
    language: 'Sprache der Karte',
    search: 'Sprache suchen',
    noMatch: 'Keine passende Sprache. Versuche die ersten Buchstaben ihres Namens.',
    show: 'Restaurantkarte zeigen',
    scripts: { Hans: 'vereinfacht', Hant: 'traditionell', Cyrl: 'kyrillisch', Latn: 'lateinisch' },
    localFoods: 'Jede Sprache nennt landestypische Speisen, daher können die Beispiele abweichen.',
    modelWritten: 'Von einem KI-Modell übersetzt und nicht muttersprachlich geprüft.',
  },
  menu: {
    title: 'Speisekarten-Check',
    intro: 'Fotografiere eine Speisekarte oder füge sie ein, und sieh, was du meiden und was du fragen solltest.',
    open: 'Speisekarte prüfen',
    text: 'Text der Speisekarte',
    placeholder: 'Gerichte eintippen oder einfügen, eines pro Zeile',
    photograph: 'Speisekarte fotografieren',
    hint: 'Bring eine Seite der Speisekarte in den Rahmen',
    reading: 'Speisekarte wird gelesen…',
    noText: 'Kein Text gefunden, fotografiere erneut oder tippe die Gerichte ein',
    clear: 'Speisekarte leeren',
    clearMessage: 'Der Text und seine Ergebnisse werden entfernt.',
    neverClear:
      'Eine Speisekarte nennt nicht alle Zutaten, daher gibt es für kein Gericht Entwarnung. Frag immer nach.',
    outcomes: { namesGluten: 'Nennt Gluten', usuallyGluten: 'Enthält meist Gluten', ask: 'Beim Personal nachfragen' },
    dishes: 'Gerichte',
    claim: 'Laut Karte glutenfrei. Frag, wie es getrennt zubereitet wird.',
    more_one: '{{count, number}} weiteres Gericht zeigen',
    more_other: '{{count, number}} weitere Gerichte zeigen',
  },
  questions: {
    title: 'Das kannst du fragen',
    sauce: 'Ist Mehl, Sojasoße oder Brühwürfel in der Soße oder Marinade?',
    coating: 'Ist etwas paniert, in Teig ausgebacken oder mehliert?',
    shared: 'Werden Frittieröl, Grill oder Kochwasser auch für Glutenhaltiges benutzt?',
  },
};
