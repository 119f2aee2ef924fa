import type { Translation } from '../../translation';
import type { en } from '../en';

export const tonight: Translation<typeof en.tonight> = {
  dialLabel: 'Nacht',
  dialHint: 'Wische nach oben oder unten, um durch die nächsten zwei Wochen zu blättern',
  changeOrigin: 'Startpunkt: {{place}}, Umkreis {{radius}}. Ändern',
  darkestWithin: 'Am dunkelsten bis {{radius}}',
  nothingWithin: 'Keine Parks bis {{radius}}',
  nextGoodNight: 'Nächste gute Nacht: {{date}}',
  alsoInReach: 'Auch in Reichweite',
  showMore: 'Mehr Orte anzeigen',
  thisWeekend: 'Dieses Wochenende',
  darkLand: {
    offset: '{{distance}} Richtung {{direction}}',
    title: 'Nächste dunkle Gegend',
    here: 'Du bist in dunkler Gegend',
    note: 'Satellitenschätzung. Zugang nicht geprüft.',
    noDarkness: 'Ohne Stadtlicht, aber in dieser Nacht wird es nicht ganz dunkel.',
    limitedBy: 'Der Himmel ist hier schon dunkel. {{limit}}.',
    unlimited: 'Der Himmel ist hier schon dunkel und erreicht in dieser Nacht {{total}} Punkte.',
  },
};
