export const WATER_TYPES = [
  'lake',
  'river',
  'stream',
  'pond',
  'reservoir',
  'saltwater_shore',
  'saltwater_offshore',
  'estuary',
] as const;
export const WEATHER_TYPES = [
  'clear',
  'partly_cloudy',
  'overcast',
  'rain',
  'storm',
  'fog',
  'snow',
] as const;
export const CLARITY_LEVELS = ['clear', 'stained', 'muddy'] as const;
export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export const WIND_DIRECTIONS = [...COMPASS_POINTS, 'calm'] as const;
export const TIDE_STAGES = ['none', 'low', 'rising', 'high', 'falling'] as const;
export const CURRENT_STRENGTHS = ['none', 'slow', 'moderate', 'strong'] as const;
export const PRESSURE_TRENDS = ['rising', 'steady', 'falling'] as const;
export const CLOCK_FORMATS = ['h12', 'h24'] as const;

export type WaterType = (typeof WATER_TYPES)[number];
export type WeatherType = (typeof WEATHER_TYPES)[number];
export type WindDirection = (typeof WIND_DIRECTIONS)[number];
export type ClockFormat = (typeof CLOCK_FORMATS)[number];
