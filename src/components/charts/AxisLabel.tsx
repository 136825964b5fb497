import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { MAX_CHART_FONT_SCALE } from '@/theme';

import { AppText } from '../text/AppText';

const LABEL_WIDTH = 64;
const EDGE_DISTANCE = 18;

export const AXIS_LABEL_HEIGHT = 17;

/** Centers a label on `x`, or aligns it with the chart's edge when it would cross it. */
function getAxisLabelStyle(x: number, chartWidth: number): TextStyle {
  if (x < EDGE_DISTANCE) {
    return { left: 0, textAlign: 'left' };
  }
  if (x > chartWidth - EDGE_DISTANCE) {
    return { right: 0, textAlign: 'right' };
  }
  return { left: x - LABEL_WIDTH / 2, textAlign: 'center' };
}

interface AxisLabelProps {
  text: string;
  x: number;
  chartWidth: number;
}

export function AxisLabel({ text, x, chartWidth }: AxisLabelProps): ReactElement {
  return (
    <AppText
      variant="axis"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
      style={[styles.label, getAxisLabelStyle(x, chartWidth)]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
});
