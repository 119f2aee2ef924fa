import type { Translation } from '../../translation';
import type { en } from '../en';

export const field: Translation<typeof en.field> = {
  exit: 'Quitter le mode terrain',
  whereToLook: 'Où regarder',
  addNote: 'Prendre note',
  countdown: {
    darknessStart: 'Nuit noire dans',
    darknessEnd: 'Nuit noire restante',
    sunrise: 'Lever du Soleil dans',
  },
  countdownTime: {
    darknessStart: 'à {{time}}',
    darknessEnd: 'jusqu’à {{time}}',
    sunrise: 'à {{time}}',
  },
  countdownSpoken: {
    darknessStart: 'Nuit noire dans {{duration}}, à {{time}}',
    darknessEnd: 'Encore {{duration}} de nuit noire, jusqu’à {{time}}',
    sunrise: 'Lever du Soleil dans {{duration}}, à {{time}}',
  },
  darknessBegun: 'La nuit noire a commencé.',
  darknessEnded: 'La nuit noire a pris fin à {{time}}.',
  continuousDarkness: 'Nuit noire en continu',
  darkestAt: 'Au plus sombre vers {{time}}',
  event: {
    coreUp: 'Cœur galactique levé',
    coreDown: 'Cœur galactique bas',
  },
  brightness: {
    title: 'Luminosité de l’écran',
    explanation:
      'Le mode terrain baisse l’écran à ce niveau et le garde allumé. Votre réglage habituel revient quand vous le quittez.',
    adaptive:
      'Avec la luminosité adaptative, votre téléphone s’assombrit seul tant que vous ne choisissez pas de niveau ici.',
    failed:
      'Impossible d’assombrir l’écran ou de le garder allumé. Utilisez les réglages d’affichage du téléphone.',
  },
};
