import { combineSlices } from '@reduxjs/toolkit';

import { personalBestsSlice } from './catches/personalBestsSlice';
import { clockSlice } from './clock/clockSlice';
import { deviceSlice } from './device/deviceSlice';
import { forecastSlice } from './forecast/forecastSlice';
import { journalSlice } from './journal/journalSlice';
import { locationSlice } from './location/locationSlice';
import { toastSlice } from './toast/toastSlice';
import { tripFilterSlice } from './trips/tripFilterSlice';

export const rootReducer = combineSlices(
  clockSlice,
  deviceSlice,
  forecastSlice,
  journalSlice,
  locationSlice,
  personalBestsSlice,
  toastSlice,
  tripFilterSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
