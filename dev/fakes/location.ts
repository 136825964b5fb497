import type { Coordinates } from '@/domain/geo/coordinates';
import type { LocationService } from '@/services/location';

export interface FakeLocation extends LocationService {
  coordinates: Coordinates;
  /** A request turns `undetermined` into `granted`. */
  permission: 'granted' | 'denied' | 'undetermined';
  isEnabled: boolean;
  readOutcome: 'position' | 'error';
  readDelayMs: number;
  promptCount: number;
  readCount: number;
}

export function createFakeLocation(coordinates: Coordinates): FakeLocation {
  const location: FakeLocation = {
    coordinates,
    permission: 'granted',
    isEnabled: true,
    readOutcome: 'position',
    readDelayMs: 0,
    promptCount: 0,
    readCount: 0,
    hasPermission: async () => location.permission === 'granted',
    hasServicesEnabled: async () => location.isEnabled,
    requestPermission() {
      if (location.permission === 'undetermined') {
        location.promptCount += 1;
        location.permission = 'granted';
      }
      return location.hasPermission();
    },
    async readPosition() {
      location.readCount += 1;
      if (location.readDelayMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, location.readDelayMs));
      }
      if (location.readOutcome === 'error') {
        throw new Error('readOutcome is "error"');
      }
      return { ...location.coordinates, accuracyM: 8 };
    },
  };
  return location;
}
