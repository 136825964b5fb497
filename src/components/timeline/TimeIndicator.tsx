import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_CHART_FONT_SCALE, radii } from '@/theme';

import {
  getClampedLeft,
  getXAtTime,
  MARKER_ROW_HEIGHT,
  PLOT_HEIGHT,
  type TimelineScale,
} from './timelineGeometry';
import { AppText } from '../text/AppText';

const LINE_WIDTH = 2;
const LABEL_HEIGHT = 19;

interface TimeIndicatorProps {
  scale: TimelineScale;
  timeMs: number;
  label: string;
  labelWidth: number;
  color: string;
  testID: string;
}

/** A labelled vertical line: NOW, or the dragged cursor. */
export function TimeIndicator({
  scale,
  timeMs,
  label,
  labelWidth,
  color,
  testID,
}: TimeIndicatorProps): ReactElement {
  const x = getXAtTime(scale, timeMs);
  const lineLeft = getClampedLeft(x, LINE_WIDTH, scale.width);
  const labelLeft = getClampedLeft(x, labelWidth, scale.width);
  return (
    <>
      <View testID={testID} style={[styles.line, { left: lineLeft, backgroundColor: color }]} />
      <View
        aria-hidden
        style={[styles.label, { left: labelLeft, width: labelWidth, backgroundColor: color }]}
      >
        <AppText
          variant="overline"
          color={colors.onPrimary}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
          style={styles.text}
        >
          {label}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: LABEL_HEIGHT / 2,
    width: LINE_WIDTH,
    height: MARKER_ROW_HEIGHT + PLOT_HEIGHT - LABEL_HEIGHT / 2,
  },
  label: {
    position: 'absolute',
    top: 0,
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  text: { letterSpacing: 0 },
});
