import type { Translation } from '../../translation';
import type { en } from '../en';

export const devices: Translation<typeof en.devices> = {
  noBestHours: 'Aucun créneau',
  weatherCredit: 'Météo\u00a0: Open-Meteo',
  forecastOverHours: 'Prévision de plus de {{hours}}\u00a0h',
  forecastOverDays_one: 'Prévision de plus de {{count}}\u00a0j',
  forecastOverDays_other: 'Prévision de plus de {{count}}\u00a0j',
  widget: {
    name: 'Meilleur ciel',
    description: 'Le meilleur ciel de ce soir parmi vos favoris.',
    emptyTitle: 'Aucun favori',
    emptyMessage: 'Ajoutez un lieu pour voir son ciel.',
    expiredTitle: 'Scores périmés',
    expiredMessage: 'Ouvrez Duskline pour actualiser.',
  },
  watch: {
    complicationName: 'Score du soir',
    complicationDescription: 'Le ciel nocturne de votre lieu principal.',
    pagerLabel: 'Nuit',
    waitingTitle: 'Aucun score',
    waitingMessage: 'Ouvrez Duskline sur l’iPhone.',
    emptyTitle: 'Aucun lieu défini',
    emptyMessage: 'Choisissez-le dans Duskline sur l’iPhone.',
    expiredTitle: 'Scores périmés',
    expiredMessage: 'Ouvrez Duskline sur l’iPhone pour actualiser.',
  },
  headset: {
    title: 'Ciels des parcs',
    park: 'Parc',
    night: 'Nuit',
    time: 'Heure du parc',
    enterSky: 'Passer sous les étoiles',
    leaveSky: 'Quitter le ciel',
    faintestStars: 'Étoiles jusqu’à la magnitude {{magnitude}}',
    disclaimer: 'Un ciel dégagé calculé. La pollution lumineuse est estimée et la Lune agrandie.',
    failureTitle: 'Impossible d’afficher le ciel',
    failureMessage: 'Fermez Duskline, puis rouvrez l’app.',
  },
};
