import type { Translation } from '../../translation';
import type { en } from '../en';

export const map: Translation<typeof en.map> = {
  previousNight: 'Vorherige Nacht',
  nextNight: 'Nächste Nacht',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  locate: 'Meinen Standort zeigen',
  myLocation: 'Dein Standort',
  origin: 'Startpunkt: {{place}}',
  locationDenied: 'Duskline hat keinen Standortzugriff.',
  locationUnavailable: 'Dein Standort wurde nicht gefunden. Prüfe, ob die Ortung eingeschaltet ist.',
  cluster_one: '{{count}} Ort. Am besten: {{name}}, {{score}}',
  cluster_other: '{{count}} Orte. Am besten: {{name}}, {{score}}',
  note: {
    unavailable: 'Basiskarte ohne Straßen',
    offline: 'Offline · Basiskarte',
    loading: 'Detailkarte wird geladen\u00a0…',
    timedOut: 'Detailkarte nicht geladen · Basiskarte',
    wideView: 'Für Prognosen heranzoomen',
  },
  legend: {
    dark: 'Dunkel',
    bright: 'Hell · geschätzt',
    open: 'Über diese Karte',
  },
  about: {
    scores: 'Markierungen',
    scoresText:
      'Jede Markierung zeigt die Wertung eines Ortes für die gewählte Nacht. Eine Markierung mit kleiner Zahl steht für mehrere Orte und zeigt den besten davon.',
    forecastText: 'Wo keine Prognose geladen ist, zählt die übliche Bewölkung.',
    scoreRange: '{{min}}–{{max}}',
    glow: 'Lichtverschmutzung',
    glowText:
      'Aus nächtlichen Satellitenaufnahmen geschätzt. Land ohne Farbe hat einen fast natürlichen Himmel.',
    spots: 'Deine eigenen Plätze',
    spotsText:
      'Halte eine beliebige Stelle der Karte gedrückt, um ihre Wertung zu sehen und sie zu speichern.',
    credit: 'Umrisse: Natural Earth · Städte: GeoNames',
  },
  list: {
    open: 'Orte im Ausschnitt auflisten',
    title: 'Orte im Ausschnitt',
    count_one: '{{count}} Ort · {{night}}',
    count_other: '{{count}} Orte, beste zuerst · {{night}}',
    showMore: 'Mehr Orte anzeigen',
    emptyTitle: 'Keine Orte im Ausschnitt',
    empty: 'Zoome heraus oder springe per Suche zu einem Park oder einer Stadt.',
  },
  spot: {
    name: 'Dieser Platz',
    fromTown: '{{offset}} von {{town}}',
    save: 'Platz speichern',
  },
};
