import type { Translation } from '../../translation';

export const dining: Translation<'dining'> = {
  title: 'Comer fuera',
  card: {
    title: 'Tarjeta para el restaurante',
    intro: 'Enséñala al personal, en su idioma. No necesita cobertura.',
    language: 'Idioma de la tarjeta',
    search: 'Buscar idioma',
    noMatch: 'Ningún idioma coincide. Prueba con las primeras letras de su nombre.',
    show: 'Mostrar la tarjeta',
    scripts: { Hans: 'simplificado', Hant: 'tradicional', Cyrl: 'cirílico', Latn: 'latino' },
    localFoods: 'Cada idioma menciona sus alimentos locales, así que los ejemplos pueden variar.',
    modelWritten: 'Traducida por un modelo de IA, sin revisión de un hablante nativo.',
  },
  menu: {
    title: 'Revisión de la carta',
    intro: 'Fotografía o pega una carta para ver qué platos evitar y qué preguntar.',
    open: 'Revisar una carta',
    text: 'Texto de la carta',
    placeholder: 'Escribe o pega los platos, uno por línea',
    photograph: 'Fotografiar la carta',
    hint: 'Encuadra una página de la carta',
    reading: 'Leyendo la carta…',
    noText: 'No se encontró texto, repite la foto o escribe los platos',
    clear: 'Borrar la carta',
    clearMessage: 'Se quitarán el texto y sus resultados.',
    neverClear:
      'Una carta no indica todos los ingredientes, así que nunca se descarta el gluten en un plato. Pregunta siempre.',
    outcomes: { namesGluten: 'Menciona gluten', usuallyGluten: 'Suele llevar gluten', ask: 'Pregunta al personal' },
    dishes: 'Platos',
    claim: 'La carta dice sin gluten. Pregunta cómo lo preparan aparte.',
    more_one: 'Mostrar {{count, number}} plato más',
    more_many: 'Mostrar {{count, number}} de platos más',
    more_other: 'Mostrar {{count, number}} platos más',
  },
  questions: {
    title: 'Qué preguntar',
    sauce: '¿La salsa o el adobo llevan harina, salsa de soja o pastilla de caldo?',
    coating: '¿Hay algo empanado, rebozado o enharinado?',
    shared: '¿El aceite, la plancha o el agua de cocción se usan también para alimentos con gluten?',
  },
};
