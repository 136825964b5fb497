import { useWatch } from 'react-hook-form';

import type { JournalEntry } from '@/domain/journal/journal';
import { floorToMinute } from '@/domain/time/durations';
import { useNewTripBuilder } from '@/hooks/useNewTripBuilder';
import { useAppSelector } from '@/hooks/useStore';
import { selectEntriesByTripId } from '@/store/journal/journalSelectors';

import type { CatchFormValues } from './catchForm';

/** The trip that the catch will be saved into. */
interface CatchTarget {
  entry: JournalEntry;
  isNewTrip: boolean;
}

export function useTargetResolver(): (
  values: Pick<CatchFormValues, 'target' | 'caughtAtMs'>,
) => CatchTarget {
  const entriesByTripId = useAppSelector(selectEntriesByTripId);
  const buildNewTrip = useNewTripBuilder();

  return ({ target: { tripId, newTripSpotId }, caughtAtMs }) => {
    const entry = entriesByTripId.get(tripId);
    if (entry) {
      return { entry, isNewTrip: false };
    }
    const trip = buildNewTrip({
      id: tripId,
      spotId: newTripSpotId,
      startAtMs: floorToMinute(caughtAtMs),
    });
    return { entry: { trip, catches: [], photos: [] }, isNewTrip: true };
  };
}

export function useWatchedTarget(): CatchTarget {
  const resolveTarget = useTargetResolver();
  const [target, caughtAtMs] = useWatch<CatchFormValues, ['target', 'caughtAtMs']>({
    name: ['target', 'caughtAtMs'],
  });
  return resolveTarget({ target, caughtAtMs });
}
