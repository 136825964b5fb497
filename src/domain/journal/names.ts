import memoize from 'lodash/memoize';

/** Trims a typed name, collapses its inner whitespace and composes its accents. */
export function cleanName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/**
 * Returns the identity of a species or technique name, which ignores case and spacing. A journal
 * repeats a few names many times, so the result is cached.
 */
export const getNameKey: (name: string) => string = memoize((name: string) =>
  cleanName(name).normalize('NFKC').replace(/[‘’]/g, "'").toLowerCase(),
);
