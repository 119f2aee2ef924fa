import type { Translation } from '../../translation';
import type { en } from '../en';

export const devices: Translation<typeof en.devices> = {
  noBestHours: 'Sin horas buenas',
  weatherCredit: 'Tiempo: Open-Meteo',
  forecastOverHours: 'Pronóstico de hace +{{hours}} h',
  forecastOverDays_one: 'Pronóstico de hace +{{count}} día',
  forecastOverDays_other: 'Pronóstico de hace +{{count}} días',
  widget: {
    name: 'Mejor cielo',
    description: 'El mejor cielo de esta noche entre tus lugares guardados.',
    emptyTitle: 'Sin lugares',
    emptyMessage: 'Guarda un lugar para ver su cielo.',
    expiredTitle: 'Datos antiguos',
    expiredMessage: 'Abre Duskline para actualizarlos.',
  },
  watch: {
    complicationName: 'Puntuación de hoy',
    complicationDescription: 'El cielo nocturno de tu lugar principal.',
    pagerLabel: 'Noche',
    waitingTitle: 'Aún sin datos',
    waitingMessage: 'Abre Duskline en tu iPhone.',
    emptyTitle: 'Sin lugar principal',
    emptyMessage: 'Elige uno en Duskline, en tu iPhone.',
    expiredTitle: 'Datos antiguos',
    expiredMessage: 'Abre Duskline en tu iPhone para actualizarlos.',
  },
  headset: {
    title: 'Cielos de los parques',
    park: 'Parque',
    night: 'Noche',
    time: 'Hora en el parque',
    enterSky: 'Entrar en el cielo',
    leaveSky: 'Salir del cielo',
    faintestStars: 'Estrellas hasta magnitud {{magnitude}}',
    disclaimer:
      'Simulación de un cielo despejado. El brillo del cielo es una estimación y la Luna está ampliada.',
    failureTitle: 'No se puede mostrar el cielo',
    failureMessage: 'Cierra Duskline y vuelve a abrirlo.',
  },
};
