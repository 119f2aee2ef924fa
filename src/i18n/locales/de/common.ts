import type { Translation } from '../../translation';
import type { en } from '../en';

export const common: Translation<typeof en.common> = {
  appName: 'Duskline',
  back: 'Zurück',
  cancel: 'Abbrechen',
  clear: 'Leeren',
  close: 'Schließen',
  delete: 'Löschen',
  loading: 'Wird geladen',
  openSystemSettings: 'Einstellungen öffnen',
  retry: 'Wiederholen',
  save: 'Speichern',
  settings: 'Einstellungen',
  nightVisionOn: 'Rotlicht einschalten',
  nightVisionOff: 'Rotlicht ausschalten',
  actionFailed:
    'Das hat nicht geklappt, es wurde nichts geändert. Prüfe, ob dein Handy freien Speicher hat, und versuche es erneut.',
  nearTown: 'Bei {{town}}',
  radius: 'Suchradius',
  tabs: { tonight: 'Heute', browse: 'Entdecken', map: 'Karte', saved: 'Favoriten', journal: 'Tagebuch' },
  placeKind: {
    nationalPark: 'Nationalpark',
    protectedArea: 'Schutzgebiet',
    darkSite: 'Sternenort',
    town: 'Stadt',
    userSpot: 'Dein Platz',
    point: 'Standort',
  },
  search: {
    shortLabel: 'Suchen',
    label: 'Parks und Städte suchen',
    noResultsTitle: 'Nichts gefunden',
    noResults:
      'Kein Park und keine Stadt passt zu „{{query}}“. Prüfe die Schreibweise oder suche eine größere Stadt in der Nähe.',
    resultCount_one: '{{count}} Treffer',
    resultCount_other: '{{count}} Treffer',
  },
  placeNotFound: {
    title: 'Ort nicht gefunden',
    message: 'Dieser Ort wurde gelöscht oder fehlt in dieser Duskline-Version.',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Deine gespeicherten Orte und dein Tagebuch sind weiterhin auf diesem Handy.',
    newerData:
      'Deine Daten stammen aus einer neueren Duskline-Version. Aktualisiere die App, um sie zu öffnen.',
    restart: 'Neu starten',
  },
};
