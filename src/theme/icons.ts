import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { WaterType, WeatherType } from '@/domain/journal/choices';
import type { RecordMeasure } from '@/domain/journal/personalBests';

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

export const waterTypeIcons: Record<WaterType, GlyphName> = {
  lake: 'waves',
  river: 'waves-arrow-right',
  stream: 'sine-wave',
  pond: 'water-outline',
  reservoir: 'hydro-power',
  saltwater_shore: 'lighthouse',
  saltwater_offshore: 'sail-boat',
  estuary: 'grass',
};

export const weatherIcons: Record<WeatherType, GlyphName> = {
  clear: 'weather-sunny',
  partly_cloudy: 'weather-partly-cloudy',
  overcast: 'weather-cloudy',
  rain: 'weather-pouring',
  storm: 'weather-lightning',
  fog: 'weather-fog',
  snow: 'weather-snowy',
};

export const measureIcons: Record<RecordMeasure, GlyphName> = {
  weightKg: 'scale',
  lengthCm: 'ruler',
};
