import type { Translation } from '../../translation';
import type { en } from '../en';

export const browse: Translation<typeof en.browse> = {
  title: 'Entdecken',
  overline: '{{places}} Parks und Sternenorte',
  search: 'Parks, Städte, Länder suchen',
  countries: 'Länder',
  nearYou: 'In deiner Nähe',
  allCountries: 'Alle Länder',
  placeCount_one: '{{count}} Ort',
  placeCount_other: '{{count}} Orte',
  parkCount_one: '{{count}} Park oder Sternenort',
  parkCount_other: '{{count}} Parks und Sternenorte',
  certifiedCount_one: '{{count}} zertifizierter Sternenort',
  certifiedCount_other: '{{count}} zertifizierte Sternenorte',
  townsOnly: 'Nur Städte',
  sortBy: 'Sortieren nach',
  sort: { tonight: 'Heute', week: 'Woche', nearest: 'Nähe' },
  certified: 'Zertifiziert',
  sortAgain: 'Neue Werte · Neu sortieren',
  noOrigin: {
    title: 'In der Nähe wovon?',
    message: 'Nutze deinen Standort oder wähle eine Stadt, dann wird die Liste nach Entfernung sortiert.',
    action: 'Startpunkt wählen',
  },
  noCertified: {
    title: 'Keine zertifizierten Orte',
    message:
      'Duskline kennt in diesem Land keinen zertifizierten Sternenort. Die anderen Parks können genauso dunkel sein.',
    action: 'Alle Orte anzeigen',
  },
  noParks: {
    title: 'Hier sind keine Parks erfasst',
    message:
      'Suche eine Stadt, um ihre Nächte zu sehen, oder halte die Karte gedrückt, um einen beliebigen Platz zu bewerten.',
    action: 'Karte öffnen',
  },
};
