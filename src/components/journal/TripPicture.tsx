import type { ReactElement } from 'react';

import { getSkyPhase } from '@/domain/forecast/skyLight';
import type { Photo, Trip } from '@/domain/journal/records';

import { PhotoImage } from '../photos/PhotoImage';
import { Landscape } from '../sky/Landscape';

/** Fills its parent with `photo`, or with a landscape under the sky of the trip's start. */
export function TripPicture({ trip, photo }: { trip: Trip; photo: Photo | null }): ReactElement {
  return photo ? (
    <PhotoImage photo={photo} />
  ) : (
    <Landscape skyPhase={getSkyPhase(Date.parse(trip.startAt), trip)} seed={trip.id} />
  );
}
