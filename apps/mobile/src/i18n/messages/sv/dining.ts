import type { Translation } from '../../translation';

export const dining: Translation<'dining'> = {
  title: 'Äta ute',
  card: {
    title: 'Restaurangkort',
    intro: 'Visa det för personalen, på deras språk. Det kräver ingen täckning.',
    language: 'Kortets språk',
    show: 'Visa restaurangkortet',
    modelWritten: 'Översatt av en AI-modell och inte granskat av en modersmålstalare.',
  },
  menu: {
    title: 'Menykoll',
    intro: 'Fotografera eller klistra in en meny och se vad du bör undvika och fråga om.',
    open: 'Kolla en meny',
    text: 'Menyns text',
    placeholder: 'Skriv eller klistra in rätterna, en per rad',
    photograph: 'Fotografera menyn',
    hint: 'Få in en sida av menyn i ramen',
    reading: 'Läser menyn…',
    noText: 'Ingen text hittades, ta om fotot eller skriv rätterna',
    clear: 'Rensa menyn',
    clearMessage: 'Texten och dess resultat tas bort.',
    neverClear: 'En meny anger inte alla ingredienser, så gluten utesluts aldrig för någon rätt. Fråga alltid.',
    outcomes: { namesGluten: 'Nämner gluten', usuallyGluten: 'Innehåller oftast gluten', ask: 'Fråga personalen' },
    usualDish: 'Lagas oftast med gluten',
    claim: 'Enligt menyn glutenfri. Fråga hur den hålls åtskild.',
    more_one: 'Visa {{count, number}} rätt till',
    more_other: 'Visa {{count, number}} rätter till',
  },
  questions: {
    title: 'Frågor att ställa',
    sauce: 'Finns det mjöl, sojasås eller buljongtärning i såsen eller marinaden?',
    coating: 'Är något panerat, friterat i smet eller vänt i mjöl?',
    shared: 'Används frityroljan, grillen eller kokvattnet även till mat med gluten?',
  },
};
