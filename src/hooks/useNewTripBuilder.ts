import type { Trip } from '@/domain/journal/records';
import { createTrip } from '@/domain/journal/trips';
import { selectSpotsById } from '@/store/journal/journalSelectors';
import { selectLastCoordinates } from '@/store/location/locationSelectors';
import { selectLatestWaterType } from '@/store/trips/tripSelectors';

import { useActiveObserver } from './useActiveObserver';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';

interface NewTripFields {
  id: string;
  /** `null` places the trip at the last saved coordinates. */
  spotId: string | null;
  startAtMs: number;
}

export function useNewTripBuilder(): (fields: NewTripFields) => Trip {
  const { clock } = useServices();
  const activeObserver = useActiveObserver();
  const lastCoordinates = useAppSelector(selectLastCoordinates);
  const spotsById = useAppSelector(selectSpotsById);
  const latestWaterType = useAppSelector(selectLatestWaterType);

  return ({ id, spotId, startAtMs }) => {
    const spot = spotsById.get(spotId);
    return createTrip({
      id,
      spotId: spot?.id ?? null,
      observer: { ...activeObserver, ...(spot ?? lastCoordinates) },
      waterType: spot?.waterType ?? latestWaterType,
      startAtMs,
      nowMs: clock.getNowMs(),
    });
  };
}
