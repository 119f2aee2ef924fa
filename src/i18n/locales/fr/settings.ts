import type { Translation } from '../../translation';
import type { en } from '../en';

export const settings: Translation<typeof en.settings> = {
  nightVision: {
    title: 'Vision nocturne',
    off: 'Non',
    on: 'Oui',
    auto: 'La nuit',
    autoHint: 'Passe au rouge du crépuscule à l’aube. Lieu de référence\u00a0: {{place}}.',
    autoNeedsPlace:
      'Choisissez un point de départ dans «\u00a0Ce soir\u00a0» pour que Duskline sache quand la nuit tombe.',
  },
  planning: 'Préparation',
  units: { title: 'Unités', system: 'Automatique', metric: 'Métriques', imperial: 'Impériales' },
  language: { title: 'Langue', system: 'Automatique' },
  home: {
    title: 'Lieu principal',
    origin: 'Départ de «\u00a0Ce soir\u00a0»',
    hint: 'Votre montre et la vision nocturne automatique utilisent le lieu principal. Tout favori peut le devenir.',
  },
  feeds: {
    title: 'Flux de données',
    updated: 'Mise à jour {{age}}',
    never: 'Pas encore de données',
    note: 'Si les quatre sont désactivés, Duskline n’envoie rien à son serveur. Google voit la zone que vous consultez sur sa carte.',
    forecast: {
      title: 'Prévision des nuages',
      sends: 'Envoie une zone, jamais votre position',
      off: 'Désactivé\u00a0: scores selon les nuages habituels',
    },
    smoke: {
      title: 'Fumée',
      sends: 'Envoie une zone, jamais votre position',
      off: 'Désactivé\u00a0: fumée inconnue',
    },
    alerts: {
      title: 'Alertes et infos des parcs',
      sends: 'Envoie le code d’un parc américain',
      off: 'Désactivé\u00a0: fermetures inconnues',
    },
    aurora: {
      title: 'Aurores',
      sends: 'Demande la carte du monde entier',
      off: 'Désactivé\u00a0: aurores inconnues',
    },
  },
  yourData: 'Vos données',
  about: 'À propos',
  backup: { title: 'Sauvegarde', subtitle: 'Transférer lieux et journal sur un autre téléphone' },
  version: 'Duskline {{version}}',
  redScreen: {
    title: 'Tout le téléphone en rouge',
    intro:
      'Vos yeux mettent environ une demi-heure à s’adapter à l’obscurité, et un seul écran blanc annule tout. Votre téléphone peut teinter toutes les apps.',
    platform: 'Téléphone',
    ios: {
      name: 'iPhone',
      step1:
        'Ouvrez Réglages, puis Accessibilité, «\u00a0Affichage et taille du texte\u00a0» et «\u00a0Filtres de couleur\u00a0».',
      step2: 'Activez «\u00a0Filtres de couleur\u00a0» et choisissez Teinte.',
      step3: 'Faites glisser les curseurs Intensité et Nuance tout à droite.',
      step4:
        'Revenez à Accessibilité, ouvrez «\u00a0Raccourci d’accessibilité\u00a0» et choisissez «\u00a0Filtres de couleur\u00a0».',
      step5: 'Désormais, appuyez trois fois sur le bouton latéral pour activer ou désactiver le rouge.',
      note: '«\u00a0Réduire le point blanc\u00a0», dans «\u00a0Affichage et taille du texte\u00a0», assombrit encore l’écran.',
    },
    android: {
      name: 'Android',
      step1: 'Ouvrez Paramètres, puis Écran, et activez «\u00a0Thème sombre\u00a0».',
      step2:
        'Dans Écran, ouvrez «\u00a0Éclairage nocturne\u00a0», parfois nommé «\u00a0Confort visuel\u00a0» ou «\u00a0Mode lecture\u00a0».',
      step3: 'Activez-le et réglez l’intensité sur la teinte la plus chaude.',
      step4:
        'Ouvrez Accessibilité et activez «\u00a0Luminosité ultra-réduite\u00a0» (ou «\u00a0Encore moins lumineux\u00a0»).',
      step5: 'Ajoutez ces deux options aux Réglages rapides pour y accéder d’un geste.',
      note: 'La plupart des téléphones Android donnent un ambre foncé, pas un rouge pur. Un film rouge sur l’écran fait le reste.',
    },
  },
  scoreGuide: {
    title: 'Comprendre le score',
    intro:
      'Chaque nuit reçoit de 0 à 100 points\u00a0: quatre critères notés sur 25, évalués sur les heures de nuit noire.',
    moon: {
      title: 'Lune',
      text: 'Note maximale quand la Lune est nouvelle ou sous l’horizon. Plus elle est pleine et plus elle reste levée, moins il y a de points.',
    },
    cloud: {
      title: 'Nuages',
      text: 'Note maximale par ciel dégagé. La prévision compte pleinement pendant quatre nuits, puis cède peu à peu la place aux nuages habituels de la saison. Dès la dixième nuit, eux seuls comptent.',
    },
    glow: {
      title: 'Pollution lumineuse (halo)',
      text: 'Note maximale loin des lumières des villes, zéro en centre-ville. C’est une estimation d’après les lumières nocturnes vues par satellite, pas une mesure.',
    },
    darkHours: {
      title: 'Heures de nuit noire',
      text: 'Note maximale pour huit heures avec le Soleil à plus de 18° sous l’horizon.',
    },
    cap: {
      title: 'Ce qui limite un score',
      text: 'Un seul mauvais critère gâche la nuit. Si l’un est inférieur à 10, le total ne peut dépasser quatre fois sa note plus 10. Une fumée dense le limite à 40. La ligne sous le score en donne la cause.',
    },
    ratings: {
      title: 'Appréciations',
      text: 'Excellent dès 80, Bon dès 60, Moyen dès 40 et Mauvais en dessous. Avec un critère inférieur à 15, une nuit obtient Moyen au mieux.',
    },
    dial: {
      title: 'Lire le cadran',
      text: 'Le cadran va du coucher au lever du Soleil. La bande pleine au milieu est la nuit noire, et sa portion la plus vive le créneau idéal. Les hachures figurent le clair de lune, l’arc fin montre quand la Lune est levée, et plus les barres intérieures sont longues, plus il y a de nuages.',
    },
    dipper: {
      title: 'La Petite Ourse',
      text: 'Les listes indiquent combien de ses sept étoiles vous devriez voir par ciel dégagé. Là où elle est trop basse, elles donnent plutôt la magnitude limite.',
    },
    unknown: {
      title: 'Ce que le score ignore',
      text: 'Le relief et les arbres à l’horizon, les lampadaires proches, la turbulence et le droit d’accès la nuit. Les fermetures ne sont vérifiées que pour les parcs nationaux des États-Unis.',
    },
  },
  privacy: {
    title: 'Confidentialité',
    intro: 'Duskline fonctionne sans compte, sans publicité et sans pistage.',
    device: {
      title: 'Ce qui reste sur ce téléphone',
      text: 'Votre position, vos favoris, vos sorties, votre journal et vos photos. Les scores sont aussi calculés ici.',
    },
    server: {
      title: 'Ce que reçoit notre serveur',
      text: 'Les carrés de carte qui nécessitent une prévision\u00a0: environ 11\u00a0km de côté pour les sites enregistrés et les lieux aux États-Unis, environ 55\u00a0km pour les autres lieux et votre position. Pour les alertes, il reçoit le code d’un parc. Il voit votre adresse IP pour répondre, sans l’enregistrer.',
    },
    map: {
      title: 'Ce que reçoit Google',
      text: 'Quand l’onglet Carte affiche la carte de Google, Google voit la zone que vous consultez. Désactiver les flux n’y change rien.',
    },
    backup: {
      title: 'Sauvegardes',
      text: 'Sur Android, Duskline est exclu de la sauvegarde automatique dans le cloud. Sur iPhone, votre sauvegarde iCloud ou sur ordinateur peut inclure ses données. Une sauvegarde exportée n’est pas chiffrée et ne va que là où vous l’envoyez.',
    },
  },
  sources: {
    title: 'Sources et licences',
    bundled: 'Dans l’app',
    live: 'Flux en direct',
    software: 'Polices et logiciels',
    error: {
      glow: 'Erreur typique\u00a0: {{value}}\u00a0mag/arcsec²',
      clouds: 'Erreur typique\u00a0: {{value}} points de pourcentage',
    },
    dataset: {
      parks: 'Parcs et sites étoilés',
      australianParks: 'Parcs d’Australie',
      towns: 'Villes',
      glow: 'Pollution lumineuse',
      clouds: 'Nuages habituels',
      land: 'Terres et pays',
      countryNames: 'Noms des pays',
      elevation: 'Altitude',
      timeZones: 'Fuseaux horaires',
      stars: 'Étoiles et constellations',
      skyGuide: 'Cibles aux jumelles et pluies de météores',
      moon: 'Surface de la Lune',
    },
    basis: {
      publishedData: 'Données publiées',
      modelWritten: 'Rédigé par un modèle d’IA\u00a0: des erreurs sont possibles',
      satelliteImage: 'Estimation d’après une image satellite',
      satelliteRadiance: 'Estimation d’après des mesures satellite',
      climateEstimate: 'Estimations climatiques d’un modèle d’IA, et non des relevés météo',
      weatherRecords: 'Estimation d’après des relevés météo',
    },
    weather: {
      title: 'Prévision et fumée',
      text: 'Données d’Open-Meteo, avec la qualité de l’air du Copernicus Atmosphere Monitoring Service. Duskline en fait des moyennes et les pondère.',
    },
    parks: {
      title: 'Alertes et infos des parcs américains',
      text: 'Les alertes, les animations programmées et les mesures du ciel viennent de l’US National Park Service. Les sites d’observation, les saisons et les notes d’accès ont été rédigés par un modèle d’IA.',
    },
    aurora: {
      title: 'Aurores',
      text: 'D’après le modèle OVATION du Space Weather Prediction Center de la NOAA.',
    },
    credits: {
      title: 'Remerciements',
      text: 'Cinzel, Playfair Display et Inter (SIL Open Font License), Ionicons et Astronomy Engine (MIT), et le World Magnetic Model. Les traductions ont été rédigées par un modèle d’IA.',
    },
  },
};
