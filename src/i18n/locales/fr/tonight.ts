import type { Translation } from '../../translation';
import type { en } from '../en';

export const tonight: Translation<typeof en.tonight> = {
  dialLabel: 'Nuit',
  dialHint: 'Balayez vers le haut ou le bas pour parcourir les deux prochaines semaines',
  changeOrigin: 'Départ\u00a0: {{place}}, rayon de {{radius}}. Modifier',
  darkestWithin: 'Le plus noir à {{radius}} max.',
  nothingWithin: 'Aucun parc à moins de {{radius}}',
  nextGoodNight: 'Prochaine belle nuit\u00a0: {{date}}',
  alsoInReach: 'Aussi à portée',
  showMore: 'Voir plus de lieux',
  thisWeekend: 'Ce week-end',
  darkLand: {
    offset: '{{distance}} direction {{direction}}',
    title: 'Zone sombre la plus proche',
    here: 'Vous êtes en zone sombre',
    note: 'Estimation par satellite. Accès non vérifié.',
    noDarkness: 'Loin des lumières, mais sans nuit noire à cette date.',
    limitedBy: 'Ici, le ciel est déjà sombre. {{limit}}.',
    unlimited: 'Ici, le ciel est déjà sombre et obtient {{total}} pour cette nuit.',
  },
};
