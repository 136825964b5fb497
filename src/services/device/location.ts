import * as Location from 'expo-location';

import type { LocationService } from '../location';

export const deviceLocation: LocationService = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),
  async readPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
  },
};
