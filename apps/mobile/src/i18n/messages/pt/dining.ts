import type { Translation } from '../../translation';

export const dining: Translation<'dining'> = {
  title: 'Comer fora',
  card: {
    title: 'Cartão para o restaurante',
    intro: 'Mostre-o aos funcionários, na língua deles. Não precisa de rede.',
    language: 'Língua do cartão',
    show: 'Mostrar o cartão',
    search: 'Procurar uma língua',
    noMatch: 'Nenhuma língua corresponde. Tente as primeiras letras do nome.',
    scripts: { Hans: 'simplificado', Hant: 'tradicional', Cyrl: 'cirílico', Latn: 'latino' },
    localFoods: 'Cada idioma refere os seus alimentos locais, por isso os exemplos podem variar.',
    modelWritten: 'Traduzido por um modelo de IA, sem revisão de um falante nativo.',
  },
  menu: {
    title: 'Verificação do menu',
    intro: 'Fotografe ou cole um menu para ver que pratos evitar e o que perguntar.',
    open: 'Verificar um menu',
    text: 'Texto do menu',
    placeholder: 'Escreva ou cole os pratos, um por linha',
    photograph: 'Fotografar o menu',
    hint: 'Enquadre uma página do menu',
    reading: 'A ler o menu…',
    noText: 'Nenhum texto encontrado, repita a foto ou escreva os pratos',
    clear: 'Limpar o menu',
    clearMessage: 'O texto e os resultados serão removidos.',
    neverClear:
      'Um menu não indica todos os ingredientes, por isso o glúten nunca é excluído de um prato. Pergunte sempre.',
    outcomes: { namesGluten: 'Menciona glúten', usuallyGluten: 'Costuma ter glúten', ask: 'Pergunte aos funcionários' },
    dishes: 'Pratos',
    claim: 'O menu diz sem glúten. Pergunte como é preparado à parte.',
    more_one: 'Mostrar mais {{count, number}} prato',
    more_many: 'Mostrar mais {{count, number}} de pratos',
    more_other: 'Mostrar mais {{count, number}} pratos',
  },
  questions: {
    title: 'O que perguntar',
    sauce: 'O molho ou a marinada levam farinha, molho de soja ou cubo de caldo?',
    coating: 'Há algo panado, em polme ou passado por farinha?',
    shared: 'O óleo, a grelha ou a água de cozedura são usados também para alimentos com glúten?',
  },
};
