import { getSeededFraction } from './seededFraction';

interface HillOptions {
  seed: string;
  width: number;
  baselineY: number;
  maxHeight: number;
  segmentCount: number;
}

/** Returns the closed SVG path of a ridge that alternates between peaks and valleys. */
export function buildHillPath({
  seed,
  width,
  baselineY,
  maxHeight,
  segmentCount,
}: HillOptions): string {
  const segmentWidth = width / segmentCount;
  const getRidgeY = (index: number): string => {
    const minFraction = index % 2 === 0 ? 0.55 : 0.1;
    return (baselineY - maxHeight * (minFraction + 0.45 * getSeededFraction(seed, index))).toFixed(
      1,
    );
  };
  const curves = Array.from({ length: segmentCount }, (_, index) => {
    const middleX = (index + 0.5) * segmentWidth;
    const endY = getRidgeY(index + 1);
    return `C ${middleX} ${getRidgeY(index)} ${middleX} ${endY} ${(index + 1) * segmentWidth} ${endY}`;
  });
  return `M 0 ${baselineY} V ${getRidgeY(0)} ${curves.join(' ')} V ${baselineY} Z`;
}
