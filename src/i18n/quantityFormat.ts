import type { TFunction } from 'i18next';

import { getCompassIndex } from '@/domain/geo/distance';
import { memoize } from '@/domain/memoize';

const KM_PER_MILE = 1.609344;

// prettier-ignore
const COMPASS_POINTS = [
  'n', 'nne', 'ne', 'ene', 'e', 'ese', 'se', 'sse', 's', 'ssw', 'sw', 'wsw', 'w', 'wnw', 'nw', 'nnw',
] as const;

export interface QuantityFormat {
  formatNumber(value: number, fractionDigits?: number): string;
  /** `percent` is from 0 to 100. */
  formatPercent(percent: number): string;
  formatDistance(distanceKm: number): string;
  formatSpeed(speedKmh: number): string;
  formatTemperature(temperatureC: number): string;
  /** One of 16 compass points: "WNW" or "west-northwest". */
  formatDirection(bearingDegrees: number, length: 'short' | 'long'): string;
}

const MAX_CACHED_FORMATTERS = 8;

export function createQuantityFormat(
  t: TFunction,
  locale: string,
  { usesMiles, usesFahrenheit }: { usesMiles: boolean; usesFahrenheit: boolean },
): QuantityFormat {
  const getFormatter = memoize(
    (digits: number) =>
      new Intl.NumberFormat(locale, { minimumFractionDigits: digits, maximumFractionDigits: digits }),
    MAX_CACHED_FORMATTERS,
  );

  function formatNumber(value: number, fractionDigits = 0): string {
    // Adding 0 turns a rounded −0 into 0.
    const rounded = Number(value.toFixed(fractionDigits)) + 0;
    return getFormatter(fractionDigits).format(rounded).replace('-', '−');
  }

  const formatLength = (km: number): string => formatNumber(usesMiles ? km / KM_PER_MILE : km);

  return {
    formatNumber,
    formatPercent: (percent) => t('format.percent', { value: formatNumber(percent) }),
    formatDistance: (km) => t(usesMiles ? 'format.miles' : 'format.km', { value: formatLength(km) }),
    formatSpeed: (kmh) => t(usesMiles ? 'format.mph' : 'format.kmh', { value: formatLength(kmh) }),
    formatTemperature: (celsius) =>
      usesFahrenheit
        ? t('format.fahrenheit', { value: formatNumber(celsius * 1.8 + 32) })
        : t('format.celsius', { value: formatNumber(celsius) }),
    formatDirection: (bearingDegrees, length) =>
      t(`format.compass.${length}.${COMPASS_POINTS[getCompassIndex(bearingDegrees)] ?? 'n'}`),
  };
}
