import type { Card } from './card';

export const northernEurope: Card[] = [
  {
    tag: 'sv',
    name: 'Svenska',
    opening: 'Av medicinska skäl kan jag inte äta gluten.',
    grains:
      'Gluten finns i vete, korn, råg och dinkel, och i allt som görs av dem: mjöl, bröd, pasta, mannagryn och couscous.',
    oats: {
      strict: 'Jag kan inte heller äta havre.',
      standard: 'Jag kan bara äta havre som är märkt glutenfri.',
    },
    hiddenSources: 'Gluten finns också i sojasås, buljongtärningar, redda såser, ströbröd, frityrsmet, malt och öl.',
    crossContact: 'Även en smula gör mig sjuk. Använd rena redskap, pannor och ytor samt ny olja och nytt kokvatten.',
    question: 'Vilka rätter kan ni laga åt mig? Säg till om ni är osäkra. Tack!',
  },
  {
    tag: 'da',
    name: 'Dansk',
    opening: 'Af helbredsmæssige årsager kan jeg ikke spise gluten.',
    grains:
      'Der er gluten i hvede, byg, rug og spelt og i alt, der er lavet af dem: mel, brød, pasta, semulje og couscous.',
    oats: {
      strict: 'Jeg kan heller ikke spise havre.',
      standard: 'Jeg kan kun spise havre, der er mærket glutenfri.',
    },
    hiddenSources: 'Der er også gluten i sojasauce, bouillonterninger, jævnede saucer, rasp, frituredej, malt og øl.',
    crossContact:
      'Selv en krumme gør mig syg. Brug venligst rene redskaber, pander og overflader samt frisk olie og frisk kogevand.',
    question: 'Hvilke retter kan I lave til mig? Sig til, hvis I er i tvivl. Tak!',
  },
  {
    tag: 'nb',
    name: 'Norsk',
    opening: 'Av medisinske grunner kan jeg ikke spise gluten.',
    grains:
      'Det er gluten i hvete, bygg, rug og spelt, og i alt som er laget av dem: mel, brød, pasta, semulegryn og couscous.',
    oats: {
      strict: 'Jeg kan heller ikke spise havre.',
      standard: 'Jeg kan bare spise havre som er merket glutenfri.',
    },
    hiddenSources:
      'Det er også gluten i soyasaus, buljongterninger, jevnede sauser, griljermel, frityrrøre, malt og øl.',
    crossContact:
      'Selv en smule gjør meg syk. Vennligst bruk rene redskaper, panner og flater, og ny olje og nytt kokevann.',
    question: 'Hvilke retter kan dere lage til meg? Si fra hvis dere er usikre. Takk!',
  },
  {
    tag: 'fi',
    name: 'Suomi',
    opening: 'Terveyssyistä en voi syödä gluteenia.',
    grains:
      'Gluteenia on vehnässä, ohrassa, rukiissa ja speltissä sekä kaikessa niistä tehdyssä: jauhoissa, leivässä, pastassa, mannasuurimoissa ja kuskusissa.',
    oats: {
      strict: 'En voi syödä myöskään kauraa.',
      standard: 'Voin syödä kauraa vain, jos se on merkitty gluteenittomaksi.',
    },
    hiddenSources:
      'Gluteenia on myös soijakastikkeessa, liemikuutioissa, suurustetuissa kastikkeissa, korppujauhoissa, frityyritaikinassa, maltaissa ja oluessa.',
    crossContact:
      'Jo murunen tekee minut sairaaksi. Käyttäkää puhtaita välineitä, pannuja ja työtasoja sekä uutta öljyä ja keitinvettä.',
    question: 'Mitä ruokia voitte valmistaa minulle? Kertokaa, jos olette epävarmoja. Kiitos!',
  },
  {
    tag: 'et',
    name: 'Eesti',
    opening: 'Tervislikel põhjustel ei tohi ma gluteeni süüa.',
    grains:
      'Gluteeni on nisus, odras, rukkis ja speltas ning kõiges, mis neist tehakse: jahus, leivas, saias, pastas, mannas ja kuskussis.',
    oats: {
      strict: 'Ma ei tohi süüa ka kaera.',
      standard: 'Kaera tohin süüa ainult siis, kui see on märgistatud gluteenivabana.',
    },
    hiddenSources:
      'Gluteeni on ka sojakastmes, puljongikuubikutes, paksendatud kastmetes, riivsaias, tainas, linnastes ja õlles.',
    crossContact:
      'Isegi raasuke teeb mind haigeks. Palun kasutage puhtaid töövahendeid, panne ja tööpindu ning värsket õli ja keeduvett.',
    question: 'Milliseid roogi saate mulle valmistada? Kui te pole kindel, palun öelge. Aitäh!',
  },
  {
    tag: 'lv',
    name: 'Latviešu',
    opening: 'Veselības dēļ es nedrīkstu ēst glutēnu (lipekli).',
    grains:
      'Glutēns ir kviešos, miežos, rudzos un speltā, kā arī visā, kas no tiem gatavots: miltos, maizē, makaronos, mannā un kuskusā.',
    oats: {
      strict: 'Es nedrīkstu ēst arī auzas.',
      standard: 'Auzas drīkstu ēst tikai tad, ja tās ir marķētas kā bezglutēna.',
    },
    hiddenSources: 'Glutēns ir arī sojas mērcē, buljona kubiņos, iebiezinātās mērcēs, rīvmaizē, mīklā, iesalā un alū.',
    crossContact:
      'Man kaitē pat drupača. Lūdzu, izmantojiet tīrus piederumus, pannas un virsmas, kā arī svaigu eļļu un vārāmo ūdeni.',
    question: 'Kādus ēdienus varat man pagatavot? Ja šaubāties, lūdzu, pasakiet. Paldies!',
  },
  {
    tag: 'lt',
    name: 'Lietuvių',
    opening: 'Dėl sveikatos negaliu valgyti glitimo (gliuteno).',
    grains:
      'Glitimo yra kviečiuose, miežiuose, rugiuose ir speltoje bei visuose jų gaminiuose: miltuose, duonoje, makaronuose, manų kruopose ir kuskuse.',
    oats: {
      strict: 'Taip pat negaliu valgyti avižų.',
      standard: 'Avižas galiu valgyti tik tada, kai jos pažymėtos „be glitimo“.',
    },
    hiddenSources:
      'Glitimo taip pat yra sojų padaže, sultinio kubeliuose, tirštintuose padažuose, džiūvėsėliuose, tešloje, salykle ir aluje.',
    crossContact:
      'Man kenkia net trupinys. Prašau naudoti švarius įrankius, keptuves ir paviršius, šviežią aliejų ir švarų virimo vandenį.',
    question: 'Kokius patiekalus galite man paruošti? Jei abejojate, prašau pasakyti. Ačiū!',
  },
];
