import type { Translation } from '../../translation';
import type { en } from '../en';

export const night: Translation<typeof en.night> = {
  previous: 'Vorherige Nacht',
  next: 'Nächste Nacht',
  openPlace: 'Alle Nächte an diesem Ort',
  scoreGuide: 'So entsteht die Wertung',
  cloudSource: 'Wolken: {{source}}',
  moonStatus: {
    moonrise: 'Aufgang {{time}}',
    moonset: 'Untergang {{time}}',
    moonUp: 'Ganze Nacht am Himmel',
    moonDown: 'Ganze Nacht mondlos',
  },
  parts: {
    title: 'Warum diese Wertung',
    value: '{{value}} / 25',
    name: { moon: 'Mond', cloud: 'Wolken', glow: 'Lichtverschmutzung', darkHours: 'Volle Dunkelheit' },
    sum: 'Die vier Teilwerte ergeben {{total}}.',
    capped: 'Die Teilwerte ergeben {{sum}}, doch ein Teilwert unter 10 begrenzt die Wertung auf {{total}}.',
    smokeCapped: 'Die Teilwerte ergeben {{sum}}, doch dichter Rauch begrenzt die Wertung auf {{total}}.',
    moonDown: 'Der Mond, zu {{lit}} beleuchtet, bleibt in den dunkelsten Stunden unter dem Horizont.',
    moonUp: 'Der Mond, zu {{lit}} beleuchtet, steht in den dunkelsten Stunden durchgehend am Himmel.',
    moonPartly: 'Der Mond, zu {{lit}} beleuchtet, steht während {{share}} der dunkelsten Stunden am Himmel.',
    cloud: {
      forecast: 'Die Prognose meldet {{cloud}} Bewölkung für die dunkelsten Stunden.',
      blended:
        'Etwa {{cloud}} Bewölkung. Die Prognose zählt dabei zu {{weight}}, der Rest ist die übliche Bewölkung.',
      usual: 'Etwa {{cloud}} Bewölkung sind hier zu dieser Jahreszeit üblich.',
    },
    glow: 'Der Himmel im Zenit hat etwa {{magnitude}}\u00a0mag/arcsec², also Klasse {{bortleClass}} auf der Bortle-Skala von 1 (am dunkelsten) bis 9 (am hellsten).',
    glowAssumed: 'Angenommen wird ein natürlicher Himmel mit {{magnitude}}\u00a0mag/arcsec².',
    darkness:
      'Die Sonne steht {{duration}} lang mehr als 18° unter dem Horizont. Acht Stunden bringen alle 25 Punkte.',
    noDarkness:
      'Die Sonne sinkt nie 18° unter den Horizont. Mond und Wolken werden für die zwei Stunden um Mitternacht bewertet.',
  },
  basis: {
    satelliteImage:
      'Die Lichtverschmutzung ist aus einem nächtlichen Satellitenbild ({{period}}) geschätzt, nicht gemessen.',
    satelliteRadiance:
      'Die Lichtverschmutzung ist aus nächtlichen Satellitendaten ({{period}}) geschätzt, nicht gemessen.',
    glowAssumed: 'Die Lichtverschmutzung ist nur angenommen: Für diesen Ort gibt es keine Satellitendaten.',
    climateEstimate:
      'Die übliche Bewölkung ist eine Schätzung des örtlichen Klimas, keine Wetteraufzeichnung.',
    weatherRecords: 'Die übliche Bewölkung ist aus Wetteraufzeichnungen ({{period}}) geschätzt.',
  },
  times: {
    title: 'Zeiten',
    zone: 'Alle Zeiten in Ortszeit ({{offset}}).',
    sunset: 'Sonnenuntergang',
    civilDusk: 'Bürgerl. Dämmerung endet',
    darknessStart: 'Volle Dunkelheit beginnt',
    darknessEnd: 'Volle Dunkelheit endet',
    civilDawn: 'Bürgerl. Dämmerung beginnt',
    sunrise: 'Sonnenaufgang',
    moonrise: 'Mondaufgang',
    moonset: 'Monduntergang',
  },
  unknown: {
    title: 'Was wir nicht wissen',
    usual: 'Für diese Nacht zählt keine Prognose. Der Himmel kann also viel klarer oder wolkiger sein.',
    blended: 'So weit im Voraus ändert sich die Prognose oft. Schau kurz vorher noch einmal nach.',
    smoke: 'Für diese Nacht gibt es keine Rauchdaten.',
    horizon: 'Hügel, Bäume und nahe Lampen sind nicht berücksichtigt.',
  },
};
