import type { Translation } from '../../translation';

export const appFrame: Translation<'appFrame'> = {
  tabs: {
    label: 'Menu principale',
    scan: 'Scansiona',
    history: 'Cronologia',
    dining: 'Fuori casa',
    settings: 'Opzioni',
  },
  otherTab: {
    title: 'Aperta in un’altra scheda',
    message:
      'L’app funziona in una scheda alla volta, per proteggere la cronologia. Chiudi l’altra scheda e questa ripartirà.',
  },
  storage: {
    title: 'Impossibile aprire la cronologia',
    cannotOpen: 'Non è stato eliminato nulla. Libera spazio o esci dalla navigazione privata, poi riprova.',
    newerRelease: 'È stata salvata da una versione più recente e non è stata modificata. Aggiorna l’app per aprirla.',
    continue: 'Scansiona senza salvare',
  },
  crash: {
    title: 'Qualcosa è andato storto',
    message: 'Le scansioni salvate sono intatte. Controlla la connessione e riprova.',
  },
  notFound: {
    title: 'Questa pagina non esiste',
    message: 'Il link potrebbe essere vecchio o sbagliato.',
    action: 'Vai allo scanner',
  },
};
