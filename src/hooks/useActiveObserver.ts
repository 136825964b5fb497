import type { Observer } from '@/domain/forecast/types';
import { selectActiveObserver } from '@/store/location/locationSelectors';

import { useAppSelector } from './useStore';

/** For screens after first launch, which are mounted only while a location exists. */
export function useActiveObserver(): Observer {
  const observer = useAppSelector(selectActiveObserver);
  if (observer === null) {
    throw new Error('useActiveObserver requires an active spot or saved coordinates');
  }
  return observer;
}
