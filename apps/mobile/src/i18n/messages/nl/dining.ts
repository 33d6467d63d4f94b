import type { Translation } from '../../translation';

export const dining: Translation<'dining'> = {
  title: 'Uit eten',
  card: {
    title: 'Dieetkaart',
    intro: 'Laat hem aan het personeel zien, in hun taal. Je hebt geen bereik nodig.',
    language: 'Taal van de kaart',
    show: 'Dieetkaart tonen',
    search: 'Zoek een taal',
    noMatch: 'Geen taal gevonden. Probeer de eerste letters van de naam.',
    scripts: { Hans: 'vereenvoudigd', Hant: 'traditioneel', Cyrl: 'cyrillisch', Latn: 'Latijns' },
    localFoods: 'Elke taal noemt eigen lokale gerechten, dus de voorbeelden kunnen verschillen.',
    modelWritten: 'Vertaald door een AI-model, niet nagekeken door een moedertaalspreker.',
  },
  menu: {
    title: 'Menucheck',
    intro: 'Fotografeer of plak een menu en zie wat je beter laat staan en wat je kunt vragen.',
    open: 'Menu controleren',
    text: 'Tekst van het menu',
    placeholder: 'Typ of plak de gerechten, één per regel',
    photograph: 'Menu fotograferen',
    hint: 'Breng één pagina van het menu in beeld',
    reading: 'Menu lezen…',
    noText: 'Geen tekst gevonden, maak een nieuwe foto of typ de gerechten',
    clear: 'Menu wissen',
    clearMessage: 'De tekst en de resultaten worden verwijderd.',
    neverClear:
      'Een menu noemt niet alle ingrediënten, dus gluten is bij geen enkel gerecht uitgesloten. Vraag het altijd.',
    outcomes: { namesGluten: 'Noemt gluten', usuallyGluten: 'Bevat meestal gluten', ask: 'Vraag het personeel' },
    dishes: 'Gerechten',
    claim: 'Volgens het menu glutenvrij. Vraag hoe het apart wordt gehouden.',
    more_one: 'Nog {{count, number}} gerecht tonen',
    more_other: 'Nog {{count, number}} gerechten tonen',
  },
  questions: {
    title: 'Dit kun je vragen',
    sauce: 'Zit er bloem, sojasaus of een bouillonblokje in de saus of marinade?',
    coating: 'Is er iets gepaneerd, in beslag gebakken of door de bloem gehaald?',
    shared: 'Worden de frituurolie, de grill of het kookwater ook gebruikt voor eten met gluten?',
  },
};
