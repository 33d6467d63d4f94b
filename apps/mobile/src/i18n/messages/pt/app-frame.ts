import type { Translation } from '../../translation';

export const appFrame: Translation<'appFrame'> = {
  tabs: {
    label: 'Menu principal',
    scan: 'Ler',
    history: 'Histórico',
    dining: 'Comer fora',
    settings: 'Definições',
  },
  otherTab: {
    title: 'Aberta noutro separador',
    message: 'A app funciona num separador de cada vez, para proteger o histórico. Feche o outro e este continua.',
  },
  storage: {
    title: 'Não foi possível abrir o histórico',
    cannotOpen: 'Nada foi apagado. Liberte espaço ou saia da navegação privada e tente de novo.',
    newerRelease: 'Foi guardado por uma versão mais recente e não foi alterado. Atualize a app para o abrir.',
    continue: 'Ler sem guardar',
  },
  crash: {
    title: 'Algo correu mal',
    message: 'As leituras guardadas estão intactas. Verifique a ligação e tente de novo.',
  },
  notFound: {
    title: 'Esta página não existe',
    message: 'O endereço pode ser antigo ou estar mal escrito.',
    action: 'Ir para o leitor',
  },
};
