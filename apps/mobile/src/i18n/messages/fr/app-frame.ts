import type { Translation } from '../../translation';

export const appFrame: Translation<'appFrame'> = {
  tabs: {
    label: 'Menu principal',
    scan: 'Scanner',
    history: 'Historique',
    dining: 'Restaurant',
    settings: 'Réglages',
  },
  otherTab: {
    title: 'Ouverte dans un autre onglet',
    message:
      'L’appli fonctionne dans un seul onglet à la fois, pour préserver votre historique. Fermez l’autre onglet et celui-ci reprendra.',
  },
  storage: {
    title: 'Impossible d’ouvrir votre historique',
    cannotOpen: 'Rien n’a été supprimé. Libérez de l’espace ou quittez la navigation privée, puis réessayez.',
    newerRelease:
      'Il a été enregistré par une version plus récente et n’a pas été modifié. Mettez l’appli à jour pour l’ouvrir.',
    continue: 'Scanner sans enregistrer',
  },
  crash: {
    title: 'Un problème est survenu',
    message: 'Vos scans enregistrés sont intacts. Vérifiez votre connexion et réessayez.',
  },
  notFound: {
    title: 'Cette page n’existe pas',
    message: 'Le lien est peut-être ancien ou mal saisi.',
    action: 'Aller au scanner',
  },
};
