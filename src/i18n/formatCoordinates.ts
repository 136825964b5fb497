import type { Axis, Coordinates } from '@/domain/geo/coordinates';

const HEMISPHERE_LETTERS: Record<Axis, { positive: string; negative: string }> = {
  lat: { positive: 'N', negative: 'S' },
  lon: { positive: 'E', negative: 'W' },
};

/** Without `fractionDigitCount`, `degrees` is written as it is. */
export function formatCoordinate(degrees: number, axis: Axis, fractionDigitCount?: number): string {
  const magnitude = Math.abs(degrees);
  const text = fractionDigitCount === undefined ? magnitude : magnitude.toFixed(fractionDigitCount);
  return `${text}° ${HEMISPHERE_LETTERS[axis][degrees < 0 ? 'negative' : 'positive']}`;
}

export function formatCoordinates({ lat, lon }: Coordinates, fractionDigitCount = 4): string {
  return [
    formatCoordinate(lat, 'lat', fractionDigitCount),
    formatCoordinate(lon, 'lon', fractionDigitCount),
  ].join(', ');
}

/** The title of a location that has no name. */
export function formatCoordinatesTitle(coordinates: Coordinates): string {
  return formatCoordinates(coordinates, 2).replaceAll('° ', '°');
}
