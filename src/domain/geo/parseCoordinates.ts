import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';

import type { Coordinates } from './coordinates';
import { parseAngle, validateAngle } from './parseCoordinate';

const MAX_TEXT_LENGTH = 100;
const ENCLOSING_CHARACTERS_PATTERN = /^[\s([]+|[\s)\]]+$/g;
// Punctuation, whitespace, or the position on either side of a hemisphere letter.
const SEPARATOR_PATTERN = /[\s,;/]+|(?=[NSEW])|(?<=[NSEW])/gi;

function parsePair(firstText: string, secondText: string): Coordinates | null {
  const first = parseAngle(firstText);
  const second = parseAngle(secondText);
  if (first === null || second === null || first.componentCount !== second.componentCount) {
    return null;
  }
  const isLongitudeFirst = first.axis === 'lon' && second.axis === 'lat';
  const lat = validateAngle(isLongitudeFirst ? second : first, 'lat');
  const lon = validateAngle(isLongitudeFirst ? first : second, 'lon');
  return lat.ok && lon.ok ? { lat: lat.value, lon: lon.value } : null;
}

/**
 * Parses a pasted latitude and longitude. Commas and spaces also occur inside one coordinate, so
 * it tries every separator and accepts `text` only when exactly one reading is valid.
 */
export function parseCoordinates(text: string): Coordinates | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const pairText = text.replace(ENCLOSING_CHARACTERS_PATTERN, '');
  const readings = [...pairText.matchAll(SEPARATOR_PATTERN)].flatMap((separator) => {
    const secondIndex = separator.index + separator[0].length;
    return parsePair(pairText.slice(0, separator.index), pairText.slice(secondIndex)) ?? [];
  });
  const [reading = null, ...otherReadings] = uniqWith(readings, isEqual);
  return otherReadings.length === 0 ? reading : null;
}
