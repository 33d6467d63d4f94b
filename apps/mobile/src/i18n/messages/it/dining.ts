import type { Translation } from '../../translation';

export const dining: Translation<'dining'> = {
  title: 'Fuori casa',
  card: {
    title: 'Biglietto per il ristorante',
    intro: 'Mostralo al personale, nella sua lingua. Non serve la rete.',
    language: 'Lingua del biglietto',
    search: 'Cerca una lingua',
    noMatch: 'Nessuna lingua corrisponde. Prova con le prime lettere del nome.',
    show: 'Mostra il biglietto',
    scripts: { Hans: 'semplificato', Hant: 'tradizionale', Cyrl: 'cirillico', Latn: 'latino' },
    localFoods: 'Ogni lingua cita i propri cibi locali, quindi gli esempi possono variare.',
    modelWritten: 'Tradotto da un modello di IA, senza controllo di un madrelingua.',
  },
  menu: {
    title: 'Controllo del menu',
    intro: 'Fotografa o incolla un menu per vedere quali piatti evitare e che cosa chiedere.',
    open: 'Controlla un menu',
    text: 'Testo del menu',
    placeholder: 'Scrivi o incolla i piatti, uno per riga',
    photograph: 'Fotografa il menu',
    hint: 'Inquadra una pagina del menu',
    reading: 'Lettura del menu…',
    noText: 'Nessun testo trovato, rifai la foto o scrivi i piatti',
    clear: 'Svuota il menu',
    clearMessage: 'Il testo e i suoi risultati saranno rimossi.',
    neverClear:
      'Un menu non elenca tutti gli ingredienti, quindi il glutine non è mai escluso per nessun piatto. Chiedi sempre.',
    outcomes: {
      namesGluten: 'Cita il glutine',
      usuallyGluten: 'Di solito contiene glutine',
      ask: 'Chiedi al personale',
    },
    dishes: 'Piatti',
    claim: 'Il menu dice senza glutine. Chiedi come viene tenuto separato.',
    more_one: 'Mostra ancora {{count, number}} piatto',
    more_many: 'Mostra altri {{count, number}} di piatti',
    more_other: 'Mostra altri {{count, number}} piatti',
  },
  questions: {
    title: 'Che cosa chiedere',
    sauce: 'Nella salsa o nella marinata ci sono farina, salsa di soia o dado?',
    coating: 'C’è qualcosa di impanato, in pastella o infarinato?',
    shared: 'Olio di frittura, griglia o acqua di cottura sono usati anche per cibi con glutine?',
  },
};
