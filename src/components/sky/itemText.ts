import type { Place } from '@/domain/place';
import { findCoreReturn } from '@/domain/sky/core';
import type {
  AuroraItem,
  CoreItem,
  LunarEclipseItem,
  MeteorShowerItem,
  PlanetItem,
  SkyItem,
  Viewing,
} from '@/domain/sky/types';
import type { NightDate } from '@/domain/time/types';
import { HOUR_MS } from '@/domain/time/units';
import { joinFacts } from '@/i18n/joinText';
import type { Localizer } from '@/i18n/localizer';
import { describeSkyEvent } from '@/i18n/skyText';

export interface ItemText {
  title: string;
  /** A false entry is a line that does not apply. */
  lines: (string | false)[];
}

const OCTANT_DEGREES = 45;
const MAX_LOW_DEGREES = 20;
const MAX_MIDDLE_DEGREES = 50;
const MAX_HIGH_DEGREES = 75;

/** One of eight compass points, which is as exact as a person can face. */
function describeDirection({ formatDirection }: Localizer, { azimuthDegrees }: Viewing): string {
  return formatDirection(Math.round(azimuthDegrees / OCTANT_DEGREES) * OCTANT_DEGREES, 'long');
}

function getAltitudeBand(altitudeDegrees: number): 'low' | 'middle' | 'high' | 'overhead' {
  if (altitudeDegrees < MAX_LOW_DEGREES) return 'low';
  if (altitudeDegrees < MAX_MIDDLE_DEGREES) return 'middle';
  return altitudeDegrees < MAX_HIGH_DEGREES ? 'high' : 'overhead';
}

/** "High in the south at 9:10 PM". */
function describePosition(localizer: Localizer, viewing: Viewing, timeZone: string): string {
  return localizer.t(`sky.position.${getAltitudeBand(viewing.altitudeDegrees)}`, {
    direction: describeDirection(localizer, viewing),
    time: localizer.formatTime(viewing.bestTimeMs, timeZone),
  });
}

export function describeVisibleTimes(
  { t, formatTimeRange }: Localizer,
  { visibleIntervals }: Viewing,
  timeZone: string,
): string {
  return visibleIntervals
    .map((interval) => formatTimeRange(interval, timeZone))
    .join(t('format.listSeparator'));
}

function describePlanet(localizer: Localizer, item: PlanetItem, position: string): ItemText {
  const { t, language, formatNumber } = localizer;
  const constellation = item.constellation.names[language];
  const landmark = item.nearbyStar
    ? t('sky.nearStar', { constellation, star: item.nearbyStar.names[language] })
    : t('sky.inConstellation', { constellation });
  const magnitude = t('sky.magnitude', { magnitude: formatNumber(item.magnitude, 1) });
  return { title: t(`sky.target.${item.planet}`), lines: [position, joinFacts(landmark, magnitude)] };
}

function describeShower(localizer: Localizer, item: MeteorShowerItem, timeZone: string): ItemText {
  const { t, language, formatDate, formatTime } = localizer;
  const { rate, nightsFromPeak } = item;
  const date = formatDate(item.peakNightDate, 'dayMonth');
  return {
    title: nightsFromPeak === 0 ? describeSkyEvent(localizer, item) : item.shower.names[language],
    lines: [
      rate.min > 0 && rate.min < rate.max
        ? t('sky.shower.range', { min: rate.min, max: rate.max })
        : t('sky.shower.upTo', { count: rate.max }),
      t('sky.shower.bestTime', {
        time: formatTime(item.bestTimeMs, timeZone),
        direction: describeDirection(localizer, item),
      }),
      nightsFromPeak !== 0 && t(nightsFromPeak < 0 ? 'sky.shower.peaksOn' : 'sky.shower.peakedOn', { date }),
      item.isMoonlit && t('sky.shower.moonlit'),
    ],
  };
}

