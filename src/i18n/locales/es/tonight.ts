import type { Translation } from '../../translation';
import type { en } from '../en';

export const tonight: Translation<typeof en.tonight> = {
  dialLabel: 'Noche',
  dialHint: 'Desliza hacia arriba o hacia abajo para recorrer las próximas dos semanas',
  changeOrigin: 'Desde {{place}}, en un radio de {{radius}}. Cambiar',
  darkestWithin: 'Lo más oscuro en {{radius}}',
  nothingWithin: 'Sin parques en {{radius}}',
  nextGoodNight: 'Próxima noche buena: {{date}}',
  alsoInReach: 'También a tu alcance',
  showMore: 'Ver más lugares',
  thisWeekend: 'Este fin de semana',
  darkLand: {
    offset: '{{distance}} al {{direction}}',
    title: 'Zona oscura más cercana',
    here: 'Estás en una zona oscura',
    note: 'Estimación por satélite. Acceso sin comprobar.',
    noDarkness: 'Sin luces urbanas, pero esta noche no hay oscuridad total.',
    limitedBy: 'Aquí el cielo ya es oscuro. {{limit}}.',
    unlimited: 'Aquí el cielo ya es oscuro, y la noche obtiene {{total}} puntos.',
  },
};
