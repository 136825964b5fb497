import { useNavigation } from '@react-navigation/native';

import type { JournalEntry } from '@/domain/journal/journal';
import type { CatchRecord } from '@/domain/journal/records';
import { getLocalDate } from '@/domain/time/localDate';
import { formatDate } from '@/i18n/formatDate';
import { selectEntry, selectSpot } from '@/store/journal/journalSelectors';

import { useAppSelector } from './useStore';
import { getTripTitle } from './useTripTitle';

interface CatchContext {
  entry: JournalEntry;
  dateText: string;
  tripTitle: string;
  openCatch: () => void;
}

/** Returns what a link to a catch needs from its trip, or `null` without a catch. */
export function useCatchContext(catchRecord: CatchRecord | null): CatchContext | null {
  const navigation = useNavigation();
  const entry = useAppSelector((state) => selectEntry(state, catchRecord?.tripId));
  const spot = useAppSelector((state) => selectSpot(state, entry?.trip.spotId));
  if (catchRecord === null || entry === null) {
    return null;
  }
  return {
    entry,
    dateText: formatDate(
      getLocalDate(Date.parse(catchRecord.caughtAt), entry.trip.timeZone),
      'withYear',
    ),
    tripTitle: getTripTitle(entry.trip, spot),
    openCatch: () =>
      navigation.navigate('CatchDetail', { tripId: catchRecord.tripId, catchId: catchRecord.id }),
  };
}
