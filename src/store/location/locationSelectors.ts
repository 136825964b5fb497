import { createSelector } from '@reduxjs/toolkit';

import type { Observer } from '@/domain/forecast/types';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { Spot } from '@/domain/journal/records';

import type { PositionFailure } from './readPosition';
import { selectTimeZone } from '../clock/clockSelectors';
import { selectSettings, selectSpot } from '../journal/journalSelectors';
import type { RootState } from '../rootReducer';

const selectLastLat = (state: RootState): number | null => selectSettings(state).lastLat;
const selectLastLon = (state: RootState): number | null => selectSettings(state).lastLon;

export const selectLastCoordinates = createSelector(
  [selectLastLat, selectLastLon],
  (lat, lon): Coordinates | null => (lat === null || lon === null ? null : { lat, lon }),
);

export function selectIsManualLocation(state: RootState): boolean {
  return selectSettings(state).lastLocationSource === 'manual';
}

export function selectIsReadingPosition(state: RootState): boolean {
  return state.location.requestId !== null;
}

export function selectPositionFailure(state: RootState): PositionFailure | null {
  return state.location.failure;
}

export function selectActiveSpot(state: RootState): Spot | null {
  return selectSpot(state, state.location.activeSpotId);
}

/** `null` until a location has been chosen. */
export const selectActiveObserver = createSelector(
  [selectActiveSpot, selectLastCoordinates, selectTimeZone],
  (spot, lastCoordinates, timeZone): Observer | null => {
    const coordinates = spot ?? lastCoordinates;
    return coordinates && { lat: coordinates.lat, lon: coordinates.lon, timeZone };
  },
);
