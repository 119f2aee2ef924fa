import type { Translation } from '../../translation';
import type { en } from '../en';

export const origin: Translation<typeof en.origin> = {
  welcome: {
    title: 'Trouvez votre ciel le plus noir',
    message:
      'Grâce à votre position, Duskline trouve les lieux les plus sombres à votre portée et note chaque nuit des deux prochaines semaines.',
    privacy: 'Votre position reste sur ce téléphone. Les prévisions sont demandées par zone.',
    offline: 'Lune, nuit noire et pollution lumineuse sont disponibles sans réseau.',
    noAccount: 'Sans compte, sans publicité, sans pistage.',
    chooseTown: 'Choisir plutôt une ville',
  },
  title: 'Point de départ',
  useLocation: 'Utiliser ma position',
  locating: 'Localisation…',
  denied: 'La localisation est désactivée pour Duskline. Cherchez plutôt une ville de départ.',
  unavailable: 'Position introuvable. Vérifiez que la localisation est activée, ou cherchez une ville.',
  hint: '«\u00a0Ce soir\u00a0» affiche les lieux les plus sombres dans ce rayon, à vol d’oiseau.',
};
