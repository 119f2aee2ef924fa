import type { Translation } from '../../translation';
import type { en } from '../en';

export const common: Translation<typeof en.common> = {
  appName: 'Duskline',
  back: 'Atrás',
  cancel: 'Cancelar',
  clear: 'Borrar',
  close: 'Cerrar',
  delete: 'Eliminar',
  loading: 'Cargando',
  openSystemSettings: 'Abrir ajustes del teléfono',
  retry: 'Reintentar',
  save: 'Guardar',
  settings: 'Ajustes',
  nightVisionOn: 'Activar la visión nocturna',
  nightVisionOff: 'Desactivar la visión nocturna',
  actionFailed:
    'No funcionó y no se cambió nada. Comprueba que el teléfono tenga espacio libre y vuelve a intentarlo.',
  nearTown: 'Cerca de {{town}}',
  radius: 'Radio de búsqueda',
  tabs: { tonight: 'Esta noche', browse: 'Explorar', map: 'Mapa', saved: 'Guardados', journal: 'Diario' },
  placeKind: {
    nationalPark: 'Parque nacional',
    protectedArea: 'Área protegida',
    darkSite: 'Lugar de cielo oscuro',
    town: 'Localidad',
    userSpot: 'Tu sitio',
    point: 'Ubicación',
  },
  search: {
    shortLabel: 'Buscar',
    label: 'Buscar parques y localidades',
    noResultsTitle: 'Sin resultados',
    noResults:
      'Ningún parque ni localidad coincide con «{{query}}». Revisa cómo se escribe o prueba con una ciudad cercana más grande.',
    resultCount_one: '{{count}} resultado',
    resultCount_other: '{{count}} resultados',
  },
  placeNotFound: {
    title: 'Lugar no encontrado',
    message: 'Este lugar se eliminó o no está en esta versión de Duskline.',
  },
  crash: {
    title: 'Algo salió mal',
    message: 'Tus lugares guardados y tu diario siguen en este teléfono.',
    newerData:
      'Tus datos se guardaron con una versión más reciente de Duskline. Actualiza la app para abrirlos.',
    restart: 'Reiniciar',
  },
};
