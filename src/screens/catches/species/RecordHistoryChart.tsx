import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';

import { buildLinePath } from '@/components/charts/buildLinePath';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import type { HistoryPoint } from '@/domain/journal/speciesHistory';
import { getLocalDate } from '@/domain/time/localDate';
import type { Unit } from '@/domain/units/units';
import { useAppSelector } from '@/hooks/useStore';
import { formatDate } from '@/i18n/formatDate';
import { formatAmount } from '@/i18n/formatMeasurement';
import { selectTimeZone } from '@/store/clock/clockSelectors';
import { colors, fontFamilies, MAX_CHART_FONT_SCALE } from '@/theme';

import { computeHistoryGeometry, VALUE_AXIS_WIDTH } from './historyGeometry';

export const HISTORY_PLOT_HEIGHT = 140;

interface RecordHistoryChartProps {
  history: HistoryPoint[];
  unit: Unit;
  width: number;
}

export function RecordHistoryChart({
  history,
  unit,
  width,
}: RecordHistoryChartProps): ReactElement {
  const timeZone = useAppSelector(selectTimeZone);
  const geometry = computeHistoryGeometry(history, unit, { width, height: HISTORY_PLOT_HEIGHT });
  const timeLabels = uniq(
    geometry.axisTimes.map((timeMs) =>
      formatDate(getLocalDate(timeMs, timeZone), 'shortMonthAndYear'),
    ),
  );
  // One path of round-capped dots draws thousands of catches with a single native view.
  const dotsPath = geometry.catchPoints.map(({ x, y }) => `M${x} ${y}h0.1`).join('');

  return (
    <>
      <Svg width={width} height={HISTORY_PLOT_HEIGHT}>
        {geometry.valueTicks.map(({ value, y }) => (
          <G key={value}>
            <Line x1={VALUE_AXIS_WIDTH} x2={width} y1={y} y2={y} stroke={colors.outline} />
            <Text
              y={y + 4}
              fill={colors.foregroundSecondary}
              fontFamily={fontFamilies.regular}
              fontSize={11}
            >
              {formatAmount({ value, unit })}
            </Text>
          </G>
        ))}
        <Path
          d={dotsPath}
          stroke={colors.foregroundTertiary}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Path
          d={buildLinePath(geometry.stepPoints)}
          fill="none"
          stroke={colors.trophy}
          strokeWidth={2}
        />
        {geometry.recordPoints.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={5} fill={colors.trophy} />
        ))}
      </Svg>
      <Row isSpread style={[styles.timeAxis, timeLabels.length === 1 && styles.singleLabel]}>
        {timeLabels.map((label) => (
          <AppText key={label} variant="axis" maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
            {label}
          </AppText>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  timeAxis: { marginLeft: VALUE_AXIS_WIDTH },
  singleLabel: { justifyContent: 'center' },
});
