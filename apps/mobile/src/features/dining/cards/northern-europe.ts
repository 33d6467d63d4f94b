import type { Card } from './card';

export const northernEurope: Card[] = [
  {
    tag: 'sv',
    name: 'Svenska',
    opening: 'Av medicinska skäl kan jag inte äta gluten (kost som vid celiaki).',
    grains:
      'Gluten finns i vete, korn, råg och dinkel, och i allt som görs av dem: mjöl, bröd, pasta, mannagryn och couscous.',
    oats: {
      strict: 'Jag kan inte heller äta havre.',
      standard: 'Jag kan bara äta havre som är märkt glutenfri.',
    },
    hiddenSources:
      'Gluten finns också i sojasås, buljongtärningar, redda såser, köttbullar, ströbröd, frityrsmet, malt och öl.',
    crossContact:
      'Även en smula gör mig sjuk. Använd rena redskap, pannor och ytor samt ny olja och nytt kokvatten. Inget från en gemensam fritös.',
    question: 'Vilka rätter kan ni laga åt mig? Fråga gärna kocken, och säg till om ni är osäkra. Tack!',
  },
  {
    tag: 'da',
    name: 'Dansk',
    opening: 'Af helbredsmæssige årsager kan jeg ikke spise gluten (kost som ved cøliaki).',
    grains:
      'Der er gluten i hvede, byg, rug og spelt og i alt, der er lavet af dem: mel, brød, pasta, semulje og couscous.',
    oats: {
      strict: 'Jeg kan heller ikke spise havre.',
      standard: 'Jeg kan kun spise havre, der er mærket glutenfri.',
    },
    hiddenSources:
      'Der er også gluten i sojasauce, bouillonterninger, opbagte og jævnede saucer, frikadeller, rasp, frituredej, malt og øl.',
    crossContact:
      'Selv en krumme gør mig syg. Brug venligst rene redskaber, pander og overflader samt frisk olie og frisk kogevand. Intet fra en fælles friture.',
    question: 'Hvilke retter kan I lave til mig? Spørg venligst kokken, og sig til, hvis I er i tvivl. Tak!',
  },
  {
    tag: 'nb',
    name: 'Norsk',
    opening: 'Av medisinske grunner kan jeg ikke spise gluten (kost som ved cøliaki).',
    grains:
      'Det er gluten i hvete, bygg, rug og spelt, og i alt som er laget av dem: mel, brød, pasta, semulegryn og couscous.',
    oats: {
      strict: 'Jeg kan heller ikke spise havre.',
      standard: 'Jeg kan bare spise havre som er merket glutenfri.',
    },
    hiddenSources:
      'Det er også gluten i soyasaus, buljongterninger, jevnede sauser, kjøttkaker, griljermel, frityrrøre, malt og øl.',
    crossContact:
      'Selv en smule gjør meg syk. Vennligst bruk rene redskaper, panner og flater, og ny olje og nytt kokevann. Ingenting fra felles frityr.',
    question: 'Hvilke retter kan dere lage til meg? Spør gjerne kokken, og si fra hvis dere er usikre. Takk!',
  },
  {
    tag: 'fi',
    name: 'Suomi',
    opening: 'Terveyssyistä en voi syödä gluteenia (keliaakikon ruokavalio).',
    grains:
      'Gluteenia on vehnässä, ohrassa, rukiissa ja speltissä sekä kaikessa niistä tehdyssä: jauhoissa, leivässä, pastassa, mannasuurimoissa ja kuskusissa.',
    oats: {
      strict: 'En voi syödä myöskään kauraa.',
      standard: 'Voin syödä kauraa vain, jos se on merkitty gluteenittomaksi.',
    },
    hiddenSources:
      'Gluteenia on myös soijakastikkeessa, liemikuutioissa, suurustetuissa kastikkeissa, lihapullissa, korppujauhoissa, frityyritaikinassa, maltaissa ja oluessa.',
    crossContact:
      'Jo murunen tekee minut sairaaksi. Käyttäkää puhtaita välineitä, pannuja ja työtasoja sekä uutta öljyä ja keitinvettä. Ei mitään yhteisestä rasvakeittimestä.',
    question: 'Mitä ruokia voitte valmistaa minulle? Kysyttehän kokilta ja kerrotte, jos olette epävarmoja. Kiitos!',
  },
  {
    tag: 'et',
    name: 'Eesti',
    opening: 'Tervislikel põhjustel ei tohi ma gluteeni süüa (tsöliaakia dieet).',
    grains:
      'Gluteeni on nisus, odras, rukkis ja speltas ning kõiges, mis neist tehakse: jahus, leivas, saias, pastas, mannas ja kuskussis.',
    oats: {
      strict: 'Ma ei tohi süüa ka kaera.',
      standard: 'Kaera tohin süüa ainult siis, kui see on märgistatud gluteenivabana.',
    },
    hiddenSources:
      'Gluteeni on ka sojakastmes, puljongikuubikutes, paksendatud kastmetes, kamas, kaljas, kotlettides, riivsaias, tainas, linnastes ja õlles.',
    crossContact:
      'Isegi raasuke teeb mind haigeks. Palun kasutage puhtaid töövahendeid, panne ja tööpindu ning värsket õli ja keeduvett. Mitte midagi ühisest fritüürist.',
    question: 'Milliseid roogi saate mulle valmistada? Palun küsige kokalt ja öelge, kui te pole kindel. Aitäh!',
  },
  {
    tag: 'lv',
    name: 'Latviešu',
    opening: 'Veselības dēļ es nedrīkstu ēst glutēnu jeb lipekli (celiakijas diēta).',
    grains:
      'Glutēns ir kviešos, miežos, rudzos un speltā, kā arī visā, kas no tiem gatavots: miltos, maizē, makaronos, mannā un kuskusā.',
    oats: {
      strict: 'Es nedrīkstu ēst arī auzas.',
      standard: 'Auzas drīkstu ēst tikai tad, ja tās ir marķētas kā bezglutēna.',
    },
    hiddenSources:
      'Glutēns ir arī sojas mērcē, buljona kubiņos, iebiezinātās mērcēs, kotletēs, kvasā, rīvmaizē, mīklā, iesalā un alū.',
    crossContact:
      'Man kaitē pat drupača. Lūdzu, izmantojiet tīrus piederumus, pannas un virsmas, kā arī svaigu eļļu un vārāmo ūdeni. Neko no kopīgas fritēšanas eļļas.',
    question: 'Kādus ēdienus varat man pagatavot? Lūdzu, pajautājiet pavāram un pasakiet man, ja šaubāties. Paldies!',
  },
  {
    tag: 'lt',
    name: 'Lietuvių',
    opening: 'Dėl ligos negaliu valgyti glitimo (gliuteno), kaip sergant celiakija.',
    grains:
      'Glitimo turi kviečiai, miežiai, rugiai, spelta ir visi jų gaminiai: miltai, duona, makaronai, manų ir perlinės kruopos, kuskusas.',
    oats: {
      strict: 'Taip pat negaliu valgyti avižų.',
      standard: 'Avižas galiu valgyti tik tada, kai jos pažymėtos „be glitimo“.',
    },
    hiddenSources:
      'Glitimo taip pat yra sojų padaže, sultinio kubeliuose, tirštintuose padažuose, kotletuose, giroje, džiūvėsėliuose, tešloje, salykle ir aluje.',
    crossContact:
      'Man kenkia net trupinys. Prašau naudoti švarius įrankius, keptuves ir paviršius, šviežią aliejų ir švarų virimo vandenį. Nieko iš bendros gruzdintuvės.',
    question: 'Kokius patiekalus galite man paruošti? Prašau paklausti virėjo ir pasakyti man, jei abejojate. Ačiū!',
  },
];
