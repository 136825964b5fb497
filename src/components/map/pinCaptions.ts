import type { Point } from '@/domain/geo/geometry';

export const CAPTION_WIDTH = 124;
const CAPTION_HEIGHT = 20;
const PIN_RADIUS = 18;

function isCaptionBlockedBy(pin: Point, other: Point): boolean {
  const distanceX = Math.abs(other.x - pin.x);
  const offsetY = other.y - pin.y;
  const overlapsCaption = distanceX < CAPTION_WIDTH && Math.abs(offsetY) < CAPTION_HEIGHT;
  const overlapsPin =
    distanceX < CAPTION_WIDTH / 2 + PIN_RADIUS &&
    offsetY > 0 &&
    offsetY < CAPTION_HEIGHT + 2 * PIN_RADIUS;
  return overlapsCaption || overlapsPin;
}

/** Returns true when a caption under `pin` would cover no other pin and no other caption. */
export function hasRoomForCaption(pin: Point, pins: Point[]): boolean {
  return !pins.some((other) => other !== pin && isCaptionBlockedBy(pin, other));
}
