import type { Translation } from '../../translation';
import type { en } from '../en';

export const journal: Translation<typeof en.journal> = {
  title: 'Diario',
  privateOverline: 'Solo en este teléfono',
  countOverline_one: '{{formattedCount}} entrada',
  countOverline_other: '{{formattedCount}} entradas',
  add: 'Añadir',
  addEntry: 'Añadir una entrada',
  empty: {
    title: 'Recuerda tus noches',
    message: 'Guarda notas y fotos de lo que viste. Nunca salen de tu teléfono.',
    importBackup: 'Importar una copia',
  },
  search: {
    label: 'Buscar entradas',
    noResults: 'Ninguna entrada coincide con «{{query}}». Prueba con menos palabras, un lugar o un año.',
  },
  draft: {
    unfinished: 'Borrador sin terminar',
    resume: 'Seguir escribiendo',
    kept: 'Guardado como borrador',
    failed:
      'No se puede guardar el borrador. Tu texto sigue aquí: libera espacio en el teléfono y vuelve a intentarlo.',
  },
  photoCount_one: '{{count}} foto',
  photoCount_other: '{{count}} fotos',
  editor: {
    newTitle: 'Nueva entrada',
    editTitle: 'Tu entrada',
    night: 'Fecha',
    place: 'Lugar',
    choosePlace: 'Elegir un lugar',
    moonLit: 'Iluminada al {{percent}}',
    notes: 'Notas',
    notesPlaceholder: '¿Qué viste?',
    noteLength: '{{length}} de {{maxLength}} caracteres',
    notesTooLong:
      '{{length}} de {{maxLength}} caracteres. Acorta las notas para guardarlas. El borrador conserva todo el texto.',
    empty: 'Primero escribe una nota, añade una foto o elige un lugar.',
    saved: 'Entrada guardada',
    diskFull: 'No queda espacio en el teléfono. No se perdió nada: libera espacio y vuelve a intentarlo.',
    notFoundTitle: 'Entrada no encontrada',
    notFound: 'Esta entrada se eliminó. Vuelve atrás para ver el resto de tu diario.',
  },
  deleteEntry: {
    action: 'Eliminar entrada',
    title: '¿Eliminar esta entrada?',
    message: 'Sus notas y fotos se eliminarán de Duskline para siempre. Tu galería de fotos no cambia.',
    done: 'Entrada eliminada',
  },
  discardDraft: {
    action: 'Descartar borrador',
    title: '¿Descartar este borrador?',
    message: 'Se eliminarán las notas y las fotos que no hayas guardado.',
    confirm: 'Descartar',
  },
  removePhoto: {
    action: 'Quitar foto',
    title: '¿Quitar esta foto?',
    message: 'Se quitará de esta entrada. Tu galería de fotos no cambia.',
    confirm: 'Quitar',
  },
  leave: {
    title: '¿Salir sin guardar?',
    addingPhotos: 'Aún se están añadiendo fotos. Si sales ahora, las que faltan no se añadirán.',
    unstored: 'No se pudieron guardar tus últimos cambios. Si sales ahora, se perderán.',
    confirm: 'Salir igualmente',
  },
  datePicker: {
    title: '¿Qué noche?',
    hint: 'Cada noche lleva la fecha del día en que empieza, incluso pasada la medianoche.',
    previousMonth: 'Mes anterior',
    nextMonth: 'Mes siguiente',
    previousYear: 'Año anterior',
    nextYear: 'Año siguiente',
  },
  placePicker: { title: '¿Dónde estuviste?', none: 'Sin lugar' },
  photos: {
    heading: 'Fotos · {{current}} de {{max}}',
    add: 'Añadir fotos',
    position: 'Foto {{position}} de {{total}}',
    previous: 'Foto anterior',
    next: 'Foto siguiente',
    missing: 'Falta la foto',
    missingMessage:
      'El archivo de esta foto ya no está en este teléfono. Tus notas están a salvo. Para recuperarla, importa una copia que la contenga.',
    removeTint: 'Ver sin filtro rojo',
    restoreTint: 'Volver al filtro rojo',
    problem: {
      tooMany: 'Una entrada admite hasta {{max}} fotos, así que no se añadieron las demás.',
      oversized: 'No se añadió una foto porque ocupa más de {{maxMegabytes}} MB.',
      unreadable: 'No se pudo leer una foto y no se añadió. Si está en la nube, descárgala primero.',
      diskFull: 'No se añadió una foto porque no queda espacio en el teléfono. Tus notas siguen aquí.',
    },
  },
};
