import type { Coordinates } from '@/domain/geo/coordinates';
import { cleanName } from '@/domain/journal/names';
import type { Spot, Trip } from '@/domain/journal/records';
import { computeTripForecastFields } from '@/domain/journal/trips';
import { toIsoString } from '@/domain/time/durations';
import type { TripSubmission } from '@/store/trips/tripThunks';

import type { TripFormOutput, TripFormValues } from './tripForm';

export interface TripEditorContext {
  /** The trip as it was when the editor opened. */
  initialTrip: Trip;
  activeCoordinates: Coordinates;
  spotsById: Map<string | null | undefined, Spot>;
}

/** Applies the form's spot and start. The moon phase and score change only when one of them does. */
export function applyPlaceAndStart(
  { initialTrip, activeCoordinates, spotsById }: TripEditorContext,
  { place, times }: Pick<TripFormValues, 'place' | 'times'>,
): Trip {
  const spotId = place.droppedSpot?.id ?? place.spotId;
  const startAt = toIsoString(times.startAtMs);
  if (spotId === initialTrip.spotId && startAt === initialTrip.startAt) {
    return initialTrip;
  }
  // A trip that never had a spot stays where it was logged, wherever it is edited.
  const coordinatesWithoutSpot = initialTrip.spotId === null ? initialTrip : activeCoordinates;
  const { lat, lon } = place.droppedSpot ?? spotsById.get(spotId) ?? coordinatesWithoutSpot;
  const trip = { ...initialTrip, spotId, startAt, lat, lon };
  return { ...trip, ...computeTripForecastFields(trip, times.startAtMs) };
}

export function buildTripSubmission(
  context: TripEditorContext,
  { place, times, photos, ...fields }: TripFormOutput,
  nowMs: number,
): TripSubmission {
  const updatedAt = toIsoString(nowMs);
  const endAt = times.endAtMs === null ? null : toIsoString(times.endAtMs);
  const newSpot = place.droppedSpot && {
    ...place.droppedSpot,
    name: cleanName(place.droppedSpot.name),
    waterType: fields.waterType,
    notes: null,
    isFavorite: false,
    createdAt: updatedAt,
    updatedAt,
  };
  const trip = { ...applyPlaceAndStart(context, { place, times }), ...fields, endAt, updatedAt };
  return { trip, photos, newSpot };
}
