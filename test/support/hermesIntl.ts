// Hermes implements only Collator, DateTimeFormat and NumberFormat. Removing the other constructors makes
// a test fail wherever a phone would throw.
const UNSUPPORTED_CONSTRUCTORS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

for (const name of UNSUPPORTED_CONSTRUCTORS) {
  Reflect.deleteProperty(Intl, name);
}
