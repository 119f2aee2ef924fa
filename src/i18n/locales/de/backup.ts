import type { Translation } from '../../translation';
import type { en } from '../en';

export const backup: Translation<typeof en.backup> = {
  title: 'Backup',
  intro:
    'Duskline hat keine Konten, also haben wir keine Kopie deines Tagebuchs. Mit einem Backup nimmst du es aufs neue Handy mit oder stellst es nach einem Verlust wieder her.',
  megabytes: '{{value}}\u00a0MB',
  keepOpen: 'Lass diese Seite geöffnet, bis alles fertig ist.',
  export: {
    title: 'Exportieren',
    message: 'Packt Tagebuch, Fotos, gespeicherte Orte und Einstellungen in eine ZIP-Datei.',
    caution: 'Die Datei ist unverschlüsselt und verrät, wo deine Plätze liegen. Bewahre sie sicher auf.',
    action: 'Backup exportieren',
    withoutPhotos: 'Ohne Fotos exportieren',
    running: 'Export läuft\u00a0… {{percent}}',
    done: 'Backup erstellt ({{size}})',
    doneHint: 'Falls du das Teilen-Menü geschlossen hast, ohne die Datei zu speichern, exportiere erneut.',
    missingPhotos_one: '{{count}} Foto ist nicht mehr auf diesem Handy und fehlt daher im Backup.',
    missingPhotos_other: '{{count}} Fotos sind nicht mehr auf diesem Handy und fehlen daher im Backup.',
    problem: {
      noSpace: 'Auf deinem Handy ist kein Platz für das Backup. Gib Speicher frei und versuche es erneut.',
      oversized: 'Dein Tagebuch ist zu groß für ein Backup.',
      failed: 'Das Backup konnte nicht erstellt werden. Deine Daten sind unverändert. Versuche es erneut.',
    },
  },
  import: {
    title: 'Importieren',
    message: 'Ergänzt die Daten auf diesem Handy um ein Backup, ohne Duplikate.',
    caution:
      'Wurde ein Eintrag auf beiden Handys bearbeitet, behältst du beide Fassungen. Ausgeschaltete Online-Daten bleiben aus.',
    action: 'Backup importieren',
    running: 'Import läuft\u00a0… {{percent}}',
    done: 'Backup importiert',
    nothingNew: 'Alles aus diesem Backup ist schon auf diesem Handy.',
    addedEntries_one: '{{count}} Eintrag hinzugefügt',
    addedEntries_other: '{{count}} Einträge hinzugefügt',
    updatedEntries_one: '{{count}} Eintrag aktualisiert',
    updatedEntries_other: '{{count}} Einträge aktualisiert',
    conflicts_one:
      '{{count}} Eintrag wurde auf beiden Handys bearbeitet, daher stehen beide Fassungen im Tagebuch',
    conflicts_other:
      '{{count}} Einträge wurden auf beiden Handys bearbeitet, daher stehen jeweils beide Fassungen im Tagebuch',
    drafts_one: '{{count}} Entwurf hinzugefügt',
    drafts_other: '{{count}} Entwürfe hinzugefügt',
    photos_one: '{{count}} Foto hinzugefügt',
    photos_other: '{{count}} Fotos hinzugefügt',
    places_one: '{{count}} gespeicherter Ort hinzugefügt',
    places_other: '{{count}} gespeicherte Orte hinzugefügt',
    settings: 'Einstellungen wiederhergestellt',
    unchanged: 'Auf diesem Handy wurde nichts geändert.',
    problem: {
      foreign: 'Diese Datei ist kein Duskline-Backup. Wähle die ZIP-Datei, die Duskline exportiert hat.',
      damaged:
        'Dieses Backup ist beschädigt oder unvollständig. Kopiere es erneut oder exportiere ein neues.',
      newer:
        'Dieses Backup stammt aus einer neueren Duskline-Version. Aktualisiere die App und versuche es erneut.',
      oversized: 'Diese Datei ist zu groß für den Import.',
      unsafePath: 'Diese ZIP-Datei ist unsicher: Sie enthält Dateien, die aus ihrem Ordner hinaus verweisen.',
      unsupportedZip:
        'Diese ZIP-Datei hat ein Passwort oder ist ungewöhnlich komprimiert. Entpacke sie und packe sie mit den Standardoptionen neu.',
      severalBackups: 'Diese ZIP-Datei enthält mehrere Backups. Packe und importiere sie einzeln.',
      noSpace: 'Auf deinem Handy ist kein Platz für dieses Backup. Gib Speicher frei und versuche es erneut.',
      failed:
        'Das Backup konnte nicht importiert werden. Prüfe, ob die Datei auf diesem Handy liegt, und versuche es erneut.',
    },
  },
  limits:
    'Möglich sind insgesamt {{archiveGigabytes}}\u00a0GB, {{fileCount}} Dateien, {{photoMegabytes}}\u00a0MB pro Foto und {{dataMegabytes}}\u00a0MB Text.',
};
