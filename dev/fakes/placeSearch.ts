import { searchByName } from '@/domain/journal/search';
import type { Place, PlaceSearch } from '@/services/location';

export const PLACE_SEARCH_MODES = ['results', 'empty', 'timeout', 'error'] as const;

const TIMEOUT_MODE_DELAY_MS = 60_000;

const PLACES: Place[] = [
  { name: 'Lake Champlain', region: 'Vermont, United States', lat: 44.53, lon: -73.33 },
  { name: 'Lake George', region: 'New York, United States', lat: 43.57, lon: -73.61 },
  { name: 'Lake Okeechobee', region: 'Florida, United States', lat: 26.93, lon: -80.8 },
  { name: 'Mille Lacs Lake', region: 'Minnesota, United States', lat: 46.24, lon: -93.65 },
  { name: 'Chesapeake Bay', region: 'Maryland, United States', lat: 38.52, lon: -76.38 },
  { name: 'Madison River', region: 'Montana, United States', lat: 45.35, lon: -111.73 },
  { name: 'Lake Taupō', region: 'New Zealand', lat: -38.81, lon: 175.91 },
  { name: 'Tromsø', region: 'Norway', lat: 69.65, lon: 18.96 },
];

export interface FakePlaceSearch extends PlaceSearch {
  mode: (typeof PLACE_SEARCH_MODES)[number];
  delayMs: number;
}

export function createFakePlaceSearch(): FakePlaceSearch {
  const placeSearch: FakePlaceSearch = {
    mode: 'results',
    delayMs: 200,
    async searchPlaces(query) {
      const { mode, delayMs } = placeSearch;
      await new Promise((resolve) =>
        setTimeout(resolve, mode === 'timeout' ? TIMEOUT_MODE_DELAY_MS : delayMs),
      );
      if (mode === 'error') {
        throw new Error('Place search mode is "error"');
      }
      return mode === 'empty' ? [] : searchByName(PLACES, query);
    },
  };
  return placeSearch;
}
