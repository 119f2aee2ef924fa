import type { Translation } from '../../translation';
import type { en } from '../en';

export const skyChart: Translation<typeof en.skyChart> = {
  title: 'Où regarder',
  chartLabel:
    'Carte du ciel\u00a0: {{place}}, à {{time}}. «\u00a0Trouver un astre\u00a0» liste ce qu’elle montre.',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  follow: 'Suivre le téléphone',
  speak: 'Guidage vocal',
  clearTarget: 'Arrêter la recherche\u00a0: {{name}}',
  position: 'Côté {{direction}} · hauteur {{degrees}}°',
  facing: 'Direction {{direction}}',
  nightOf: 'Nuit du {{date}}',
  belowHorizon: 'Sous l’horizon',
  belowHorizonAllNight: 'Sous l’horizon toute la nuit',
  showBestTime: 'Voir à {{time}}',
  now: 'Actuel',
  timeLabel: 'Heure de la nuit',
  correction: 'Boussole corrigée de {{degrees}}°. Réinitialiser',
  status: {
    following:
      'Pointez le dos du téléphone vers le ciel. Si les étoiles sont décalées, faites glisser de côté.',
    manual: 'Faites glisser pour explorer. Touchez un nom pour trouver l’astre.',
    unavailable:
      'Ce téléphone n’a pas de capteurs de mouvement\u00a0: la carte reste fixe. Faites glisser pour explorer.',
    daytime: 'Le Soleil est levé et masque ces étoiles. Ne le regardez jamais directement.',
  },
  guidance: {
    left_one: '{{count}} degré vers la gauche',
    left_other: '{{count}} degrés vers la gauche',
    right_one: '{{count}} degré vers la droite',
    right_other: '{{count}} degrés vers la droite',
    up_one: '{{count}} degré plus haut',
    up_other: '{{count}} degrés plus haut',
    down_one: '{{count}} degré plus bas',
    down_other: '{{count}} degrés plus bas',
    arrived: 'Droit devant\u00a0: {{name}}',
  },
  list: {
    open: 'Trouver un astre',
    title: 'Dans le ciel à {{time}}',
    search: 'Chercher dans le ciel',
    categoryLabel: 'Type d’objet',
    category: {
      highlights: 'Top',
      stars: 'Étoiles',
      constellations: 'Constellations',
      sights: 'Jumelles',
    },
    aliases: {
      crux: 'Croix du Sud',
      ursaMajor: 'Grande Casserole, Grand Chariot',
      ursaMinor: 'Petite Casserole, Petit Chariot',
      polaris: 'Étoile polaire, Étoile du Nord',
    },
    noResults:
      'Rien ne correspond à «\u00a0{{query}}\u00a0». Essayez une planète, une étoile brillante ou une constellation.',
  },
};
