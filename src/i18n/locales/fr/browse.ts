import type { Translation } from '../../translation';
import type { en } from '../en';

export const browse: Translation<typeof en.browse> = {
  title: 'Explorer',
  overline: '{{places}} parcs et sites étoilés',
  search: 'Chercher parcs, villes, pays',
  countries: 'Pays',
  nearYou: 'Près de vous',
  allCountries: 'Tous les pays',
  placeCount_one: '{{count}} lieu',
  placeCount_other: '{{count}} lieux',
  parkCount_one: '{{count}} parc ou site étoilé',
  parkCount_other: '{{count}} parcs et sites étoilés',
  certifiedCount_one: '{{count}} site étoilé labellisé',
  certifiedCount_other: '{{count}} sites étoilés labellisés',
  townsOnly: 'Villes seules',
  sortBy: 'Trier par',
  sort: { tonight: 'Ce soir', week: 'Semaine', nearest: 'Distance' },
  certified: 'Labellisés',
  sortAgain: 'Scores modifiés · Retrier',
  noOrigin: {
    title: 'À partir d’où\u00a0?',
    message: 'Utilisez votre position ou choisissez une ville pour trier la liste par distance.',
    action: 'Choisir un point de départ',
  },
  noCertified: {
    title: 'Aucun lieu labellisé',
    message:
      'Duskline ne recense aucun site étoilé labellisé dans ce pays. Ses autres parcs peuvent être tout aussi sombres.',
    action: 'Voir tous les lieux',
  },
  noParks: {
    title: 'Aucun parc recensé ici',
    message:
      'Cherchez une ville pour voir ses nuits, ou appuyez longuement sur la carte pour évaluer n’importe quel site.',
    action: 'Ouvrir la carte',
  },
};
