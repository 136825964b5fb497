import sortBy from 'lodash/sortBy';

import { containsTime } from '@/domain/time/interval';

import { getClampedLeft, getXAtTime, type TimelineScale } from './timelineGeometry';

export const MARKER_SIZE = 22;

export interface CatchMarker {
  timeMs: number;
  isRecord: boolean;
}

export interface MarkerGroup {
  left: number;
  /** The x of each catch in the group. */
  xs: number[];
  hasRecord: boolean;
}

/** Merges each marker into the previous one when their circles would overlap. */
export function groupMarkers(scale: TimelineScale, markers: CatchMarker[]): MarkerGroup[] {
  const visibleMarkers = markers.filter(({ timeMs }) => containsTime(scale.range, timeMs));
  const groups: MarkerGroup[] = [];
  for (const { timeMs, isRecord } of sortBy(visibleMarkers, 'timeMs')) {
    const x = getXAtTime(scale, timeMs);
    const left = getClampedLeft(x, MARKER_SIZE, scale.width);
    const lastGroup = groups.at(-1);
    if (lastGroup && left - lastGroup.left <= MARKER_SIZE) {
      lastGroup.xs.push(x);
      lastGroup.hasRecord ||= isRecord;
    } else {
      groups.push({ left, xs: [x], hasRecord: isRecord });
    }
  }
  return groups;
}
