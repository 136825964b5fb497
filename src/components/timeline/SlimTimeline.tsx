import clamp from 'lodash/clamp';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { listForecastsInInterval, listWindowsInInterval } from '@/domain/forecast/forecastCache';
import type { Forecast } from '@/domain/forecast/types';
import {
  expandInterval,
  getFractionAtTime,
  hasOverlap,
  type Interval,
} from '@/domain/time/interval';
import { colors, periodColors, skyColors } from '@/theme';

function getSegmentStyle(segment: Interval, day: Interval): ViewStyle {
  const getPercent = (timeMs: number): number => 100 * clamp(getFractionAtTime(day, timeMs), 0, 1);
  return { left: `${getPercent(segment.start)}%`, right: `${100 - getPercent(segment.end)}%` };
}

/** One day's daylight and periods as a single line. */
export const SlimTimeline = memo(function SlimTimeline({
  forecast,
}: {
  forecast: Forecast;
}): ReactElement {
  const { day } = forecast;
  const daylightSegments = listForecastsInInterval(forecast, expandInterval(day, 1))
    .flatMap(({ solarDay }) => solarDay.daylight ?? [])
    .filter((daylight) => hasOverlap(daylight, day));
  return (
    <View aria-hidden style={styles.track}>
      {daylightSegments.map((daylight, index) => (
        <View key={index} style={[styles.daylight, getSegmentStyle(daylight, day)]} />
      ))}
      {listWindowsInInterval(forecast, day).map((window) => (
        <View key={window.peak} style={[styles[window.kind], getSegmentStyle(window, day)]} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  track: { height: 20, overflow: 'hidden', borderRadius: 6, backgroundColor: colors.surfaceRaised },
  daylight: { position: 'absolute', top: 0, bottom: 0, backgroundColor: skyColors.day.band },
  major: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    borderRadius: 4,
    backgroundColor: periodColors.major,
  },
  minor: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    borderRadius: 3,
    backgroundColor: periodColors.minor,
  },
});
