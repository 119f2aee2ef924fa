import type { Translation } from '../../translation';
import type { en } from '../en';

export const settings: Translation<typeof en.settings> = {
  nightVision: {
    title: 'Rotlicht',
    off: 'Aus',
    on: 'An',
    auto: 'Nachts',
    autoHint: 'Wird in der Abenddämmerung rot und morgens wieder normal. Maßgeblicher Ort: {{place}}.',
    autoNeedsPlace: 'Wähle unter „Heute“ einen Startpunkt, damit Duskline weiß, wann es dämmert.',
  },
  planning: 'Planung',
  units: { title: 'Einheiten', system: 'Wie Handy', metric: 'Metrisch', imperial: 'Imperial' },
  language: { title: 'Sprache', system: 'Wie Handy' },
  home: {
    title: 'Heimatort',
    origin: 'Startpunkt von „Heute“',
    hint: 'Deine Uhr und das automatische Rotlicht nutzen den Heimatort. Jeder gespeicherte Ort kann es sein.',
  },
  feeds: {
    title: 'Online-Daten',
    updated: 'Aktualisiert {{age}}',
    never: 'Noch nicht abgerufen',
    note: 'Sind alle vier aus, sendet Duskline nichts an seinen Server. Google sieht, welches Gebiet du auf seiner Karte ansiehst.',
    forecast: {
      title: 'Wolkenprognose',
      sends: 'Sendet ein Gebiet, nie deinen Standort',
      off: 'Aus: Es zählt die übliche Bewölkung',
    },
    smoke: { title: 'Rauch', sends: 'Sendet ein Gebiet, nie deinen Standort', off: 'Aus: Rauch unbekannt' },
    alerts: {
      title: 'Parkmeldungen und -infos',
      sends: 'Sendet das Kürzel eines US-Parks',
      off: 'Aus: Sperrungen unbekannt',
    },
    aurora: { title: 'Polarlicht', sends: 'Ruft die ganze Weltkarte ab', off: 'Aus: Polarlicht unbekannt' },
  },
  yourData: 'Deine Daten',
  about: 'Info',
  backup: { title: 'Backup', subtitle: 'Orte und Tagebuch auf ein anderes Handy übertragen' },
  version: 'Duskline {{version}}',
  redScreen: {
    title: 'Das ganze Handy rot färben',
    intro:
      'Deine Augen brauchen etwa eine halbe Stunde, um sich an die Dunkelheit zu gewöhnen, und ein weißes Display macht das zunichte. Dein Handy kann alle Apps einfärben.',
    platform: 'Handy',
    ios: {
      name: 'iPhone',
      step1: 'Öffne „Einstellungen“, dann „Bedienungshilfen“, „Anzeige & Textgröße“ und „Farbfilter“.',
      step2: 'Aktiviere „Farbfilter“ und wähle „Farbton“.',
      step3: 'Ziehe die Regler „Intensität“ und „Farbton“ ganz nach rechts.',
      step4: 'Geh zurück zu „Bedienungshilfen“, öffne „Kurzbefehl“ und wähle „Farbfilter“.',
      step5: 'Drücke ab jetzt dreimal die Seitentaste, um das Rot ein- oder auszuschalten.',
      note: '„Weißpunkt reduzieren“ unter „Anzeige & Textgröße“ dimmt das Display noch weiter.',
    },
    android: {
      name: 'Android',
      step1: 'Öffne „Einstellungen“, dann „Display“, und aktiviere „Dunkles Design“.',
      step2:
        'Öffne unter „Display“ das „Nachtlicht“. Auf manchen Handys heißt es „Augenkomfort“ oder „Lesemodus“.',
      step3: 'Aktiviere es und ziehe die Intensität auf die wärmste Stufe.',
      step4: 'Öffne „Bedienungshilfen“ und aktiviere „Extradunkel“.',
      step5: 'Füge „Nachtlicht“ und „Extradunkel“ den Schnelleinstellungen hinzu, dann genügt ein Wischen.',
      note: 'Die meisten Android-Handys schaffen tiefes Orange, kein reines Rot. Eine rote Folie auf dem Display erledigt den Rest.',
    },
  },
  scoreGuide: {
    title: 'So entsteht die Wertung',
    intro:
      'Jede Nacht erhält 0 bis 100 Punkte: vier Teilwerte mit je bis zu 25, ermittelt über die Stunden voller Dunkelheit.',
    moon: {
      title: 'Mond',
      text: 'Volle Punktzahl bei Neumond oder wenn der Mond unter dem Horizont steht. Je voller er ist und je länger er scheint, desto weniger Punkte.',
    },
    cloud: {
      title: 'Wolken',
      text: 'Volle Punktzahl bei klarem Himmel. Die Prognose zählt vier Nächte lang voll und geht dann in die übliche Bewölkung der Jahreszeit über. Ab der zehnten Nacht zählt nur noch diese.',
    },
    glow: {
      title: 'Lichtverschmutzung',
      text: 'Volle Punktzahl fern von Stadtlicht, keine Punkte im Stadtzentrum. Der Wert ist aus nächtlichen Satellitenaufnahmen geschätzt, nicht gemessen.',
    },
    darkHours: {
      title: 'Dunkle Stunden',
      text: 'Volle Punktzahl, wenn die Sonne acht Stunden lang mehr als 18° unter dem Horizont steht.',
    },
    cap: {
      title: 'Was die Wertung begrenzt',
      text: 'Ein schlechter Teilwert verdirbt die Nacht. Liegt einer unter 10, beträgt die Wertung höchstens sein Vierfaches plus 10. Dichter Rauch begrenzt sie auf 40. Die Zeile unter der Wertung nennt den Grund.',
    },
    ratings: {
      title: 'Stufen',
      text: '„Sehr gut“ ab 80, „Gut“ ab 60, „Mäßig“ ab 40, darunter „Schlecht“. Eine Nacht mit einem Teilwert unter 15 ist bestenfalls „Mäßig“.',
    },
    dial: {
      title: 'Das Zifferblatt lesen',
      text: 'Das Zifferblatt reicht von Sonnenuntergang bis Sonnenaufgang. Das durchgehende Band in der Mitte ist die volle Dunkelheit, sein hellster Abschnitt die beste Zeit. Schraffur bedeutet Mondlicht, der dünne Bogen zeigt, wann der Mond am Himmel steht, und längere innere Balken bedeuten mehr Wolken.',
    },
    dipper: {
      title: 'Der Kleine Wagen',
      text: 'Listen zeigen, wie viele seiner sieben Sterne du bei klarem Himmel voraussichtlich siehst. Wo er zu tief steht, zeigen sie stattdessen die Grenzgröße.',
    },
    unknown: {
      title: 'Was die Wertung nicht kennt',
      text: 'Hügel und Bäume am Horizont, nahe Lampen, das Seeing und ob der Zutritt nachts erlaubt ist. Sperrungen werden nur für US-Nationalparks geprüft.',
    },
  },
  privacy: {
    title: 'Datenschutz',
    intro: 'Duskline kommt ohne Konto, Werbung und Tracking aus.',
    device: {
      title: 'Was auf diesem Handy bleibt',
      text: 'Dein Standort, gespeicherte Orte, Ausflüge, Tagebuch und Fotos. Auch die Wertungen werden hier berechnet.',
    },
    server: {
      title: 'Was unser Server erhält',
      text: 'Die Kartenquadrate, die eine Prognose brauchen: etwa 11\u00a0km breit für gespeicherte Plätze und Orte in den USA, etwa 55\u00a0km für andere Orte und deinen eigenen Standort. Für Meldungen erhält er das Kürzel eines Parks. Er sieht deine IP-Adresse, um zu antworten, und protokolliert sie nicht.',
    },
    map: {
      title: 'Was Google erhält',
      text: 'Zeigt der Tab „Karte“ die Karte von Google, sieht Google, welches Gebiet du ansiehst. Die Schalter für Online-Daten ändern daran nichts.',
    },
    backup: {
      title: 'Backups',
      text: 'Unter Android ist Duskline vom automatischen Cloud-Backup ausgenommen. Auf dem iPhone kann dein iCloud- oder Computer-Backup die Daten enthalten. Ein exportiertes Backup ist unverschlüsselt und geht nur dorthin, wohin du es sendest.',
    },
  },
  sources: {
    title: 'Datenquellen und Lizenzen',
    bundled: 'In der App',
    live: 'Online-Daten',
    software: 'Schriften und Software',
    error: {
      glow: 'Typischer Fehler: {{value}}\u00a0mag/arcsec²',
      clouds: 'Typischer Fehler: {{value}} Prozentpunkte',
    },
    dataset: {
      parks: 'Parks und Sternenorte',
      australianParks: 'Parks in Australien',
      towns: 'Städte',
      glow: 'Lichtverschmutzung',
      clouds: 'Übliche Bewölkung',
      land: 'Landflächen und Länder',
      countryNames: 'Ländernamen',
      elevation: 'Geländehöhe',
      timeZones: 'Zeitzonen',
      stars: 'Sterne und Sternbilder',
      skyGuide: 'Fernglasobjekte und Meteorströme',
      moon: 'Mondoberfläche',
    },
    basis: {
      publishedData: 'Veröffentlichte Daten',
      modelWritten: 'Von einem KI-Modell verfasst, kann also Fehler enthalten',
      satelliteImage: 'Aus einem Satellitenbild geschätzt',
      satelliteRadiance: 'Aus Satellitenmessungen geschätzt',
      climateEstimate: 'Klimaschätzungen eines KI-Modells, keine Wetteraufzeichnungen',
      weatherRecords: 'Aus Wetteraufzeichnungen geschätzt',
    },
    weather: {
      title: 'Prognose und Rauch',
      text: 'Von Open-Meteo, mit Luftqualitätsdaten des Copernicus Atmosphere Monitoring Service. Duskline mittelt und mischt die Werte.',
    },
    parks: {
      title: 'Meldungen und Infos zu US-Parks',
      text: 'Meldungen, Veranstaltungstermine und Himmelsmessungen stammen vom US National Park Service. Beobachtungsplätze, Saisonzeiten und Zugangshinweise hat ein KI-Modell verfasst.',
    },
    aurora: {
      title: 'Polarlicht',
      text: 'Aus dem OVATION-Modell des Space Weather Prediction Center der NOAA.',
    },
    credits: {
      title: 'Mit Dank an',
      text: 'Cinzel, Playfair Display und Inter (SIL Open Font License), Ionicons und Astronomy Engine (MIT) sowie das World Magnetic Model. Die Übersetzungen hat ein KI-Modell verfasst.',
    },
  },
};
