import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.moonwake.journal';
const CANVAS_COLOR = '#0B1118';
const ASYNC_STORAGE_SIZE_KEY = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB by default, a third of a 5,000-trip journal. */
const withAsyncStorageSize: ConfigPlugin<number> = (baseConfig, megabyteCount) =>
  withGradleProperties(baseConfig, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(
        (item) => item.type !== 'property' || item.key !== ASYNC_STORAGE_SIZE_KEY,
      ),
      { type: 'property', key: ASYNC_STORAGE_SIZE_KEY, value: String(megabyteCount) },
    ];
    return gradleConfig;
  });

const config: ExpoConfig = {
  name: 'Moonwake',
  slug: 'moonwake',
  scheme: 'moonwake',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: CANVAS_COLOR,
  primaryColor: '#2BBDFF',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    // The app is in English, and its charts are laid out from the left.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Used to photograph your trips and catches',
        photosPermission: 'Used to add your photos to trips and catches',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Used to compute forecasts for where you fish',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: CANVAS_COLOR },
    ],
    ['expo-status-bar', { style: 'light' }],
  ],
};

export default withAsyncStorageSize(config, 256);
