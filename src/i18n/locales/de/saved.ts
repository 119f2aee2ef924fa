import type { Translation } from '../../translation';
import type { en } from '../en';

export const saved: Translation<typeof en.saved> = {
  title: 'Favoriten',
  count_one: '{{count}} Ort',
  count_other: '{{count}} Orte',
  add: 'Neu',
  addPlace: 'Ort hinzufügen',
  home: 'Heimatort',
  filter: 'Favoriten durchsuchen',
  noMatch: 'Kein gespeicherter Ort passt zu „{{query}}“.',
  empty: {
    overline: 'Noch keine Orte',
    title: 'Merk dir deine dunklen Orte',
    message:
      'Speichere deinen Garten, einen Wanderparkplatz oder einen Park und erfahre, wann eine gute Nacht bevorsteht.',
  },
  name: {
    label: 'Name',
    placeholder: 'z.\u00a0B. Garten',
    empty: 'Gib einen Namen mit mindestens einem sichtbaren Zeichen ein.',
    tooLong: 'Kürze den Namen auf höchstens {{max}} Zeichen.',
  },
  options: {
    open: 'Optionen für „{{place}}“',
    threshold: 'Erinnerung',
    thresholdValue: 'Ab {{threshold}} Punkten',
    thresholdHint: 'Erinnerungen kommen mittags, höchstens eine pro Tag.',
    rename: 'Umbenennen',
    home: 'Heimatort',
    homeHint: 'Für die Uhr und das automatische Rotlicht',
    cancelTrip: 'Ausflug absagen',
  },
  delete: {
    title: '„{{place}}“ löschen?',
    message: 'Erinnerungen und Ausflug entfallen. Deine Tagebucheinträge bleiben erhalten.',
    done: '„{{place}}“ gelöscht.',
  },
  reminder: {
    on: 'Ab {{threshold}} Punkten erinnern',
    off: 'Erinnerungen aus',
    unavailable: 'Keine Erinnerung möglich',
    spoken: '{{state}}: {{place}}',
    denied: 'Mitteilungen sind für Duskline ausgeschaltet, daher erreichen dich keine Erinnerungen.',
    unreachable: {
      glow: 'Wegen der Lichtverschmutzung kommt dieser Ort höchstens auf {{maxTotal}}, also nie auf {{threshold}}.',
      glowCap:
        'Wegen der Lichtverschmutzung kommt dieser Ort höchstens auf {{maxTotal}}, also nie auf {{threshold}}. Die meisten Nächte schneiden hier ähnlich ab, rechne bei einer niedrigeren Schwelle also mit vielen Erinnerungen.',
      usualCloud: 'Ohne Prognose kommt dieser Ort höchstens auf {{maxTotal}}, also nie auf {{threshold}}.',
    },
    useThreshold: 'Auf {{threshold}} senken',
  },
  notification: {
    channel: 'Erinnerungen an gute Nächte',
    tonightTitle: 'Heute Nacht: {{place}}',
    laterTitle: '{{date}}: {{place}}',
    tripTitle: 'Dein Ausflug: {{place}}',
    score: {
      forecast: '{{total}} von 100 Punkten laut Wolkenprognose.',
      blended: '{{total}} von 100 Punkten, gemischt aus Prognose und üblicher Bewölkung.',
      usual: '{{total}} von 100 Punkten, nur nach üblicher Bewölkung.',
    },
    others_one: '{{count}} weiterer Favorit ist einen Blick wert.',
    others_other: '{{count}} weitere Favoriten sind einen Blick wert.',
  },
  trip: {
    upcoming: 'Du fährst hin · {{night}}',
    past: 'Dein Ausflug · {{night}}',
    scoreRose: 'Die Wertung ist von {{from}} auf {{to}} gestiegen.',
    scoreFell: 'Die Wertung ist von {{from}} auf {{to}} gefallen.',
    newClosures_one: 'Neue Sperrung:',
    newClosures_other: '{{count}} neue Sperrungen:',
    liftedClosures_one: 'Eine Sperrung wurde aufgehoben.',
    liftedClosures_other: '{{count}} Sperrungen wurden aufgehoben.',
    acknowledge: 'Alles klar',
    journalPrompt: 'Wie war die Nacht? Halte deine Eindrücke fest, solange sie frisch sind.',
    writeEntry: 'Ins Tagebuch schreiben',
    dismiss: 'Nein, danke',
    more_one: '{{count}} weiterer Ausflug in Favoriten',
    more_other: '{{count}} weitere Ausflüge in Favoriten',
  },
  addSpot: {
    ownSpot: 'Oder eigenen Platz anlegen',
    usePosition: 'Wo ich gerade bin',
    usePositionHint: 'Geht auch ohne Empfang',
    useMap: 'Auf der Karte wählen',
    useMapHint: 'Halte den Platz auf der Karte gedrückt',
    denied: 'Duskline hat keinen Standortzugriff. Erlaube ihn oder lege den Platz anders an.',
    unavailable:
      'Dein Standort wurde nicht gefunden. Prüfe, ob die Ortung eingeschaltet ist, oder lege den Platz anders an.',
    privacy:
      'Plätze bleiben auf diesem Handy. Prognosen werden für eine auf etwa {{distance}} gerundete Position abgefragt.',
    change: 'Anderen Ort wählen',
    fromTown: '{{offset}} von {{town}}',
    save: 'Ort speichern',
    saved: '„{{place}}“ gespeichert.',
    alreadySaved: 'Dieser Ort ist schon in den Favoriten.',
    water:
      'Dieser Punkt scheint im Wasser zu liegen. Falls nicht, prüfe die Vorzeichen und ob die Breite zuerst steht.',
    discard: {
      title: 'Diesen Ort verwerfen?',
      message: 'Er wurde noch nicht gespeichert.',
      confirm: 'Verwerfen',
    },
  },
  coordinates: {
    label: 'Breiten- und Längengrad',
    hint: 'Zum Beispiel 44.4287, −110.5885 oder 44°25′43″N 110°35′19″W oder ein Kartenlink.',
    preview: 'Platz ansehen',
    position: '{{lat}}°\u00a0{{latDirection}}, {{lon}}°\u00a0{{lonDirection}}',
    problem: {
      empty: 'Gib Breite und Länge ein, etwa 44.4287, −110.5885.',
      incomplete: 'Das ist nur ein Wert. Gib erst die Breite, dann die Länge ein.',
      ambiguous:
        'Diese Zahlen sind mehrdeutig. Setze ein Semikolon zwischen Breite und Länge, etwa 48,137; 11,575.',
      unreadable: 'Diese Koordinaten kann Duskline nicht lesen. Versuche es mit der Form 44.4287, −110.5885.',
      linkWithoutCoordinates:
        'Dieser Link enthält keine Koordinaten. Öffne ihn in deiner Karten-App und kopiere sie dort.',
      latitudeRange: 'Die Breite muss zwischen 90° Süd und 90° Nord liegen. Prüfe, ob sie zuerst steht.',
      longitudeRange: 'Die Länge muss zwischen 180° West und 180° Ost liegen.',
      minutesRange: 'Minuten und Sekunden müssen unter 60 liegen.',
      sameAxis: 'Ein Wert muss Nord oder Süd sein, der andere Ost oder West.',
      signConflict: 'Verwende ein Minuszeichen oder eine Himmelsrichtung, nicht beides.',
      ambiguousLetter: '„O“ kann je nach Sprache Ost oder West heißen. Verwende E oder W.',
    },
  },
};
