import type { Translation } from '../../translation';
import type { en } from '../en';

export const journal: Translation<typeof en.journal> = {
  title: 'Tagebuch',
  privateOverline: 'Nur auf diesem Handy',
  countOverline_one: '{{formattedCount}} Eintrag',
  countOverline_other: '{{formattedCount}} Einträge',
  add: 'Neu',
  addEntry: 'Eintrag hinzufügen',
  empty: {
    title: 'Halte deine Nächte fest',
    message: 'Sammle Notizen und Fotos deiner Beobachtungen. Sie bleiben auf deinem Handy.',
    importBackup: 'Backup importieren',
  },
  search: {
    label: 'Einträge suchen',
    noResults:
      'Kein Eintrag passt zu „{{query}}“. Versuche es mit weniger Wörtern, einem Ort oder einem Jahr.',
  },
  draft: {
    unfinished: 'Offener Entwurf',
    resume: 'Weiterschreiben',
    kept: 'Als Entwurf behalten',
    failed:
      'Dein Entwurf lässt sich nicht speichern. Dein Text ist noch da: Gib Speicher frei und versuche es erneut.',
  },
  photoCount_one: '{{count}} Foto',
  photoCount_other: '{{count}} Fotos',
  editor: {
    newTitle: 'Neuer Eintrag',
    editTitle: 'Dein Eintrag',
    night: 'Datum',
    place: 'Ort',
    choosePlace: 'Ort wählen',
    moonLit: '{{percent}} beleuchtet',
    notes: 'Notizen',
    notesPlaceholder: 'Was hast du gesehen?',
    noteLength: '{{length}} von {{maxLength}} Zeichen',
    notesTooLong:
      '{{length}} von {{maxLength}} Zeichen. Kürze die Notizen, um sie zu speichern. Dein Entwurf behält den ganzen Text.',
    empty: 'Schreibe zuerst eine Notiz, füge ein Foto hinzu oder wähle einen Ort.',
    saved: 'Eintrag gespeichert',
    diskFull: 'Dein Speicher ist voll. Nichts ging verloren: Gib Speicher frei und versuche es erneut.',
    notFoundTitle: 'Eintrag nicht gefunden',
    notFound: 'Dieser Eintrag wurde gelöscht. Geh zurück, um dein übriges Tagebuch zu sehen.',
  },
  deleteEntry: {
    action: 'Eintrag löschen',
    title: 'Diesen Eintrag löschen?',
    message:
      'Seine Notizen und Fotos werden endgültig aus Duskline entfernt. Deine Fotomediathek bleibt unverändert.',
    done: 'Eintrag gelöscht',
  },
  discardDraft: {
    action: 'Entwurf verwerfen',
    title: 'Diesen Entwurf verwerfen?',
    message: 'Nicht gespeicherte Notizen und Fotos werden entfernt.',
    confirm: 'Verwerfen',
  },
  removePhoto: {
    action: 'Foto entfernen',
    title: 'Dieses Foto entfernen?',
    message: 'Es wird aus diesem Eintrag entfernt. Deine Fotomediathek bleibt unverändert.',
    confirm: 'Entfernen',
  },
  leave: {
    title: 'Ohne Speichern verlassen?',
    addingPhotos:
      'Es werden noch Fotos hinzugefügt. Wenn du den Eintrag jetzt verlässt, fehlen die restlichen.',
    unstored:
      'Deine letzten Änderungen ließen sich nicht speichern. Wenn du den Eintrag jetzt verlässt, gehen sie verloren.',
    confirm: 'Trotzdem verlassen',
  },
  datePicker: {
    title: 'Welche Nacht?',
    hint: 'Eine Nacht trägt das Datum ihres Abends, auch nach Mitternacht.',
    previousMonth: 'Vorheriger Monat',
    nextMonth: 'Nächster Monat',
    previousYear: 'Vorheriges Jahr',
    nextYear: 'Nächstes Jahr',
  },
  placePicker: {
    title: 'Wo warst du?',
    none: 'Kein Ort',
  },
  photos: {
    heading: 'Fotos · {{current}} von {{max}}',
    add: 'Fotos hinzufügen',
    position: 'Foto {{position}} von {{total}}',
    previous: 'Vorheriges Foto',
    next: 'Nächstes Foto',
    missing: 'Foto fehlt',
    missingMessage:
      'Die Datei dieses Fotos ist nicht mehr auf diesem Handy. Deine Notizen sind sicher. Ein Backup, das das Foto enthält, bringt es beim Import zurück.',
    removeTint: 'Ohne Rotfilter zeigen',
    restoreTint: 'Wieder rot färben',
    problem: {
      tooMany: 'Ein Eintrag fasst bis zu {{max}} Fotos, die übrigen wurden nicht hinzugefügt.',
      oversized: 'Ein Foto wurde nicht hinzugefügt, weil es größer als {{maxMegabytes}}\u00a0MB ist.',
      unreadable:
        'Ein Foto war nicht lesbar und wurde nicht hinzugefügt. Liegt es in der Cloud, lade es zuerst herunter.',
      diskFull: 'Ein Foto wurde nicht hinzugefügt, weil dein Speicher voll ist. Deine Notizen sind noch da.',
    },
  },
};
