import type { Translation } from '../../translation';
import type { en } from '../en';

export const night: Translation<typeof en.night> = {
  previous: 'Noche anterior',
  next: 'Noche siguiente',
  openPlace: 'Todas las noches de este lugar',
  scoreGuide: 'Cómo se calcula la puntuación',
  cloudSource: 'Nubes: {{source}}',
  moonStatus: {
    moonrise: 'Sale: {{time}}',
    moonset: 'Se pone: {{time}}',
    moonUp: 'Visible toda la noche',
    moonDown: 'Oculta toda la noche',
  },
  parts: {
    title: 'Por qué esta puntuación',
    value: '{{value}} / 25',
    name: { moon: 'Luna', cloud: 'Nubes', glow: 'Brillo del cielo', darkHours: 'Oscuridad total' },
    sum: 'Los cuatro factores suman {{total}}.',
    capped: 'Los factores suman {{sum}}, pero uno inferior a 10 limita la noche a {{total}}.',
    smokeCapped: 'Los factores suman {{sum}}, pero el humo denso limita la noche a {{total}}.',
    moonDown: 'La Luna, iluminada al {{lit}}, está bajo el horizonte durante todas las horas más oscuras.',
    moonUp: 'La Luna, iluminada al {{lit}}, está sobre el horizonte durante todas las horas más oscuras.',
    moonPartly:
      'La Luna, iluminada al {{lit}}, está sobre el horizonte el {{share}} de las horas más oscuras.',
    cloud: {
      forecast: 'El pronóstico da un {{cloud}} de nubes en las horas más oscuras.',
      blended:
        'Cerca del {{cloud}} de nubes. El pronóstico pesa un {{weight}}, y la nubosidad habitual, el resto.',
      usual: 'En esta época del año, aquí suele haber cerca del {{cloud}} de nubes.',
    },
    glow: 'El cielo en el cenit ronda las {{magnitude}} mag/arcsec²: clase {{bortleClass}} en la escala de Bortle, donde 1 es lo más oscuro y 9 lo más brillante.',
    glowAssumed: 'Se supone un cielo natural de {{magnitude}} mag/arcsec².',
    darkness:
      'El Sol está más de 18° bajo el horizonte durante {{duration}}. Con ocho horas se obtienen los 25 puntos.',
    noDarkness:
      'El Sol no llega a bajar 18° del horizonte. La Luna y las nubes se puntúan en las dos horas en torno a la medianoche.',
  },
  basis: {
    satelliteImage:
      'El brillo del cielo es una estimación a partir de una imagen de satélite de las luces nocturnas ({{period}}), no una medición.',
    satelliteRadiance:
      'El brillo del cielo es una estimación a partir de datos de satélite de las luces nocturnas ({{period}}), no una medición.',
    glowAssumed: 'El brillo del cielo es un valor supuesto: no hay datos de luces nocturnas de este lugar.',
    climateEstimate:
      'La nubosidad habitual es una estimación del clima local, no procede de registros meteorológicos.',
    weatherRecords:
      'La nubosidad habitual es una estimación a partir de registros meteorológicos ({{period}}).',
  },
  times: {
    title: 'Horarios',
    zone: 'Hora local del lugar ({{offset}}).',
    sunset: 'Puesta del sol',
    civilDusk: 'Fin del crepúsculo civil',
    darknessStart: 'Inicio de oscuridad total',
    darknessEnd: 'Fin de oscuridad total',
    civilDawn: 'Inicio del crepúsculo civil',
    sunrise: 'Salida del sol',
    moonrise: 'Salida de la Luna',
    moonset: 'Puesta de la Luna',
  },
  unknown: {
    title: 'Lo que no sabemos',
    usual:
      'Para esta noche no cuenta ningún pronóstico, así que el cielo real puede estar mucho más despejado o más nublado.',
    blended: 'A tantos días, el pronóstico suele cambiar. Vuelve a consultarlo cuando falte menos.',
    smoke: 'No hay datos de humo para esta noche.',
    horizon: 'No se tienen en cuenta montes, árboles ni luces cercanas.',
  },
};
