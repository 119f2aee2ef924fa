import type { EntrySummary } from '@/data/journal/search';
import { getMonthStart } from '@/domain/planning/calendar';
import type { NightDate } from '@/domain/time/types';

export type ListItem =
  | { key: string; kind: 'month'; monthStart: NightDate }
  | { key: string; kind: 'draft' | 'entry'; entry: EntrySummary };

/** The drafts, then `entries` with a heading before the first of each month. */
export function buildListItems(drafts: EntrySummary[], entries: EntrySummary[]): ListItem[] {
  const items: ListItem[] = drafts.map((entry) => ({ key: `draft-${entry.id}`, kind: 'draft', entry }));
  let previousMonth = '';
  for (const entry of entries) {
    const month = entry.nightDate.slice(0, 7);
    if (month !== previousMonth)
      items.push({ key: month, kind: 'month', monthStart: getMonthStart(entry.nightDate) });
    items.push({ key: `entry-${entry.id}`, kind: 'entry', entry });
    previousMonth = month;
  }
  return items;
}
