import type { Translation } from '../../translation';
import type { en } from '../en';

export const skyChart: Translation<typeof en.skyChart> = {
  title: 'Dónde mirar',
  chartLabel: 'Carta celeste: {{place}}, {{time}}. «Buscar algo en el cielo» enumera lo que muestra.',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  follow: 'Seguir al teléfono',
  speak: 'Indicaciones por voz',
  clearTarget: 'Dejar de buscar: {{name}}',
  position: '{{direction}} · {{degrees}}° de altura',
  facing: 'Hacia el {{direction}}',
  nightOf: 'Noche del {{date}}',
  belowHorizon: 'Bajo el horizonte',
  belowHorizonAllNight: 'Bajo el horizonte toda la noche',
  showBestTime: 'Ir a {{time}}',
  now: 'Ahora',
  timeLabel: 'Hora de la noche',
  correction: 'Brújula corregida {{degrees}}°. Restablecer',
  status: {
    following:
      'Apunta al cielo con el dorso del teléfono. Si las estrellas no coinciden, arrastra hacia un lado.',
    manual: 'Arrastra para mirar alrededor. Toca un nombre para localizarlo.',
    unavailable:
      'Este teléfono no tiene sensores de movimiento, así que la carta no se mueve. Arrastra para mirar alrededor.',
    daytime: 'Es de día y el Sol oculta estas estrellas. Nunca lo mires directamente.',
  },
  guidance: {
    left_one: 'Gira {{count}} grado a la izquierda',
    left_other: 'Gira {{count}} grados a la izquierda',
    right_one: 'Gira {{count}} grado a la derecha',
    right_other: 'Gira {{count}} grados a la derecha',
    up_one: 'Sube {{count}} grado',
    up_other: 'Sube {{count}} grados',
    down_one: 'Baja {{count}} grado',
    down_other: 'Baja {{count}} grados',
    arrived: 'Justo enfrente: {{name}}',
  },
  list: {
    open: 'Buscar algo en el cielo',
    title: 'En el cielo · {{time}}',
    search: 'Buscar en el cielo',
    categoryLabel: 'Tipo de objeto',
    category: {
      highlights: 'Lo mejor',
      stars: 'Estrellas',
      constellations: 'Constel.',
      sights: 'Binoculares',
    },
    aliases: {
      crux: 'Cruz del Sur',
      ursaMajor: 'El Carro, Carro Mayor',
      ursaMinor: 'Carro Menor',
      polaris: 'Estrella Polar, Estrella del Norte',
    },
    noResults:
      'Nada coincide con «{{query}}». Prueba con un planeta, una estrella brillante o una constelación.',
  },
};
