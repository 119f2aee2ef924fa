import type { Translation } from '../../translation';
import type { en } from '../en';

export const origin: Translation<typeof en.origin> = {
  welcome: {
    title: 'Encuentra tu cielo más oscuro',
    message:
      'Con tu ubicación, Duskline busca los lugares más oscuros a tu alcance y puntúa cada noche de las próximas dos semanas.',
    privacy: 'Tu posición se queda en este teléfono. Los pronósticos se piden por zonas.',
    offline: 'La Luna, la oscuridad y el brillo del cielo se calculan sin señal.',
    noAccount: 'Sin cuenta, sin anuncios, sin rastreo.',
    chooseTown: 'Elegir una localidad',
  },
  title: 'Punto de partida',
  useLocation: 'Usar mi ubicación',
  locating: 'Buscando tu ubicación…',
  denied: 'Duskline no tiene acceso a tu ubicación. Busca una localidad como punto de partida.',
  unavailable: 'No se encontró tu posición. Comprueba que la ubicación esté activada o busca una localidad.',
  hint: '«Esta noche» muestra los lugares más oscuros dentro de esta distancia en línea recta.',
};
