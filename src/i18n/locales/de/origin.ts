import type { Translation } from '../../translation';
import type { en } from '../en';

export const origin: Translation<typeof en.origin> = {
  welcome: {
    title: 'Finde deinen dunkelsten Himmel',
    message:
      'Mit deinem Standort findet Duskline die dunkelsten Orte in Reichweite und bewertet jede Nacht der nächsten zwei Wochen.',
    privacy: 'Dein Standort bleibt auf diesem Handy. Prognosen werden nach Gebiet abgefragt.',
    offline: 'Mond, Dunkelheit und Lichtverschmutzung gibt es auch ohne Empfang.',
    noAccount: 'Kein Konto, keine Werbung, kein Tracking.',
    chooseTown: 'Lieber eine Stadt wählen',
  },
  title: 'Startpunkt',
  useLocation: 'Meinen Standort nutzen',
  locating: 'Standort wird gesucht\u00a0…',
  denied: 'Duskline hat keinen Standortzugriff. Suche stattdessen eine Stadt als Startpunkt.',
  unavailable:
    'Dein Standort wurde nicht gefunden. Prüfe, ob die Ortung eingeschaltet ist, oder suche eine Stadt.',
  hint: '„Heute“ zeigt die dunkelsten Orte in diesem Umkreis (Luftlinie).',
};
