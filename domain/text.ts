import deburr from 'lodash/deburr';

/** Removes differences of case, accents, apostrophes and spacing, for searching and matching. */
export function normalizeText(text: string): string {
  return deburr(text.normalize('NFD'))
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a predicate that accepts normalized text containing every word of `query`. */
export function createTextMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeText(query).split(' ');
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** Replaces each run of white space and control characters with one space. */
export function toSingleLine(text: string): string {
  return text.replace(/[\s\0-\x1f\x7f-\x9f]+/g, ' ').trim();
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}
