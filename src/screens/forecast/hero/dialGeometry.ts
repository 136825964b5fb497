import { toRadians } from '@/domain/geo/coordinates';

export const DIAL_VIEW_SIZE = 176;
const DIAL_RADIUS = 80;
export const DIAL_SWEEP_DEGREES = 270;
export const DIAL_ARC_LENGTH = toRadians(DIAL_SWEEP_DEGREES) * DIAL_RADIUS;

const TICK_COUNT = 40;
const TICK_OUTER_RADIUS = 68;

/** Returns "x y" around the dial's center. `fraction` runs clockwise from the lower left. */
function formatDialPoint(fraction: number, radius: number): string {
  const angle = toRadians((fraction - 0.5) * DIAL_SWEEP_DEGREES);
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

export const DIAL_ARC_PATH = [
  `M ${formatDialPoint(0, DIAL_RADIUS)}`,
  `A ${DIAL_RADIUS} ${DIAL_RADIUS} 0 1 1 ${formatDialPoint(1, DIAL_RADIUS)}`,
].join(' ');

export const DIAL_TICKS_PATH = Array.from({ length: TICK_COUNT + 1 }, (_, index) => {
  const fraction = index / TICK_COUNT;
  const innerRadius = TICK_OUTER_RADIUS - (index % 10 === 0 ? 6 : 3);
  return `M ${formatDialPoint(fraction, innerRadius)} L ${formatDialPoint(fraction, TICK_OUTER_RADIUS)}`;
}).join(' ');
