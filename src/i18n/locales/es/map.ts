import type { Translation } from '../../translation';
import type { en } from '../en';

export const map: Translation<typeof en.map> = {
  previousNight: 'Noche anterior',
  nextNight: 'Noche siguiente',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  locate: 'Mostrar mi ubicación',
  myLocation: 'Tu ubicación',
  origin: 'Punto de partida: {{place}}',
  locationDenied: 'Duskline no tiene acceso a tu ubicación.',
  locationUnavailable: 'No se encontró tu posición. Comprueba que la ubicación esté activada.',
  cluster_one: '{{count}} lugar. El mejor: {{name}}, {{score}}',
  cluster_other: '{{count}} lugares. El mejor: {{name}}, {{score}}',
  note: {
    unavailable: 'Mapa básico, sin carreteras',
    offline: 'Sin conexión · mapa básico',
    loading: 'Cargando el mapa detallado…',
    timedOut: 'Falló el mapa detallado · mapa básico',
    wideView: 'Acerca para ver pronósticos',
  },
  legend: { dark: 'Oscuro', bright: 'Brillante · estim.', open: 'Acerca de este mapa' },
  about: {
    scores: 'Marcadores',
    scoresText:
      'Cada marcador muestra la puntuación de un lugar en la noche elegida. Si lleva un número pequeño, agrupa varios lugares y muestra el mejor.',
    forecastText: 'Donde no se ha cargado el pronóstico, se usa la nubosidad habitual.',
    scoreRange: '{{min}}–{{max}}',
    glow: 'Brillo del cielo',
    glowText:
      'Estimado a partir de las luces nocturnas vistas por satélite. Las zonas sin color tienen un cielo casi natural.',
    spots: 'Tus propios sitios',
    spotsText: 'Mantén pulsado cualquier punto del mapa para ver su puntuación y guardarlo.',
    credit: 'Contornos: Natural Earth · Localidades: GeoNames',
  },
  list: {
    open: 'Ver la lista de lugares a la vista',
    title: 'Lugares a la vista',
    count_one: '{{count}} lugar · {{night}}',
    count_other: '{{count}} lugares, de mejor a peor · {{night}}',
    showMore: 'Ver más lugares',
    emptyTitle: 'No hay lugares a la vista',
    empty: 'Aleja el mapa o busca un parque o una localidad.',
  },
  spot: { name: 'Este sitio', fromTown: 'A {{offset}} de {{town}}', save: 'Guardar este sitio' },
};
