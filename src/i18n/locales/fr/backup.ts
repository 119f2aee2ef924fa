import type { Translation } from '../../translation';
import type { en } from '../en';

export const backup: Translation<typeof en.backup> = {
  title: 'Sauvegarde',
  intro:
    'Duskline fonctionne sans compte\u00a0: nous n’avons donc aucune copie de votre journal. Une sauvegarde le transfère sur un nouveau téléphone ou le rétablit après une perte.',
  megabytes: '{{value}}\u00a0Mo',
  keepOpen: 'Gardez cet écran ouvert jusqu’à la fin.',
  export: {
    title: 'Exporter',
    message: 'Réunit votre journal, vos photos, vos favoris et vos réglages dans un fichier zip.',
    caution: 'Le fichier n’est pas chiffré et révèle où sont vos sites. Gardez-le en lieu sûr.',
    action: 'Exporter une sauvegarde',
    withoutPhotos: 'Exporter sans les photos',
    running: 'Exportation… {{percent}}',
    done: 'Sauvegarde créée ({{size}})',
    doneHint: 'Si vous avez fermé le menu de partage sans enregistrer le fichier, exportez de nouveau.',
    missingPhotos_one: '{{count}} photo n’est plus sur ce téléphone et manque donc à la sauvegarde.',
    missingPhotos_other: '{{count}} photos ne sont plus sur ce téléphone et manquent donc à la sauvegarde.',
    problem: {
      noSpace: 'Votre téléphone manque de place pour la sauvegarde. Libérez de l’espace, puis réessayez.',
      oversized: 'Votre journal est trop volumineux pour une sauvegarde.',
      failed: 'Impossible de créer la sauvegarde. Vos données sont intactes. Réessayez.',
    },
  },
  import: {
    title: 'Importer',
    message: 'Ajoute une sauvegarde au contenu de ce téléphone, sans doublons.',
    caution:
      'Si une entrée a été modifiée sur les deux téléphones, vous gardez les deux versions. Les flux de données désactivés le restent.',
    action: 'Importer une sauvegarde',
    running: 'Importation… {{percent}}',
    done: 'Sauvegarde importée',
    nothingNew: 'Tout le contenu de cette sauvegarde est déjà sur ce téléphone.',
    addedEntries_one: '{{count}} entrée ajoutée',
    addedEntries_other: '{{count}} entrées ajoutées',
    updatedEntries_one: '{{count}} entrée mise à jour',
    updatedEntries_other: '{{count}} entrées mises à jour',
    conflicts_one:
      '{{count}} entrée a été modifiée sur les deux téléphones\u00a0: les deux versions sont dans votre journal',
    conflicts_other:
      '{{count}} entrées ont été modifiées sur les deux téléphones\u00a0: les deux versions sont dans votre journal',
    drafts_one: '{{count}} brouillon ajouté',
    drafts_other: '{{count}} brouillons ajoutés',
    photos_one: '{{count}} photo ajoutée',
    photos_other: '{{count}} photos ajoutées',
    places_one: '{{count}} favori ajouté',
    places_other: '{{count}} favoris ajoutés',
    settings: 'Réglages restaurés',
    unchanged: 'Rien n’a été modifié sur ce téléphone.',
    problem: {
      foreign:
        'Ce fichier n’est pas une sauvegarde Duskline. Choisissez le fichier zip exporté par Duskline.',
      damaged: 'Cette sauvegarde est endommagée ou incomplète. Recopiez-la ou exportez-en une nouvelle.',
      newer:
        'Cette sauvegarde vient d’une version plus récente de Duskline. Mettez l’app à jour, puis réessayez.',
      oversized: 'Ce fichier est trop volumineux pour être importé.',
      unsafePath:
        'Ce fichier zip n’est pas sûr\u00a0: certains de ses fichiers pointent hors de son dossier.',
      unsupportedZip:
        'Ce fichier zip a un mot de passe ou une compression inhabituelle. Décompressez-le, puis recompressez-le avec les options standard.',
      severalBackups:
        'Ce fichier zip contient plusieurs sauvegardes. Compressez-les et importez-les une par une.',
      noSpace: 'Votre téléphone manque de place pour cette sauvegarde. Libérez de l’espace, puis réessayez.',
      failed:
        'Impossible d’importer la sauvegarde. Vérifiez que le fichier est sur ce téléphone, puis réessayez.',
    },
  },
  limits:
    'Les limites sont de {{archiveGigabytes}}\u00a0Go au total, {{fileCount}} fichiers, {{photoMegabytes}}\u00a0Mo par photo et {{dataMegabytes}}\u00a0Mo de texte.',
};
