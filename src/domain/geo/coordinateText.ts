const LATITUDE_LABEL = String.raw`LAT(?:ITUDE?)?\.?\s*[:=]?`;
const LONGITUDE_LABEL = String.raw`(?:LNG|LON(?:G(?:ITUDE?)?)?)\.?\s*[:=]?`;

/** Applied in order, after upper-casing and NFKC. */
const REPLACEMENTS: [RegExp, string][] = [
  [/[\u200B-\u200F\u202A-\u202E\u2066-\u2069()[\]]/g, ''],
  [/[\u2010-\u2015\u2212ー]/g, '-'],
  [/[′’‘`分]/g, "'"],
  [/''|[“”秒]/g, '"'],
  [/度/g, '°'],
  [/、/g, ','],
  [/NORTH|北緯/g, 'N'],
  [/SOUTH|南緯/g, 'S'],
  [/EAST|東経/g, 'E'],
  [/WEST|西経/g, 'W'],
  [/\s+/g, ' '],
  [new RegExp(`^ ?${LATITUDE_LABEL}(.+?)[,; ]*${LONGITUDE_LABEL}(.+)$`), '$1;$2'],
  [new RegExp(`^ ?${LONGITUDE_LABEL}(.+?)[,; ]*${LATITUDE_LABEL}(.+)$`), '$2;$1'],
  [/^ |[ .,;]+$/g, ''],
];

/** Reduces typed or pasted coordinates to ASCII digits, signs and compass letters, with the marks ° ' and ". */
export function normalizeCoordinateText(text: string): string {
  // NFKC would turn these look-alikes of the degree and minute marks into letters and accents.
  const folded = text.replace(/[º˚]/g, '°').replace(/´/g, "'").normalize('NFKC').toUpperCase();
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    folded,
  );
}

const DEGREES = String.raw`([-+]?\d+(?:\.\d+)?)`;
const PAIR = String.raw`${DEGREES}(?:,|%2C)(?:\+|%20| )?${DEGREES}`;

/** A marker's position comes before the viewport's centre, which the same link can also hold. */
const LINK_PATTERNS = [
  `!3d${DEGREES}!4d${DEGREES}`,
  `[?&]m?lat=${DEGREES}&m?(?:lon|lng)=${DEGREES}`,
  `[?&](?:q|query|ll|coordinate|destination|daddr)=(?:loc:)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `(?:@|[?&]center=)${PAIR}`,
  String.raw`#map=[\d.]+/${DEGREES}/${DEGREES}`,
  // `geo:0,0` is the placeholder of a link that searches for an address.
  String.raw`geo:(?!0,0\?)${PAIR}`,
].map((pattern) => new RegExp(pattern, 'i'));

export function isLink(text: string): boolean {
  return /:\/\/|\bgeo:|\w\.[a-z]{2,}\//i.test(text);
}

/** Returns `lat;lon` from a Google Maps, Apple Maps, OpenStreetMap or `geo:` link, or null if it holds none. */
export function extractLinkCoordinates(link: string): string | null {
  for (const pattern of LINK_PATTERNS) {
    const match = pattern.exec(link);
    if (match) return `${match[1]};${match[2]}`;
  }
  return null;
}
