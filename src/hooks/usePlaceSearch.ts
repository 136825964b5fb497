import pTimeout from 'p-timeout';
import { useEffect, useState } from 'react';

import { MS_PER_SECOND } from '@/domain/time/durations';
import type { Place, PlaceSearch } from '@/services/location';
import { selectIsOnline } from '@/store/device/deviceSlice';

import { useServices } from './useServices';
import { useAppSelector } from './useStore';

const DEBOUNCE_MS = 300;
const SEARCH_TIMEOUT_MS = 8 * MS_PER_SECOND;

export type PlaceSearchState =
  { status: 'searching' | 'unavailable' } | { status: 'done'; places: Place[] };

async function requestPlaces(provider: PlaceSearch, query: string): Promise<PlaceSearchState> {
  try {
    const places = await pTimeout(provider.searchPlaces(query), {
      milliseconds: SEARCH_TIMEOUT_MS,
    });
    return { status: 'done', places };
  } catch {
    return { status: 'unavailable' };
  }
}

/** No provider, no connection, a timeout and an error all give the status `unavailable`. */
export function usePlaceSearch(query: string): PlaceSearchState {
  const { placeSearch } = useServices();
  const provider = useAppSelector(selectIsOnline) ? placeSearch : null;
  const [reply, setReply] = useState<{ query: string; state: PlaceSearchState } | null>(null);

  useEffect(() => {
    if (provider === null) {
      return;
    }
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const state = await requestPlaces(provider, query);
      if (isCurrent) {
        setReply({ query, state });
      }
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [provider, query]);

  if (provider === null) {
    return { status: 'unavailable' };
  }
  return reply?.query === query ? reply.state : { status: 'searching' };
}
