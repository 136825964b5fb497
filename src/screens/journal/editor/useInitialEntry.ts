import { useState } from 'react';

import type { JournalEntry } from '@/domain/journal/journal';
import { floorToMinute } from '@/domain/time/durations';
import { useNewTripBuilder } from '@/hooks/useNewTripBuilder';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import type { RootParams } from '@/navigation/routes';
import { selectEntry } from '@/store/journal/journalSelectors';
import { selectActiveSpot } from '@/store/location/locationSelectors';

/** Returns the entry being edited, or a new one that starts now, as it was when the editor opened. */
export function useInitialEntry({ tripId, spotId }: RootParams['TripEditor']): JournalEntry {
  const { ids, clock } = useServices();
  const buildNewTrip = useNewTripBuilder();
  const storedEntry = useAppSelector((state) => selectEntry(state, tripId));
  const activeSpot = useAppSelector(selectActiveSpot);

  function createEntry(): JournalEntry {
    const trip = buildNewTrip({
      id: ids.createId(),
      spotId: spotId ?? activeSpot?.id ?? null,
      startAtMs: floorToMinute(clock.getNowMs()),
    });
    return { trip, catches: [], photos: [] };
  }

  const [initialEntry] = useState(() => storedEntry ?? createEntry());
  return initialEntry;
}
