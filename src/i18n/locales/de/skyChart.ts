import type { Translation } from '../../translation';
import type { en } from '../en';

export const skyChart: Translation<typeof en.skyChart> = {
  title: 'Sternkarte',
  chartLabel: 'Sternkarte: {{place}}, um {{time}}. „Am Himmel suchen“ listet auf, was sie zeigt.',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  follow: 'Dem Handy folgen',
  speak: 'Sprachansagen',
  clearTarget: 'Suche beenden: {{name}}',
  position: '{{direction}} · {{degrees}}° hoch',
  facing: 'Blick nach {{direction}}',
  nightOf: 'Nacht vom {{date}}',
  belowHorizon: 'Unter dem Horizont',
  belowHorizonAllNight: 'Die ganze Nacht unter dem Horizont',
  showBestTime: 'Um {{time}} zeigen',
  now: 'Jetzt',
  timeLabel: 'Uhrzeit',
  correction: 'Kompass um {{degrees}}° korrigiert. Zurücksetzen',
  status: {
    following: 'Richte die Rückseite des Handys auf den Himmel. Passen die Sterne nicht, ziehe seitwärts.',
    manual: 'Ziehe, um dich umzusehen. Tippe auf einen Namen, um das Objekt zu finden.',
    unavailable:
      'Dieses Handy hat keine Bewegungssensoren, daher steht die Karte still. Ziehe, um dich umzusehen.',
    daytime: 'Die Sonne überstrahlt diese Sterne. Schau nie direkt hinein.',
  },
  guidance: {
    left_one: '{{count}} Grad nach links',
    left_other: '{{count}} Grad nach links',
    right_one: '{{count}} Grad nach rechts',
    right_other: '{{count}} Grad nach rechts',
    up_one: '{{count}} Grad höher',
    up_other: '{{count}} Grad höher',
    down_one: '{{count}} Grad tiefer',
    down_other: '{{count}} Grad tiefer',
    arrived: 'Genau vor dir: {{name}}',
  },
  list: {
    open: 'Am Himmel suchen',
    title: 'Am Himmel um {{time}}',
    search: 'Himmel durchsuchen',
    categoryLabel: 'Objektart',
    category: {
      highlights: 'Top',
      stars: 'Sterne',
      constellations: 'Sternbilder',
      sights: 'Fernglas',
    },
    aliases: {
      crux: 'Südkreuz',
      ursaMajor: 'Großer Wagen',
      ursaMinor: 'Kleiner Wagen',
      polaris: 'Nordstern, Polarstern',
    },
    noResults:
      'Nichts passt zu „{{query}}“. Versuche es mit einem Planeten, einem hellen Stern oder einem Sternbild.',
  },
};
