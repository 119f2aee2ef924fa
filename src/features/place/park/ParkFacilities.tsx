import type { ReactElement } from 'react';

import { Panel, RowPanel } from '@/components/Panel';
import { Text } from '@/components/Text';
import type { UsParkInfo } from '@/data/api/types';
import { parseUtcTime } from '@/domain/time/parseUtcTime';
import type { NightDate } from '@/domain/time/types';
import { joinFacts } from '@/i18n/joinText';
import type { Localizer } from '@/i18n/localizer';
import { useLocalizer } from '@/state/RuntimeContext';

import { ParkEntry } from './ParkEntry';
import { formatMonth, type MonthBar, MonthChart } from '../MonthChart';

type ScheduledProgram = NonNullable<UsParkInfo['scheduledPrograms']>[number];

function describeSchedule(
  { t, formatDate, formatTime }: Localizer,
  program: ScheduledProgram,
  [nextDate = '', ...laterDates]: NightDate[],
): string {
  // The times are already wall-clock times at the park, so they are formatted without an offset.
  const formatWallClock = (time: string): string => formatTime(parseUtcTime(`${nextDate}T${time}`), 'UTC');
  return joinFacts(
    formatDate(nextDate, 'short'),
    ...program.times.map(({ start, end }) =>
      end
        ? t('format.range', { start: formatWallClock(start), end: formatWallClock(end) })
        : formatWallClock(start),
    ),
    laterDates.length > 0 && t('place.park.moreDates', { count: laterDates.length }),
    program.isFree && t('place.park.free'),
    program.requiresRegistration && t('place.park.registration'),
  );
}

export function Programs({ info, tonightDate }: { info: UsParkInfo; tonightDate: NightDate }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const upcoming = (info.scheduledPrograms ?? [])
    .map((program) => ({ program, dates: program.dates.filter((date) => date >= tonightDate) }))
    .filter(({ dates }) => dates.length > 0);
  return (
    <RowPanel>
      {upcoming.map(({ program, dates }) => (
        <ParkEntry
          key={program.id}
          icon="calendar-outline"
          title={program.title}
          facts={describeSchedule(localizer, program, dates)}
          description={joinFacts(program.location, program.description)}
          link={program.url ? { url: program.url, label: t('place.alerts.readMore') } : undefined}
        />
      ))}
      {info.programs.map((program) => (
        <ParkEntry key={program} icon="telescope-outline" description={program} />
      ))}
      {info.scheduledPrograms === null ? (
        <ParkEntry icon="help-circle-outline" facts={t('place.park.scheduleUnknown')} />
      ) : (
        upcoming.length + info.programs.length === 0 && (
          <ParkEntry icon="telescope-outline" facts={t('place.park.noPrograms')} />
        )
      )}
    </RowPanel>
  );
}

/** The agency's campgrounds with their figures, or the bundled names when it lists none. */
export function Campgrounds({ info }: { info: UsParkInfo }): ReactElement {
  const { t } = useLocalizer();
  const entries = info.campgroundDetails?.length
    ? info.campgroundDetails.map(({ id, name, totalSites, firstComeSites, reservationUrl }) => (
        <ParkEntry
          key={id}
          icon="bonfire-outline"
          title={name}
          facts={joinFacts(
            !!totalSites && t('place.park.siteCount', { count: totalSites }),
            !!firstComeSites && t('place.park.firstComeCount', { count: firstComeSites }),
          )}
          link={reservationUrl ? { url: reservationUrl, label: t('place.park.reserve') } : undefined}
        />
      ))
    : info.campgrounds.map((name) => <ParkEntry key={name} icon="bonfire-outline" title={name} />);
  return (
    <RowPanel>
      {entries.length > 0 ? (
        entries
      ) : (
        <ParkEntry icon="bonfire-outline" facts={t('place.park.noCampgrounds')} />
      )}
    </RowPanel>
  );
}

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => index + 1);
/** The heights are three levels, not visitor counts. */
const BARS_BY_LEVEL = {
  busy: { heightFraction: 1, fill: 'accent' },
  average: { heightFraction: 0.6, fill: 'muted' },
  quiet: { heightFraction: 0.25, fill: 'outline' },
} satisfies Record<string, MonthBar>;

export function VisitorMonths({ info: { busyMonths, quietMonths } }: { info: UsParkInfo }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const listMonthNames = (months: number[]): string =>
    months.map((month) => formatMonth(localizer, month - 1)).join(t('format.listSeparator'));
  return (
    <Panel>
      <MonthChart
        bars={MONTH_NUMBERS.map(
          (month) =>
            BARS_BY_LEVEL[
              busyMonths.includes(month) ? 'busy' : quietMonths.includes(month) ? 'quiet' : 'average'
            ],
        )}
      />
      {busyMonths.length > 0 && (
        <Text variant="caption" tone="accent">
          {t('place.park.busyMonths', { months: listMonthNames(busyMonths) })}
        </Text>
      )}
      {quietMonths.length > 0 && (
        <Text variant="caption">{t('place.park.quietMonths', { months: listMonthNames(quietMonths) })}</Text>
      )}
    </Panel>
  );
}
