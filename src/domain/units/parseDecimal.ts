import uniq from 'lodash/uniq';

export interface NumberRange {
  min: number;
  max: number;
}

/** `value` is `null` for empty text, which means "not recorded". */
export type DecimalResult =
  | { ok: true; value: number | null }
  | { ok: false; reason: 'notANumber' | 'outOfRange' }
  | { ok: false; reason: 'ambiguous'; readings: number[] };

const FRACTION_PATTERN = /^(?:(\d+)[\s-]+)?(\d+)\s*[/⁄]\s*(\d+)$/;
const DECIMAL_PATTERN = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Rewrites typographic minus signs, full-width characters and fractions such as ¾ in ASCII. */
export function normalizeNumberText(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(/[！-～]/g, (character) => character.normalize('NFKC'))
    .replace(/[−‐-—]/g, '-')
    .trim();
}

function readFraction(text: string): number | null {
  const [, whole = '0', numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
  // An improper fraction such as 183/4 is more likely a missing space than 45.75.
  const isProperFraction = Number(numerator) < Number(denominator);
  return isProperFraction ? Number(whole) + Number(numerator) / Number(denominator) : null;
}

function readDecimal(text: string): number | null {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;
}

function readGrouped(text: string): number | null {
  const [, integerPart, , fractionPart = '0'] = GROUPED_PATTERN.exec(text) ?? [];
  return integerPart ? Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`) : null;
}

/** Lists every value that `text` can mean, the decimal reading first. */
function listReadings(text: string): number[] {
  const magnitudeText = text.replace(/^[+-]\s*/, '');
  const magnitudes = [readFraction, readDecimal, readGrouped].flatMap(
    (readMagnitude) => readMagnitude(magnitudeText) ?? [],
  );
  // Subtraction, unlike negation, never produces -0.
  return uniq(magnitudes).map((magnitude) => (text.startsWith('-') ? 0 - magnitude : magnitude));
}

/**
 * Parses a number as people type it. A separator before three digits can be a decimal mark or a
 * thousands separator, and the range decides. When both readings are in range, a point is a
 * decimal point, as the app displays it, and a comma is ambiguous.
 */
export function parseDecimal(text: string, { min, max }: NumberRange): DecimalResult {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') {
    return { ok: true, value: null };
  }
  const readings = listReadings(normalizedText);
  if (readings.length === 0) {
    return { ok: false, reason: 'notANumber' };
  }
  const [value, otherValue] = readings.filter((reading) => reading >= min && reading <= max);
  if (value === undefined) {
    return { ok: false, reason: 'outOfRange' };
  }
  if (otherValue !== undefined && normalizedText.includes(',')) {
    return { ok: false, reason: 'ambiguous', readings: [otherValue, value] };
  }
  return { ok: true, value };
}
