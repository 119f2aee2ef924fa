type OptionalText = string | null | undefined | false;

/** Joins the facts of one line with middle dots, leaving out the absent ones. */
export function joinFacts(...facts: OptionalText[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** Joins phrases for a screen reader, which pauses at each full stop. */
export function joinSpoken(...phrases: OptionalText[]): string {
  return phrases.flatMap((phrase) => (phrase ? phrase.replace(/[.。]$/, '') : [])).join('. ');
}
