import type { Coordinates } from '@/domain/geo/coordinates';

export interface Position extends Coordinates {
  accuracyM: number | null;
}

export interface LocationService {
  /** Never shows the system prompt. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  hasServicesEnabled(): Promise<boolean>;
  /** Has no timeout of its own. */
  readPosition(): Promise<Position>;
}

export interface Place extends Coordinates {
  name: string;
  region: string;
}

export interface PlaceSearch {
  searchPlaces(query: string): Promise<Place[]>;
}
