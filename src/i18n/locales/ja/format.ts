import type { Translation } from '../../translation';
import type { en } from '../en';

// Japanese has no abbreviations for compass points.
const COMPASS_NAMES = {
  n: '北',
  nne: '北北東',
  ne: '北東',
  ene: '東北東',
  e: '東',
  ese: '東南東',
  se: '南東',
  sse: '南南東',
  s: '南',
  ssw: '南南西',
  sw: '南西',
  wsw: '西南西',
  w: '西',
  wnw: '西北西',
  nw: '北西',
  nnw: '北北西',
};

export const format: Translation<typeof en.format> = {
  range: '{{start}}〜{{end}}',
  listSeparator: '、',
  hourAm: '{{hour}}時',
  hourPm: '{{hour}}時',
  minutes: '{{minutes}}分',
  hours: '{{hours}}時間',
  hoursMinutes: '{{hours}}時間{{minutes}}分',
  justNow: 'たった今',
  minutesAgo: '{{minutes}}分前',
  hoursAgo: '{{hours}}時間前',
  daysAgo_one: '{{count}}日前',
  daysAgo_other: '{{count}}日前',
  percent: '{{value}}%',
  km: '{{value}}km',
  miles: '{{value}}マイル',
  kmh: '{{value}}km/h',
  mph: '{{value}}mph',
  celsius: '{{value}}°C',
  fahrenheit: '{{value}}°F',
  offset: '{{direction}}{{distance}}',
  compass: { short: COMPASS_NAMES, long: COMPASS_NAMES },
};
