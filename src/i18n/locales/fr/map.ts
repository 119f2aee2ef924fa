import type { Translation } from '../../translation';
import type { en } from '../en';

export const map: Translation<typeof en.map> = {
  previousNight: 'Nuit précédente',
  nextNight: 'Nuit suivante',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  locate: 'Afficher ma position',
  myLocation: 'Votre position',
  origin: 'Point de départ\u00a0: {{place}}',
  locationDenied: 'La localisation est désactivée pour Duskline.',
  locationUnavailable: 'Position introuvable. Vérifiez que la localisation est activée.',
  cluster_one: '{{count}} lieu. Meilleur\u00a0: {{name}}, {{score}}',
  cluster_other: '{{count}} lieux. Meilleur\u00a0: {{name}}, {{score}}',
  note: {
    unavailable: 'Carte simple, sans routes',
    offline: 'Hors ligne · carte simple',
    loading: 'Chargement de la carte détaillée…',
    timedOut: 'Carte détaillée non chargée · carte simple',
    wideView: 'Zoomez pour les prévisions',
  },
  legend: {
    dark: 'Sombre',
    bright: 'Clair · estimé',
    open: 'À propos de la carte',
  },
  about: {
    scores: 'Repères',
    scoresText:
      'Chaque repère indique le score d’un lieu pour la nuit choisie. Un repère accompagné d’un petit nombre regroupe plusieurs lieux et affiche le meilleur.',
    forecastText: 'Là où aucune prévision n’est chargée, les scores reposent sur les nuages habituels.',
    scoreRange: '{{min}}–{{max}}',
    glow: 'Pollution lumineuse',
    glowText:
      'Estimée d’après les lumières nocturnes vues par satellite. Les terres sans couleur ont un ciel presque naturel.',
    spots: 'Vos propres sites',
    spotsText: 'Appuyez longuement sur un point de la carte pour voir son score et l’enregistrer.',
    credit: 'Contours\u00a0: Natural Earth · Villes\u00a0: GeoNames',
  },
  list: {
    open: 'Lister les lieux affichés',
    title: 'Lieux affichés',
    count_one: '{{count}} lieu · {{night}}',
    count_other: '{{count}} lieux, par score · {{night}}',
    showMore: 'Voir plus de lieux',
    emptyTitle: 'Aucun lieu dans cette zone',
    empty: 'Dézoomez, ou cherchez un parc ou une ville pour y déplacer la carte.',
  },
  spot: {
    name: 'Ce site',
    fromTown: '{{offset}} depuis {{town}}',
    save: 'Enregistrer ce site',
  },
};