function describeEclipse(localizer: Localizer, item: LunarEclipseItem, position: string): ItemText {
  const { t, formatPercent } = localizer;
  const isPeakVisible = item.contacts.some(({ name }) => name === 'peak');
  return {
    title: describeSkyEvent(localizer, item),
    lines: [
      position,
      item.visibleType === 'penumbral' && t('sky.eclipseNote.faint'),
      item.visibleType === 'partial' &&
        isPeakVisible &&
        t('sky.eclipseNote.coverage', { percent: formatPercent(100 * item.peakObscuration) }),
      item.globalType === 'total' && item.visibleType !== 'total' && t('sky.eclipseNote.totalityHidden'),
      item.isStartHidden && t('sky.eclipseNote.startHidden'),
      item.isEndHidden && t('sky.eclipseNote.endHidden'),
    ],
  };
}

function describeAurora(localizer: Localizer, item: AuroraItem, timeZone: string): ItemText {
  const { t, formatPercent, formatTime } = localizer;
  return {
    title: t('sky.target.aurora'),
    lines: [
      t('sky.aurora.chance', {
        percent: formatPercent(item.probabilityPct),
        time: formatTime(item.forecastTimeMs, timeZone),
        direction: describeDirection(localizer, item),
      }),
      item.forecastTimeMs < item.bestInterval.startMs && t('sky.aurora.beforeDark'),
      t('sky.aurora.source'),
    ],
  };
}

export function describeItem(localizer: Localizer, item: SkyItem, timeZone: string): ItemText {
  const { t, language, formatNumber } = localizer;
  const position = describePosition(localizer, item, timeZone);
  switch (item.kind) {
    case 'aurora':
      return describeAurora(localizer, item, timeZone);
    case 'planet':
      return describePlanet(localizer, item, position);
    case 'meteorShower':
      return describeShower(localizer, item, timeZone);
    case 'lunarEclipse':
      return describeEclipse(localizer, item, position);
    case 'conjunction': {
      const [first, second] = item.bodies;
      const facts = joinFacts(
        t('sky.inConstellation', { constellation: item.constellation.names[language] }),
        t('sky.conjunction.separation', { degrees: formatNumber(item.separationDegrees, 1) }),
      );
      return {
        title: t('sky.conjunction.title', {
          first: t(`sky.target.${first}`),
          second: t(`sky.target.${second}`),
        }),
        lines: [position, facts],
      };
    }
    case 'sight': {
      const category = t(`sky.sight.${item.sight.category}`, {
        constellation: item.constellation.names[language],
      });
      return {
        title: item.sight.names[language],
        lines: [
          position,
          joinFacts(t('sky.sight.binoculars'), category),
          item.requiresMoonDown && t('sky.sight.moonDown'),
        ],
      };
    }
  }
}

export function describeCore(
  localizer: Localizer,
  core: CoreItem,
  place: Place,
  nightDate: NightDate,
): { headline: string; detail: string | null } {
  const { t, formatDate, formatDuration, formatNumber } = localizer;
  if (core.status === 'neverHighEnough')
    return { headline: t('sky.core.neverHighEnough'), detail: t('sky.core.neverHighEnoughDetail') };
  if (!core.viewing) {
    const returnDate = core.isHiddenByGlow ? null : findCoreReturn(place, nightDate);
    return {
      headline: t(`sky.core.${core.status}`),
      detail: returnDate && t('sky.core.returns', { date: formatDate(returnDate, 'dayMonth') }),
    };
  }
  return {
    headline: t(`sky.core.${core.isHiddenByGlow ? 'hiddenByGlow' : core.status}`, {
      duration: formatDuration(core.moonFreeHours * HOUR_MS),
    }),
    detail: joinFacts(
      describeVisibleTimes(localizer, core.viewing, place.timeZone),
      t('sky.core.highest', {
        degrees: formatNumber(core.viewing.altitudeDegrees),
        direction: describeDirection(localizer, core.viewing),
      }),
    ),
  };
}
