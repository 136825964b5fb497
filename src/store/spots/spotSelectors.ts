import { createSelector } from '@reduxjs/toolkit';

import { createClusterIndex } from '@/domain/geo/clusters';
import { sortSpots } from '@/domain/journal/spots';

import { selectSpots } from '../journal/journalSelectors';
import { selectLastCoordinates } from '../location/locationSelectors';

export const selectSortedSpots = createSelector([selectSpots, selectLastCoordinates], sortSpots);
export const selectSpotClusterIndex = createSelector([selectSpots], (spots) =>
  createClusterIndex(spots),
);
