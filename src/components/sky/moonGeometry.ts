/**
 * Returns the SVG path of the lit part of a disc of `radius` around the origin. The terminator is
 * the half ellipse that leaves exactly `litFraction` of the disc's area lit.
 */
export function buildLitPath(radius: number, litFraction: number, isLitOnRight: boolean): string {
  const terminatorRadius = radius * Math.abs(1 - 2 * litFraction);
  const isGibbous = litFraction > 0.5;
  const limbSweep = isLitOnRight ? 1 : 0;
  const terminatorSweep = isGibbous === isLitOnRight ? 1 : 0;
  return [
    `M 0 ${-radius}`,
    `A ${radius} ${radius} 0 0 ${limbSweep} 0 ${radius}`,
    `A ${terminatorRadius} ${radius} 0 0 ${terminatorSweep} 0 ${-radius}`,
    'Z',
  ].join(' ');
}
