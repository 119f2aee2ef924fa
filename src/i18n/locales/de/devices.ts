import type { Translation } from '../../translation';
import type { en } from '../en';

export const devices: Translation<typeof en.devices> = {
  noBestHours: 'Keine beste Zeit',
  weatherCredit: 'Wetter: Open-Meteo',
  forecastOverHours: 'Prognose über {{hours}}\u00a0h alt',
  forecastOverDays_one: 'Prognose über {{count}} Tag alt',
  forecastOverDays_other: 'Prognose über {{count}} Tage alt',
  widget: {
    name: 'Bester Himmel',
    description: 'Der beste Himmel heute Nacht unter deinen Favoriten.',
    emptyTitle: 'Keine Favoriten',
    emptyMessage: 'Speichere einen Ort für dieses Widget.',
    expiredTitle: 'Werte veraltet',
    expiredMessage: 'Zum Aktualisieren Duskline öffnen.',
  },
  watch: {
    complicationName: 'Heutige Wertung',
    complicationDescription: 'Der Nachthimmel an deinem Heimatort.',
    pagerLabel: 'Nacht',
    waitingTitle: 'Noch keine Werte',
    waitingMessage: 'Öffne Duskline auf dem iPhone.',
    emptyTitle: 'Kein Heimatort',
    emptyMessage: 'Wähle ihn in Duskline auf dem iPhone.',
    expiredTitle: 'Werte veraltet',
    expiredMessage: 'Zum Aktualisieren Duskline auf dem iPhone öffnen.',
  },
  headset: {
    title: 'Himmel der Parks',
    park: 'Park',
    night: 'Nacht',
    time: 'Uhrzeit im Park',
    enterSky: 'Unter die Sterne treten',
    leaveSky: 'Himmel verlassen',
    faintestStars: 'Sterne bis {{magnitude}}\u00a0mag',
    disclaimer: 'Ein berechneter klarer Himmel. Die Lichtverschmutzung ist geschätzt, der Mond vergrößert.',
    failureTitle: 'Himmel nicht darstellbar',
    failureMessage: 'Schließe Duskline und öffne die App erneut.',
  },
};
