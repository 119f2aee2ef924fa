const COMBINING_MARKS = /[\u0300-\u036f]|\u3099|\u309a/g;
const APOSTROPHES = /[‘’ʻʼ`]/g;
const SEPARATORS = /[\s,.;:()/&"“”«»、・·–—-]+/;
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/** Splits `text` into lower-case words without accents. Must match the pipeline's `split_words`. */
export function splitWords(text: string): string[] {
  const unaccented = text.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase();
  return Array.from(unaccented.replace(APOSTROPHES, "'"), (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .join('')
    .split(SEPARATORS)
    .filter((word) => word !== '');
}
