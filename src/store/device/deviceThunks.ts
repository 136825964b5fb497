import type { Unsubscribe } from '@/services/system';

import { connectivityChanged, foregroundChanged } from './deviceSlice';
import type { AppThunk } from '../AppThunk';

/** Forwards device events to the store. Unsubscribing also stops the clock. */
export function subscribeToDevice(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services: { lifecycle, connectivity } }) => {
    dispatch(foregroundChanged(true));
    const subscriptions = [
      lifecycle.subscribe((isForeground) => dispatch(foregroundChanged(isForeground))),
      connectivity.subscribe((isOnline) => dispatch(connectivityChanged(isOnline))),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      dispatch(foregroundChanged(false));
    };
  };
}
