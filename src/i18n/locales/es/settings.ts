import type { Translation } from '../../translation';
import type { en } from '../en';

export const settings: Translation<typeof en.settings> = {
  nightVision: {
    title: 'Visión nocturna',
    off: 'No',
    on: 'Sí',
    auto: 'De noche',
    autoHint:
      'La pantalla se pone roja al anochecer y vuelve a la normalidad al amanecer. Lugar de referencia: {{place}}.',
    autoNeedsPlace: 'Elige un punto de partida en «Esta noche» para que Duskline sepa cuándo anochece.',
  },
  planning: 'Planificación',
  units: { title: 'Unidades', system: 'Según el teléfono', metric: 'Métricas', imperial: 'Imperiales' },
  language: { title: 'Idioma', system: 'Según el teléfono' },
  home: {
    title: 'Lugar principal',
    origin: 'Punto de partida',
    hint: 'Tu reloj y la visión nocturna automática usan el lugar principal. Puede ser cualquier lugar guardado.',
  },
  feeds: {
    title: 'Datos en línea',
    updated: 'Actualizado {{age}}',
    never: 'Aún sin descargar',
    note: 'Con los cuatro desactivados, Duskline no envía nada a su servidor. Google ve la zona que miras en su mapa.',
    forecast: {
      title: 'Pronóstico de nubes',
      sends: 'Envía una zona, nunca tu posición',
      off: 'Desactivado: se usa la nubosidad habitual',
    },
    smoke: {
      title: 'Humo',
      sends: 'Envía una zona, nunca tu posición',
      off: 'Desactivado: sin datos de humo',
    },
    alerts: {
      title: 'Avisos e información de parques',
      sends: 'Envía el código de un parque de EE. UU.',
      off: 'Desactivado: sin datos de cierres',
    },
    aurora: {
      title: 'Auroras',
      sends: 'Pide el mapa de todo el mundo',
      off: 'Desactivado: sin datos de auroras',
    },
  },
  yourData: 'Tus datos',
  about: 'Acerca de',
  backup: { title: 'Copia de seguridad', subtitle: 'Lleva tus lugares y tu diario a otro teléfono' },
  version: 'Duskline {{version}}',
  redScreen: {
    title: 'Todo el teléfono en rojo',
    intro:
      'Tus ojos tardan una media hora en adaptarse a la oscuridad, y basta una pantalla blanca para perder esa adaptación. Tu teléfono puede teñir todas las apps.',
    platform: 'Teléfono',
    ios: {
      name: 'iPhone',
      step1:
        'Abre Ajustes (o Configuración) y entra en Accesibilidad, Pantalla y tamaño del texto y Filtros de color.',
      step2: 'Activa Filtros de color y elige Tinte de color.',
      step3: 'Desliza Intensidad y Tono del todo hacia la derecha.',
      step4:
        'Vuelve a Accesibilidad, abre Función rápida (o Atajo de accesibilidad) y elige Filtros de color.',
      step5: 'A partir de ahora, pulsa tres veces el botón lateral para activar o desactivar el rojo.',
      note: 'Reducir punto blanco, en Pantalla y tamaño del texto, atenúa aún más la pantalla.',
    },
    android: {
      name: 'Android',
      step1: 'Abre Ajustes (o Configuración), entra en Pantalla y activa Tema oscuro.',
      step2:
        'En Pantalla, abre Luz nocturna. En algunos teléfonos se llama Protector de la vista o Modo de lectura.',
      step3: 'Actívala y desliza la intensidad hasta el tono más cálido.',
      step4: 'Abre Accesibilidad y activa Atenuación extra.',
      step5: 'Añade Luz nocturna y Atenuación extra a los Ajustes rápidos para tenerlas a un gesto.',
      note: 'La mayoría de los Android llegan a un ámbar intenso, no al rojo puro. Una lámina roja sobre la pantalla hace el resto.',
    },
  },
  scoreGuide: {
    title: 'Cómo se calcula la puntuación',
    intro:
      'Cada noche recibe de 0 a 100 puntos: cuatro factores de hasta 25 cada uno, medidos durante las horas de oscuridad total.',
    moon: {
      title: 'Luna',
      text: 'Puntuación máxima con luna nueva o con la Luna bajo el horizonte. Cuanto más llena esté y más tiempo pase en el cielo, menos puntos.',
    },
    cloud: {
      title: 'Nubes',
      text: 'Puntuación máxima con cielo despejado. El pronóstico cuenta por completo durante cuatro noches y luego cede peso a la nubosidad habitual de la época. Desde la décima noche solo cuenta la nubosidad habitual.',
    },
    glow: {
      title: 'Brillo del cielo',
      text: 'Puntuación máxima lejos de las luces urbanas y cero en el centro de una ciudad. Es una estimación a partir de las luces nocturnas vistas por satélite, no una medición.',
    },
    darkHours: {
      title: 'Horas de oscuridad',
      text: 'Puntuación máxima con ocho horas en las que el Sol esté más de 18° bajo el horizonte.',
    },
    cap: {
      title: 'Qué limita la puntuación',
      text: 'Un solo factor malo arruina la noche. Si un factor baja de 10, el total no puede superar cuatro veces ese factor más 10. El humo denso lo limita a 40. La línea bajo la puntuación indica la causa.',
    },
    ratings: {
      title: 'Valoraciones',
      text: 'Excelente desde 80, Buena desde 60, Regular desde 40 y Mala por debajo. Una noche con un factor inferior a 15 no pasa de Regular.',
    },
    dial: {
      title: 'Cómo leer el dial',
      text: 'El dial va de la puesta a la salida del sol. La banda continua del centro es la oscuridad total, y su tramo más brillante, las mejores horas. El rayado es la luz de la Luna, el arco fino indica cuándo está sobre el horizonte y las barras interiores crecen con las nubes.',
    },
    dipper: {
      title: 'La Osa Menor',
      text: 'Las listas indican cuántas de sus siete estrellas podrás ver con cielo despejado. Donde queda demasiado baja, muestran en su lugar la magnitud límite.',
    },
    unknown: {
      title: 'Lo que no sabe',
      text: 'Los montes y árboles del horizonte, las luces cercanas, la estabilidad del aire y si se permite entrar de noche. Los cierres solo se comprueban en los parques nacionales de EE. UU.',
    },
  },
  privacy: {
    title: 'Privacidad',
    intro: 'Duskline no tiene cuentas, anuncios ni rastreo.',
    device: {
      title: 'Qué se queda en este teléfono',
      text: 'Tu posición, tus lugares guardados, tus viajes, tu diario y tus fotos. Las puntuaciones también se calculan aquí.',
    },
    server: {
      title: 'Qué recibe nuestro servidor',
      text: 'Las cuadrículas del mapa que necesitan pronóstico: de unos 11 km de lado para los sitios guardados y los lugares de EE. UU., y de unos 55 km para los demás lugares y para tu posición. Para los avisos recibe el código del parque. Ve tu dirección de internet para poder responder, pero no la registra.',
    },
    map: {
      title: 'Qué recibe Google',
      text: 'Cuando la pestaña Mapa muestra el mapa de Google, Google ve la zona que estás mirando. Desactivar los datos en línea no lo impide.',
    },
    backup: {
      title: 'Copias de seguridad',
      text: 'En Android, Duskline queda fuera de la copia automática en la nube. En iPhone, tu copia de iCloud o de tu equipo puede incluir sus datos. Las copias que exportas no están cifradas y solo van adonde tú las envíes.',
    },
  },
  sources: {
    title: 'Fuentes de datos y licencias',
    bundled: 'En la app',
    live: 'Datos en línea',
    software: 'Tipografías y software',
    error: {
      glow: 'Error típico: {{value}} mag/arcsec²',
      clouds: 'Error típico: {{value}} puntos porcentuales',
    },
    dataset: {
      parks: 'Parques y lugares de cielo oscuro',
      australianParks: 'Parques de Australia',
      towns: 'Localidades',
      glow: 'Brillo del cielo',
      clouds: 'Nubosidad habitual',
      land: 'Tierra firme y países',
      countryNames: 'Nombres de países',
      elevation: 'Altitud',
      timeZones: 'Zonas horarias',
      stars: 'Estrellas y constelaciones',
      skyGuide: 'Objetos para binoculares y lluvias de meteoros',
      moon: 'La superficie de la Luna',
    },
    basis: {
      publishedData: 'Datos publicados',
      modelWritten: 'Contenido escrito por un modelo de IA; puede tener errores',
      satelliteImage: 'Estimación a partir de una imagen de satélite',
      satelliteRadiance: 'Estimación a partir de mediciones de satélite',
      climateEstimate: 'Estimaciones climáticas escritas por un modelo de IA, no registros meteorológicos',
      weatherRecords: 'Estimación a partir de registros meteorológicos',
    },
    weather: {
      title: 'Pronóstico y humo',
      text: 'De Open-Meteo, con la calidad del aire del Servicio de Vigilancia Atmosférica de Copernicus. Duskline promedia y combina los valores.',
    },
    parks: {
      title: 'Avisos e información de parques de EE. UU.',
      text: 'Los avisos, las actividades programadas y las mediciones del cielo proceden del Servicio de Parques Nacionales de EE. UU. Los sitios de observación, las temporadas y las notas de acceso los escribió un modelo de IA.',
    },
    aurora: {
      title: 'Auroras',
      text: 'Del modelo OVATION del Centro de Predicción del Clima Espacial de la NOAA.',
    },
    credits: {
      title: 'Agradecimientos',
      text: 'Cinzel, Playfair Display e Inter (SIL Open Font License), Ionicons y Astronomy Engine (MIT) y el Modelo Magnético Mundial. Las traducciones las escribió un modelo de IA.',
    },
  },
};
