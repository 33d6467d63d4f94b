import type { Translation } from '../../translation';

export const history: Translation<'history'> = {
  title: 'Historique',
  edit: 'Modifier',
  search: 'Rechercher',
  clearSearch: 'Effacer la recherche',
  filter: { label: 'Filtrer par verdict', starred: 'Favoris' },
  checking: 'Vérification de vos scans…',
  empty: { title: 'Aucun scan pour l’instant', message: 'Ce que vous scannez se retrouve ici.', action: 'Scanner' },
  noMatch: {
    title: 'Aucun scan ne correspond',
    message: 'Essayez d’autres mots, ou affichez tout.',
    action: 'Afficher tous les scans',
  },
  count_one: '{{count, number}} scan',
  count_many: '{{count, number}} de scans',
  count_other: '{{count, number}} scans',
  worsened: 'Verdict aggravé',
  notSaved: 'Non enregistré',
  starScan: 'Mettre {{name}} en favori',
  deleteScan: 'Supprimer {{name}}',
  deleted_one: '{{count, number}} scan supprimé',
  deleted_many: '{{count, number}} de scans supprimés',
  deleted_other: '{{count, number}} scans supprimés',
  undo: 'Annuler',
  notices: {
    limit: {
      title: 'L’historique est presque plein',
      message:
        'Au-delà de {{limit, number}} scans, les plus anciens sans nom sont supprimés. Ceux que vous avez nommés, annotés ou mis en favori restent, comme les étiquettes liées à un code-barres.',
      dismiss: 'Compris',
    },
    backup: {
      title: 'Gardez une copie de vos scans',
      message: 'Ils ne sont que sur cet appareil : seule une sauvegarde permet de les retrouver.',
      dismiss: 'Plus tard',
    },
    backUp: 'Sauvegarder ou exporter',
  },
};
