import type { Translation } from '../../translation';
import type { en } from '../en';

export const saved: Translation<typeof en.saved> = {
  title: 'Favoris',
  count_one: '{{count}} lieu',
  count_other: '{{count}} lieux',
  add: 'Ajouter',
  addPlace: 'Ajouter un lieu',
  home: 'Principal',
  filter: 'Chercher un favori',
  noMatch: 'Aucun favori ne correspond à «\u00a0{{query}}\u00a0».',
  empty: {
    overline: 'Encore aucun lieu',
    title: 'Gardez vos coins de ciel noir',
    message: 'Enregistrez votre jardin, un belvédère ou un parc, et sachez quand une belle nuit s’annonce.',
  },
  name: {
    label: 'Nom',
    placeholder: 'Ex.\u00a0: Jardin',
    empty: 'Saisissez un nom avec au moins un caractère visible.',
    tooLong: 'Limitez le nom à {{max}} caractères.',
  },
  options: {
    open: 'Options pour «\u00a0{{place}}\u00a0»',
    threshold: 'Seuil de rappel',
    thresholdValue: '{{threshold}} ou plus',
    thresholdHint: 'Les rappels arrivent à midi, jamais plus d’un par jour.',
    rename: 'Renommer',
    home: 'Lieu principal',
    homeHint: 'Pour la montre et la vision nocturne automatique',
    cancelTrip: 'Annuler la sortie',
  },
  delete: {
    title: 'Supprimer «\u00a0{{place}}\u00a0»\u00a0?',
    message: 'Ses rappels et sa sortie seront annulés. Les entrées du journal sont conservées.',
    done: 'Lieu supprimé\u00a0: {{place}}.',
  },
  reminder: {
    on: 'Rappel à partir de {{threshold}}',
    off: 'Rappels désactivés',
    unavailable: 'Rappels indisponibles',
    spoken: '{{state}}\u00a0: {{place}}',
    denied: 'Les notifications sont désactivées pour Duskline\u00a0: vous ne recevrez pas de rappels.',
    unreachable: {
      glow: 'La pollution lumineuse limite ce lieu à {{maxTotal}}\u00a0: il n’atteint jamais {{threshold}}.',
      glowCap:
        'La pollution lumineuse limite ce lieu à {{maxTotal}}\u00a0: il n’atteint jamais {{threshold}}. La plupart des nuits s’y valent, donc un seuil plus bas donnera des rappels fréquents.',
      usualCloud:
        'Sans prévision, ce lieu obtient {{maxTotal}} au mieux\u00a0: il n’atteint jamais {{threshold}}.',
    },
    useThreshold: 'Passer à {{threshold}}',
  },
  notification: {
    channel: 'Rappels de belles nuits',
    tonightTitle: 'Ce soir\u00a0: {{place}}',
    laterTitle: '{{place}}, {{date}}',
    tripTitle: 'Votre sortie\u00a0: {{place}}',
    score: {
      forecast: 'Score de {{total}} sur 100 d’après les nuages prévus.',
      blended: 'Score de {{total}} sur 100 en pondérant prévision et nuages habituels.',
      usual: 'Score de {{total}} sur 100 d’après les seuls nuages habituels.',
    },
    others_one: '{{count}} autre favori mérite un coup d’œil.',
    others_other: '{{count}} autres favoris méritent un coup d’œil.',
  },
  trip: {
    upcoming: 'Vous y allez · {{night}}',
    past: 'Votre sortie · {{night}}',
    scoreRose: 'Le score est monté de {{from}} à {{to}}.',
    scoreFell: 'Le score est descendu de {{from}} à {{to}}.',
    newClosures_one: 'Nouvelle fermeture\u00a0:',
    newClosures_other: '{{count}} nouvelles fermetures\u00a0:',
    liftedClosures_one: 'Une fermeture a été levée.',
    liftedClosures_other: '{{count}} fermetures ont été levées.',
    acknowledge: 'Compris',
    journalPrompt: 'Comment était la nuit\u00a0? Notez vos observations tant qu’elles sont fraîches.',
    writeEntry: 'Écrire dans le journal',
    dismiss: 'Non merci',
    more_one: '{{count}} autre sortie dans Favoris',
    more_other: '{{count}} autres sorties dans Favoris',
  },
  addSpot: {
    ownSpot: 'Ou ajoutez votre propre site',
    usePosition: 'Là où je suis',
    usePositionHint: 'Fonctionne sans réseau',
    useMap: 'Choisir sur la carte',
    useMapHint: 'Appuyez longuement sur la carte',
    denied: 'La localisation est désactivée pour Duskline. Autorisez-la ou ajoutez le site autrement.',
    unavailable:
      'Position introuvable. Vérifiez que la localisation est activée, ou ajoutez le site autrement.',
    privacy:
      'Vos sites restent sur ce téléphone. Les prévisions sont demandées pour une position arrondie à environ {{distance}}.',
    change: 'Choisir un autre lieu',
    fromTown: '{{offset}} depuis {{town}}',
    save: 'Enregistrer le lieu',
    saved: 'Lieu enregistré\u00a0: {{place}}.',
    alreadySaved: 'Ce lieu est déjà dans vos favoris.',
    water:
      'Ce point semble être sur l’eau. Si ce n’est pas le cas, vérifiez les signes et que la latitude vient en premier.',
    discard: {
      title: 'Abandonner ce lieu\u00a0?',
      message: 'Il n’a pas encore été enregistré.',
      confirm: 'Abandonner',
    },
  },
  coordinates: {
    label: 'Latitude et longitude',
    hint: 'Par exemple 44.4287, −110.5885 ou 44°25′43″N 110°35′19″O, ou un lien de carte.',
    preview: 'Aperçu du site',
    position: '{{lat}}°\u00a0{{latDirection}}, {{lon}}°\u00a0{{lonDirection}}',
    problem: {
      empty: 'Saisissez une latitude et une longitude, comme 44.4287, −110.5885.',
      incomplete: 'Il n’y a qu’une valeur. Saisissez la latitude, puis la longitude.',
      ambiguous:
        'Ces nombres se lisent de plusieurs façons. Séparez latitude et longitude par un point-virgule, comme 48,137\u00a0; 11,575.',
      unreadable: 'Duskline ne peut pas lire ces coordonnées. Essayez la forme 44.4287, −110.5885.',
      linkWithoutCoordinates:
        'Ce lien ne contient pas de coordonnées. Ouvrez-le dans votre app de cartes pour les y copier.',
      latitudeRange:
        'La latitude doit être comprise entre 90° sud et 90° nord. Vérifiez qu’elle vient en premier.',
      longitudeRange: 'La longitude doit être comprise entre 180° ouest et 180° est.',
      minutesRange: 'Les minutes et les secondes doivent être inférieures à 60.',
      sameAxis: 'Une valeur doit être nord ou sud, et l’autre est ou ouest.',
      signConflict: 'Utilisez un signe moins ou un point cardinal, pas les deux.',
      ambiguousLetter: 'Selon la langue, «\u00a0O\u00a0» signifie est ou ouest. Utilisez E ou W.',
    },
  },
};
