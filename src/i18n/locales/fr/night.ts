import type { Translation } from '../../translation';
import type { en } from '../en';

export const night: Translation<typeof en.night> = {
  previous: 'Nuit précédente',
  next: 'Nuit suivante',
  openPlace: 'Toutes les nuits de ce lieu',
  scoreGuide: 'Comprendre le score',
  cloudSource: 'Nuages\u00a0: {{source}}',
  moonStatus: {
    moonrise: 'Lever {{time}}',
    moonset: 'Coucher {{time}}',
    moonUp: 'Levée toute la nuit',
    moonDown: 'Couchée toute la nuit',
  },
  parts: {
    title: 'Pourquoi ce score',
    value: '{{value}} / 25',
    name: { moon: 'Lune', cloud: 'Nuages', glow: 'Pollution lumineuse', darkHours: 'Nuit noire' },
    sum: 'Les quatre critères totalisent {{total}}.',
    capped: 'Les critères totalisent {{sum}}, mais un critère inférieur à 10 limite le score à {{total}}.',
    smokeCapped: 'Les critères totalisent {{sum}}, mais une fumée dense limite le score à {{total}}.',
    moonDown: 'La Lune, éclairée à {{lit}}, reste sous l’horizon pendant les heures les plus sombres.',
    moonUp: 'La Lune, éclairée à {{lit}}, reste levée pendant les heures les plus sombres.',
    moonPartly: 'La Lune, éclairée à {{lit}}, est levée pendant {{share}} des heures les plus sombres.',
    cloud: {
      forecast: 'La prévision annonce {{cloud}} de nuages aux heures les plus sombres.',
      blended:
        'Environ {{cloud}} de nuages. La prévision compte pour {{weight}}, les nuages habituels pour le reste.',
      usual: 'Il y a d’habitude environ {{cloud}} de nuages ici en cette saison.',
    },
    glow: 'Au zénith, le ciel est à environ {{magnitude}}\u00a0mag/arcsec², soit la classe {{bortleClass}} sur l’échelle de Bortle, de 1 (le plus sombre) à 9 (le plus lumineux).',
    glowAssumed: 'Un ciel naturel de {{magnitude}}\u00a0mag/arcsec² est supposé.',
    darkness:
      'Le Soleil est à plus de 18° sous l’horizon pendant {{duration}}. Huit heures donnent les 25 points.',
    noDarkness:
      'Le Soleil ne descend jamais à 18° sous l’horizon. La Lune et les nuages sont évalués sur les deux heures autour de minuit.',
  },
  basis: {
    satelliteImage:
      'La pollution lumineuse est estimée d’après une image satellite nocturne ({{period}}), et non mesurée.',
    satelliteRadiance:
      'La pollution lumineuse est estimée d’après des données satellite nocturnes ({{period}}), et non mesurée.',
    glowAssumed: 'La pollution lumineuse est supposée\u00a0: il n’y a pas de données satellite pour ce lieu.',
    climateEstimate: 'Les nuages habituels sont une estimation du climat local, et non des relevés météo.',
    weatherRecords: 'Les nuages habituels sont estimés d’après des relevés météo ({{period}}).',
  },
  times: {
    title: 'Horaires',
    zone: 'Horaires en heure locale ({{offset}}).',
    sunset: 'Coucher du Soleil',
    civilDusk: 'Fin du crépuscule civil',
    darknessStart: 'Début de la nuit noire',
    darknessEnd: 'Fin de la nuit noire',
    civilDawn: 'Début de l’aube civile',
    sunrise: 'Lever du Soleil',
    moonrise: 'Lever de la Lune',
    moonset: 'Coucher de la Lune',
  },
  unknown: {
    title: 'Ce que nous ignorons',
    usual:
      'Aucune prévision ne compte pour cette nuit\u00a0: le ciel pourra être bien plus dégagé ou plus couvert.',
    blended: 'À cette échéance, la prévision change souvent. Revenez voir à l’approche de la date.',
    smoke: 'Pas de données de fumée pour cette nuit.',
    horizon: 'Le relief, les arbres et les lampadaires proches ne sont pas pris en compte.',
  },
};
