import type { Translation } from '../../translation';
import type { en } from '../en';

export const journal: Translation<typeof en.journal> = {
  title: 'Journal',
  privateOverline: 'Reste sur ce téléphone',
  countOverline_one: '{{formattedCount}} entrée',
  countOverline_other: '{{formattedCount}} entrées',
  add: 'Écrire',
  addEntry: 'Ajouter une entrée',
  empty: {
    title: 'Gardez trace de vos nuits',
    message: 'Conservez notes et photos de vos observations. Elles ne quittent pas votre téléphone.',
    importBackup: 'Importer une sauvegarde',
  },
  search: {
    label: 'Chercher une entrée',
    noResults:
      'Aucune entrée ne correspond à «\u00a0{{query}}\u00a0». Essayez moins de mots, un lieu ou une année.',
  },
  draft: {
    unfinished: 'Brouillon en cours',
    resume: 'Reprendre',
    kept: 'Brouillon conservé',
    failed:
      'Impossible d’enregistrer le brouillon. Votre texte est toujours là\u00a0: libérez de l’espace, puis réessayez.',
  },
  photoCount_one: '{{count}} photo',
  photoCount_other: '{{count}} photos',
  editor: {
    newTitle: 'Nouvelle entrée',
    editTitle: 'Votre entrée',
    night: 'Date',
    place: 'Lieu',
    choosePlace: 'Choisir un lieu',
    moonLit: 'Éclairée à {{percent}}',
    notes: 'Notes',
    notesPlaceholder: 'Qu’avez-vous vu\u00a0?',
    noteLength: '{{length}} caractères sur {{maxLength}}',
    notesTooLong:
      '{{length}} caractères sur {{maxLength}}. Raccourcissez les notes pour les enregistrer. Le brouillon garde tout le texte.',
    empty: 'Commencez par écrire une note, ajouter une photo ou choisir un lieu.',
    saved: 'Entrée enregistrée',
    diskFull: 'Votre téléphone est plein. Rien n’est perdu\u00a0: libérez de l’espace, puis réessayez.',
    notFoundTitle: 'Entrée introuvable',
    notFound: 'Cette entrée a été supprimée. Revenez en arrière pour voir le reste du journal.',
  },
  deleteEntry: {
    action: 'Supprimer l’entrée',
    title: 'Supprimer cette entrée\u00a0?',
    message:
      'Ses notes et photos seront définitivement retirées de Duskline. Votre photothèque reste intacte.',
    done: 'Entrée supprimée',
  },
  discardDraft: {
    action: 'Supprimer le brouillon',
    title: 'Supprimer ce brouillon\u00a0?',
    message: 'Les notes et photos non enregistrées seront retirées.',
    confirm: 'Supprimer',
  },
  removePhoto: {
    action: 'Retirer la photo',
    title: 'Retirer cette photo\u00a0?',
    message: 'Elle sera retirée de cette entrée. Votre photothèque reste intacte.',
    confirm: 'Retirer',
  },
  leave: {
    title: 'Quitter sans enregistrer\u00a0?',
    addingPhotos:
      'Des photos sont en cours d’ajout. Si vous quittez, les photos restantes ne seront pas ajoutées.',
    unstored:
      'Vos dernières modifications n’ont pas pu être enregistrées. Si vous quittez, elles seront perdues.',
    confirm: 'Quitter quand même',
  },
  datePicker: {
    title: 'Quelle nuit\u00a0?',
    hint: 'Une nuit porte la date de sa soirée, même après minuit.',
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
    previousYear: 'Année précédente',
    nextYear: 'Année suivante',
  },
  placePicker: {
    title: 'Où étiez-vous\u00a0?',
    none: 'Aucun lieu',
  },
  photos: {
    heading: 'Photos · {{current}} sur {{max}}',
    add: 'Ajouter des photos',
    position: 'Photo {{position}} sur {{total}}',
    previous: 'Photo précédente',
    next: 'Photo suivante',
    missing: 'Photo absente',
    missingMessage:
      'Le fichier de cette photo n’est plus sur ce téléphone. Vos notes sont intactes. Importez une sauvegarde qui la contient pour la retrouver.',
    removeTint: 'Voir sans filtre rouge',
    restoreTint: 'Remettre le rouge',
    problem: {
      tooMany: 'Une entrée contient {{max}} photos au plus\u00a0: les autres n’ont pas été ajoutées.',
      oversized: 'Une photo n’a pas été ajoutée, car elle dépasse {{maxMegabytes}}\u00a0Mo.',
      unreadable:
        'Une photo illisible n’a pas été ajoutée. Si elle est dans le cloud, téléchargez-la d’abord.',
      diskFull: 'Une photo n’a pas été ajoutée, car votre téléphone est plein. Vos notes sont toujours là.',
    },
  },
};
