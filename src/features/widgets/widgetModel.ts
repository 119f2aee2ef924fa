import type { Outlook, OutlookEntry } from '@/domain/snapshot/schema';
import { joinSpoken } from '@/i18n/joinText';
import { DEFAULT_PALETTE, NIGHT_VISION_PALETTE } from '@/theme/palettes';

export type WidgetColor = `#${string}`;

type ColorName = 'background' | 'text' | 'textMuted' | 'accent' | 'bestHours' | 'track' | 'score' | 'limit';

interface CommonModel {
  colors: Record<ColorName, WidgetColor>;
  url: string;
  spokenSummary: string;
}

export interface NightModel extends CommonModel {
  kind: 'night';
  heading: string;
  placeName: string;
  total: number;
  rating: string;
  bestHours: string;
  bestHoursShort: string;
  /** Empty when nothing limits the night. */
  limit: string;
  /** The age of an old forecast, or else the source of the clouds. */
  footnote: string;
  isStale: boolean;
  parts: { label: string; value: number }[];
}

export interface MessageModel extends CommonModel {
  kind: 'message';
  title: string;
  message: string;
}

/** What a widget draws. It has no null value, because iOS stores it as a property list. */
export type WidgetModel = NightModel | MessageModel;

export function buildWidgetModel(outlook: Outlook, entry: OutlookEntry): WidgetModel {
  const palette = entry.isNightVision ? NIGHT_VISION_PALETTE : DEFAULT_PALETTE;
  const night = entry.tonightIndex === null ? undefined : outlook.nights[entry.tonightIndex];
  const colors = {
    background: palette.surface,
    text: palette.text,
    textMuted: palette.textMuted,
    accent: palette.accent,
    bestHours: palette.accentBright,
    track: palette.track,
    score: night ? palette.score[night.band] : palette.accent,
    limit: night?.isCapped ? palette.warning : palette.text,
  } as CommonModel['colors'];

  if (!night) {
    const { title, message, url } = outlook.fallback;
    return { kind: 'message', colors, url, title, message, spokenSummary: joinSpoken(title, message) };
  }
  const { url, placeName, total, rating, bestHours, bestHoursShort, parts } = night;
  return {
    kind: 'night',
    colors,
    url,
    heading: outlook.tonightLabel,
    placeName,
    total,
    rating,
    bestHours,
    bestHoursShort,
    limit: night.limit ?? '',
    footnote: entry.staleNotice ?? night.source,
    isStale: entry.staleNotice !== null,
    parts,
    spokenSummary: joinSpoken(outlook.tonightLabel, night.spokenSummary, entry.staleNotice),
  };
}
