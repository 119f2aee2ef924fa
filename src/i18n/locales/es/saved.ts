import type { Translation } from '../../translation';
import type { en } from '../en';

export const saved: Translation<typeof en.saved> = {
  title: 'Guardados',
  count_one: '{{count}} lugar',
  count_other: '{{count}} lugares',
  add: 'Añadir',
  addPlace: 'Añadir un lugar',
  home: 'Principal',
  filter: 'Buscar un lugar guardado',
  noMatch: 'Ningún lugar guardado coincide con «{{query}}».',
  empty: {
    overline: 'Aún no hay lugares',
    title: 'Guarda tus cielos oscuros',
    message: 'Guarda tu patio, un mirador o un parque y entérate cuando se acerque una buena noche.',
  },
  name: {
    label: 'Nombre',
    placeholder: 'p.\u00a0ej., Mi patio',
    empty: 'Escribe un nombre con al menos un carácter visible.',
    tooLong: 'Acorta el nombre a {{max}} caracteres o menos.',
  },
  options: {
    open: 'Opciones de {{place}}',
    threshold: 'Puntuación para recordar',
    thresholdValue: '{{threshold}} o más',
    thresholdHint: 'Los recordatorios llegan a mediodía, y nunca más de uno al día.',
    rename: 'Cambiar nombre',
    home: 'Lugar principal',
    homeHint: 'Para el reloj y la visión nocturna automática',
    cancelTrip: 'Cancelar el viaje',
  },
  delete: {
    title: '¿Eliminar «{{place}}»?',
    message: 'Se cancelarán sus recordatorios y su viaje. Las entradas de tu diario se conservan.',
    done: 'Se eliminó «{{place}}».',
  },
  reminder: {
    on: 'Avisarme con {{threshold}} o más',
    off: 'Sin recordatorios',
    unavailable: 'Recordatorios no disponibles',
    spoken: '{{state}}: {{place}}',
    denied: 'Las notificaciones de Duskline están desactivadas, así que no recibirás recordatorios.',
    unreachable: {
      glow: 'Por el brillo del cielo, este lugar no pasa de {{maxTotal}}, así que nunca llega a {{threshold}}.',
      glowCap:
        'Por el brillo del cielo, este lugar no pasa de {{maxTotal}}, así que nunca llega a {{threshold}}. Aquí casi todas las noches puntúan parecido: con un valor más bajo recibirás recordatorios a menudo.',
      usualCloud:
        'Con el pronóstico desactivado, este lugar no pasa de {{maxTotal}}, así que nunca llega a {{threshold}}.',
    },
    useThreshold: 'Usar {{threshold}}',
  },
  notification: {
    channel: 'Recordatorios de noches',
    tonightTitle: 'Esta noche: {{place}}',
    laterTitle: '{{date}}: {{place}}',
    tripTitle: 'Tu viaje: {{place}}',
    score: {
      forecast: '{{total}} de 100 según el pronóstico de nubes.',
      blended: '{{total}} de 100 al combinar el pronóstico y la nubosidad habitual.',
      usual: '{{total}} de 100 solo con la nubosidad habitual.',
    },
    others_one: '{{count}} lugar guardado más también promete.',
    others_other: '{{count}} lugares guardados más también prometen.',
  },
  trip: {
    upcoming: 'Vas a ir · {{night}}',
    past: 'Tu viaje · {{night}}',
    scoreRose: 'La puntuación subió de {{from}} a {{to}}.',
    scoreFell: 'La puntuación bajó de {{from}} a {{to}}.',
    newClosures_one: 'Nuevo cierre:',
    newClosures_other: '{{count}} cierres nuevos:',
    liftedClosures_one: 'Se levantó un cierre.',
    liftedClosures_other: 'Se levantaron {{count}} cierres.',
    acknowledge: 'Entendido',
    journalPrompt: '¿Qué tal la noche? Anota lo que viste antes de que se te olvide.',
    writeEntry: 'Anotar en el diario',
    dismiss: 'No, gracias',
    more_one: '{{count}} viaje más en Guardados',
    more_other: '{{count}} viajes más en Guardados',
  },
  addSpot: {
    ownSpot: 'O añade tu propio sitio',
    usePosition: 'Donde estoy ahora',
    usePositionHint: 'Funciona sin señal',
    useMap: 'Elegir en el mapa',
    useMapHint: 'Mantén pulsado el sitio en el mapa',
    denied: 'Duskline no tiene acceso a tu ubicación. Permítelo o añade el sitio de otra forma.',
    unavailable:
      'No se encontró tu posición. Comprueba que la ubicación esté activada o añade el sitio de otra forma.',
    privacy:
      'Tus sitios se quedan en este teléfono. Los pronósticos se piden para una posición redondeada a {{distance}}, aproximadamente.',
    change: 'Elegir otro lugar',
    fromTown: 'A {{offset}} de {{town}}',
    save: 'Guardar lugar',
    saved: 'Se guardó «{{place}}».',
    alreadySaved: 'Este lugar ya está en Guardados.',
    water:
      'Este punto parece estar en el agua. Si no es así, revisa los signos y que la latitud vaya primero.',
    discard: { title: '¿Descartar este lugar?', message: 'Aún no se ha guardado.', confirm: 'Descartar' },
  },
  coordinates: {
    label: 'Latitud y longitud',
    hint: 'Por ejemplo, 44.4287, −110.5885 o 44°25′43″N 110°35′19″O, o un enlace de mapa.',
    preview: 'Ver este sitio',
    position: '{{lat}}°\u00a0{{latDirection}}, {{lon}}°\u00a0{{lonDirection}}',
    problem: {
      empty: 'Escribe una latitud y una longitud, como 44.4287, −110.5885.',
      incomplete: 'Solo hay un valor. Escribe la latitud y después la longitud.',
      ambiguous:
        'Estos números se pueden leer de varias formas. Separa la latitud y la longitud con punto y coma, como en 48,137; 11,575.',
      unreadable: 'Duskline no puede leer estas coordenadas. Prueba con el formato 44.4287, −110.5885.',
      linkWithoutCoordinates:
        'Este enlace no contiene coordenadas. Ábrelo en tu app de mapas y cópialas desde allí.',
      latitudeRange: 'La latitud debe estar entre 90° sur y 90° norte. Comprueba que vaya primero.',
      longitudeRange: 'La longitud debe estar entre 180° oeste y 180° este.',
      minutesRange: 'Los minutos y los segundos deben ser menores que 60.',
      sameAxis: 'Un valor debe ser norte o sur, y el otro, este u oeste.',
      signConflict: 'Usa el signo menos o la letra del punto cardinal, no ambos.',
      ambiguousLetter: '«O» puede ser este u oeste según el idioma. Usa E o W.',
    },
  },
};
