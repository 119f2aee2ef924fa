import type { Translation } from '../../translation';
import type { en } from '../en';

export const backup: Translation<typeof en.backup> = {
  title: 'Copia de seguridad',
  intro:
    'Duskline no tiene cuentas, así que no guardamos tu diario. Con una copia de seguridad puedes llevarlo a otro teléfono o recuperarlo si lo pierdes.',
  megabytes: '{{value}} MB',
  keepOpen: 'Deja esta pantalla abierta hasta que termine.',
  export: {
    title: 'Exportar',
    message: 'Reúne tu diario, tus fotos, tus lugares guardados y tus ajustes en un archivo zip.',
    caution: 'El archivo no está cifrado y revela dónde están tus sitios. Guárdalo en un lugar privado.',
    action: 'Exportar una copia',
    withoutPhotos: 'Exportar sin fotos',
    running: 'Exportando… {{percent}}',
    done: 'Copia creada ({{size}})',
    doneHint: 'Si cerraste el menú de compartir sin guardar el archivo, vuelve a exportar.',
    missingPhotos_one: '{{count}} foto ya no está en este teléfono, así que no se incluye en la copia.',
    missingPhotos_other: '{{count}} fotos ya no están en este teléfono, así que no se incluyen en la copia.',
    problem: {
      noSpace: 'La copia no cabe en tu teléfono. Libera espacio y vuelve a intentarlo.',
      oversized: 'Tu diario supera el tamaño máximo de una copia.',
      failed: 'No se pudo crear la copia. Tus datos siguen intactos. Vuelve a intentarlo.',
    },
  },
  import: {
    title: 'Importar',
    message: 'Añade una copia a lo que ya hay en este teléfono, sin duplicados.',
    caution:
      'Si una entrada se editó en los dos teléfonos, se conservan ambas versiones. Los datos en línea desactivados siguen desactivados.',
    action: 'Importar una copia',
    running: 'Importando… {{percent}}',
    done: 'Copia importada',
    nothingNew: 'Todo lo que contiene esta copia ya está en este teléfono.',
    addedEntries_one: '{{count}} entrada añadida',
    addedEntries_other: '{{count}} entradas añadidas',
    updatedEntries_one: '{{count}} entrada actualizada',
    updatedEntries_other: '{{count}} entradas actualizadas',
    conflicts_one: '{{count}} entrada se editó en los dos teléfonos; tu diario tiene ambas versiones',
    conflicts_other: '{{count}} entradas se editaron en los dos teléfonos; tu diario tiene ambas versiones',
    drafts_one: '{{count}} borrador añadido',
    drafts_other: '{{count}} borradores añadidos',
    photos_one: '{{count}} foto añadida',
    photos_other: '{{count}} fotos añadidas',
    places_one: '{{count}} lugar añadido a Guardados',
    places_other: '{{count}} lugares añadidos a Guardados',
    settings: 'Ajustes restaurados',
    unchanged: 'No se cambió nada en este teléfono.',
    problem: {
      foreign: 'Este archivo no es una copia de Duskline. Elige el archivo zip que exportó Duskline.',
      damaged: 'Esta copia está dañada o incompleta. Transfiérela de nuevo o exporta otra.',
      newer:
        'Esta copia se creó con una versión más reciente de Duskline. Actualiza la app y vuelve a intentarlo.',
      oversized: 'Este archivo es demasiado grande para importarlo.',
      unsafePath: 'No es seguro abrir este zip: contiene archivos que apuntan fuera de su propia carpeta.',
      unsupportedZip:
        'Este zip tiene contraseña o usa una compresión poco habitual. Descomprímelo y vuelve a comprimirlo con las opciones estándar.',
      severalBackups: 'Este zip contiene más de una copia. Comprímelas e impórtalas de una en una.',
      noSpace: 'Esta copia no cabe en tu teléfono. Libera espacio y vuelve a intentarlo.',
      failed:
        'No se pudo importar la copia. Comprueba que el archivo esté en este teléfono y vuelve a intentarlo.',
    },
  },
  limits:
    'Los límites son {{archiveGigabytes}} GB en total, {{fileCount}} archivos, {{photoMegabytes}} MB por foto y {{dataMegabytes}} MB de texto.',
};
