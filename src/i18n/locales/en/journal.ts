export const journal = {
  title: 'Journal',
  privateOverline: 'Only on this phone',
  // Above the title. `formattedCount` is the count with digit grouping.
  countOverline_one: '{{formattedCount}} entry',
  countOverline_other: '{{formattedCount}} entries',
  // A small button beside the title.
  add: 'Add',
  addEntry: 'Add an entry',
  empty: {
    title: 'Remember your nights',
    message: 'Keep notes and photos of what you saw. They never leave your phone.',
    importBackup: 'Import a backup',
  },
  search: {
    label: 'Search entries',
    noResults: 'No entry matches “{{query}}”. Try fewer words, a place or a year.',
  },
  draft: {
    // Heads the card of an entry, or of changes to one, that the user has not saved yet.
    unfinished: 'Unfinished draft',
    resume: 'Continue writing',
    kept: 'Kept as a draft',
    failed:
      'Your draft can’t be stored. Your text is still here: free up space on your phone, then try again.',
  },
  photoCount_one: '{{count}} photo',
  photoCount_other: '{{count}} photos',
  editor: {
    newTitle: 'New entry',
    editTitle: 'Your entry',
    // Below the date of the evening on which the night began.
    night: 'Date',
    place: 'Place',
    choosePlace: 'Choose a place',
    moonLit: '{{percent}} lit',
    notes: 'Notes',
    notesPlaceholder: 'What did you see?',
    noteLength: '{{length}} of {{maxLength}} characters',
    notesTooLong:
      '{{length}} of {{maxLength}} characters. Shorten the notes to save them. Your draft keeps the whole text.',
    empty: 'Write a note, add a photo or choose a place first.',
    saved: 'Entry saved',
    diskFull: 'Your phone is out of space. Nothing was lost: free up some space, then try again.',
    notFoundTitle: 'Entry not found',
    notFound: 'This entry has been deleted. Go back to see the rest of your journal.',
  },
  deleteEntry: {
    action: 'Delete entry',
    title: 'Delete this entry?',
    message: 'Its notes and photos are removed from Duskline for good. Your photo library isn’t changed.',
    done: 'Entry deleted',
  },
  discardDraft: {
    action: 'Discard draft',
    title: 'Discard this draft?',
    message: 'The notes and photos that you haven’t saved are removed.',
    confirm: 'Discard',
  },
  removePhoto: {
    action: 'Remove photo',
    title: 'Remove this photo?',
    message: 'It is removed from this entry. Your photo library isn’t changed.',
    confirm: 'Remove',
  },
  leave: {
    title: 'Leave without saving?',
    addingPhotos: 'Photos are still being added. If you leave now, the remaining ones are left out.',
    unstored: 'Your latest changes couldn’t be stored. If you leave now, they are lost.',
    confirm: 'Leave anyway',
  },
  datePicker: {
    title: 'Which night?',
    hint: 'A night takes the date of its evening, even after midnight.',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    previousYear: 'Previous year',
    nextYear: 'Next year',
  },
  placePicker: {
    title: 'Where were you?',
    none: 'No place',
  },
  photos: {
    heading: 'Photos · {{current}} of {{max}}',
    add: 'Add photos',
    // Names one photo of an entry.
    position: 'Photo {{position}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
    // Below a small square that stands for a photo whose file is gone.
    missing: 'Photo missing',
    missingMessage:
      'This photo’s file is no longer on this phone. Your notes are safe. Importing a backup that has the photo brings it back.',
    removeTint: 'Show without red tint',
    restoreTint: 'Tint red again',
    problem: {
      tooMany: 'An entry holds up to {{max}} photos, so the rest weren’t added.',
      oversized: 'A photo wasn’t added because it is larger than {{maxMegabytes}} MB.',
      unreadable:
        'A photo couldn’t be read and wasn’t added. If it is stored in the cloud, download it first.',
      diskFull: 'A photo wasn’t added because your phone is out of space. Your notes are still here.',
    },
  },
} as const;
