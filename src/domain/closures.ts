/**
 * Returns the alerts that report something closed, usually a road or trail and not the whole park.
 * The provider files many closures under other categories, so titles are matched too.
 */
export function selectClosures<Alert extends { category: string; title: string }>(
  alerts: readonly Alert[],
): Alert[] {
  return alerts.filter(
    (alert) => alert.category === 'Park Closure' || /\bclos(ed|ures?)\b/i.test(alert.title),
  );
}
