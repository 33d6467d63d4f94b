import type { Translation } from '../../translation';

export const dining: Translation<'dining'> = {
  title: 'Restaurant',
  card: {
    title: 'Carte à présenter',
    intro: 'Montrez-la au personnel, dans sa langue. Elle marche sans réseau.',
    language: 'Langue de la carte',
    search: 'Rechercher une langue',
    noMatch: 'Aucune langue ne correspond. Essayez les premières lettres de son nom.',
    show: 'Afficher la carte',
    modelWritten: 'Traduite par un modèle d’IA, sans vérification par un locuteur natif.',
  },
  menu: {
    title: 'Analyse de menu',
    intro: 'Photographiez ou collez un menu pour voir quels plats éviter et quoi demander.',
    open: 'Analyser un menu',
    text: 'Texte du menu',
    placeholder: 'Saisissez ou collez les plats, un par ligne',
    photograph: 'Photographier le menu',
    hint: 'Cadrez une page du menu',
    reading: 'Lecture du menu…',
    noText: 'Aucun texte trouvé, reprenez la photo ou saisissez les plats',
    clear: 'Effacer le menu',
    clearMessage: 'Le texte et ses résultats seront supprimés.',
    neverClear: 'Un menu ne cite pas tous les ingrédients : le gluten n’est exclu pour aucun plat. Demandez toujours.',
    outcomes: {
      namesGluten: 'Mentionne du gluten',
      usuallyGluten: 'Contient en général du gluten',
      ask: 'Demandez au personnel',
    },
    usualDish: 'En général préparé avec du gluten',
    claim: 'Le menu dit sans gluten. Demandez comment il est préparé à part.',
    more_one: 'Afficher {{count, number}} plat de plus',
    more_many: 'Afficher {{count, number}} de plats de plus',
    more_other: 'Afficher {{count, number}} plats de plus',
  },
  questions: {
    title: 'Questions à poser',
    sauce: 'Y a-t-il de la farine, de la sauce soja ou un cube de bouillon dans la sauce ou la marinade ?',
    coating: 'Y a-t-il quelque chose de pané, en beignet ou fariné ?',
    shared: 'L’huile de friture, le gril ou l’eau de cuisson servent-ils aussi à des aliments avec gluten ?',
  },
};
