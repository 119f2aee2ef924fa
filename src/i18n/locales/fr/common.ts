import type { Translation } from '../../translation';
import type { en } from '../en';

export const common: Translation<typeof en.common> = {
  appName: 'Duskline',
  back: 'Retour',
  cancel: 'Annuler',
  clear: 'Effacer',
  close: 'Fermer',
  delete: 'Supprimer',
  loading: 'Chargement',
  openSystemSettings: 'Ouvrir les réglages',
  retry: 'Réessayer',
  save: 'Enregistrer',
  settings: 'Réglages',
  nightVisionOn: 'Activer la vision nocturne',
  nightVisionOff: 'Désactiver la vision nocturne',
  actionFailed:
    'L’opération a échoué et rien n’a été modifié. Vérifiez l’espace libre de votre téléphone, puis réessayez.',
  // "Près de" would need elision or contraction for towns such as Orléans and Le Mans.
  nearTown: 'Vers {{town}}',
  radius: 'Rayon de recherche',
  tabs: { tonight: 'Ce soir', browse: 'Explorer', map: 'Carte', saved: 'Favoris', journal: 'Journal' },
  placeKind: {
    nationalPark: 'Parc national',
    protectedArea: 'Aire protégée',
    darkSite: 'Site étoilé',
    town: 'Ville',
    userSpot: 'Votre site',
    point: 'Position',
  },
  search: {
    shortLabel: 'Chercher',
    label: 'Chercher parcs et villes',
    noResultsTitle: 'Aucun résultat',
    noResults:
      'Aucun parc ni aucune ville ne correspond à «\u00a0{{query}}\u00a0». Vérifiez l’orthographe ou essayez une ville voisine plus grande.',
    resultCount_one: '{{count}} résultat',
    resultCount_other: '{{count}} résultats',
  },
  placeNotFound: {
    title: 'Lieu introuvable',
    message: 'Ce lieu a été supprimé ou ne figure pas dans cette version de Duskline.',
  },
  crash: {
    title: 'Un problème est survenu',
    message: 'Vos favoris et votre journal sont toujours sur ce téléphone.',
    newerData:
      'Vos données viennent d’une version plus récente de Duskline. Mettez l’app à jour pour les ouvrir.',
    restart: 'Redémarrer',
  },
};
