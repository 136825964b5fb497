import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { FishingWindow, Observer } from '@/domain/forecast/types';
import { containsTime, type Interval } from '@/domain/time/interval';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { applyOpacity, colors, skyColors } from '@/theme';

import { CatchMarkers } from './CatchMarkers';
import { HourAxis } from './HourAxis';
import type { CatchMarker } from './markerGroups';
import { PeriodSheet } from './PeriodSheet';
import { PeriodTargets } from './PeriodTargets';
import { TimeIndicator } from './TimeIndicator';
import {
  computeTimelineGeometry,
  findBarAtX,
  getClampedLeft,
  getTimeAtX,
  getXAtTime,
  MARKER_ROW_HEIGHT,
  PLOT_HEIGHT,
  type TimelineScale,
} from './timelineGeometry';
import { createTimelineGesture } from './timelineGesture';
import { TimelinePlot } from './TimelinePlot';
import { Glyph } from '../text/Glyph';

const AXIS_HEIGHT = 26;
const SUN_MARK_SIZE = 16;
const NOW_LABEL_WIDTH = 44;

interface SolunarTimelineProps {
  observer: Observer;
  range: Interval;
  /** Time outside this interval is dimmed. */
  highlightedRange?: Interval;
  nowMs?: number | null;
  markers?: CatchMarker[];
  /** Enables dragging. Receives `null` on release. */
  onScrub?: (timeMs: number | null) => void;
  /** Draws the cursor. A separate component, so that a drag does not render the chart again. */
  renderCursor?: (scale: TimelineScale) => ReactNode;
}

function MeasuredTimeline({
  observer,
  range: { start, end },
  width,
  highlightedRange = { start, end },
  nowMs = null,
  markers,
  onScrub,
  renderCursor,
}: SolunarTimelineProps & { width: number }): ReactElement {
  const { t } = useTranslation();
  const [openWindow, setOpenWindow] = useState<FishingWindow | null>(null);
  const geometry = useMemo(
    () => computeTimelineGeometry(observer, { start, end }, width),
    [observer, start, end, width],
  );
  const gesture = createTimelineGesture({
    canDrag: onScrub !== undefined,
    onDrag: (x) => onScrub?.(x === null ? null : getTimeAtX(geometry, x)),
    onTap: (x) => setOpenWindow(findBarAtX(geometry.bars, x)?.window ?? null),
  });

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View testID="solunar-timeline" collapsable={false}>
          <View style={styles.plot}>
            <TimelinePlot geometry={geometry} />
            <View
              style={[
                styles.shade,
                { left: 0, width: getXAtTime(geometry, highlightedRange.start) },
              ]}
            />
            <View
              style={[styles.shade, { left: getXAtTime(geometry, highlightedRange.end), right: 0 }]}
            />
            {geometry.sunMarks.map(({ event, x }) => (
              <View
                key={x}
                style={[styles.sunMark, { left: getClampedLeft(x, SUN_MARK_SIZE, width) }]}
              >
                <Glyph
                  name={event === 'sunrise' ? 'weather-sunset-up' : 'weather-sunset-down'}
                  size={SUN_MARK_SIZE}
                  color={colors.lowSun}
                />
              </View>
            ))}
          </View>
          <View aria-hidden style={styles.axis}>
            <HourAxis scale={geometry} timeZone={observer.timeZone} />
          </View>
          {nowMs !== null && containsTime(geometry.range, nowMs) && (
            <TimeIndicator
              testID="now-line"
              scale={geometry}
              timeMs={nowMs}
              label={t('periods.now')}
              labelWidth={NOW_LABEL_WIDTH}
              color={colors.foreground}
            />
          )}
          {markers && <CatchMarkers scale={geometry} markers={markers} />}
          {renderCursor?.(geometry)}
          <PeriodTargets
            bars={geometry.bars}
            timeZone={observer.timeZone}
            nowMs={nowMs}
            onSelect={setOpenWindow}
          />
        </View>
      </GestureDetector>
      {openWindow && (
        <PeriodSheet
          window={openWindow}
          timeZone={observer.timeZone}
          onClose={() => setOpenWindow(null)}
        />
      )}
    </>
  );
}

/** Draws the solunar periods of any time range over the sky and the moon's altitude. */
export function SolunarTimeline(props: SolunarTimelineProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View style={styles.timeline} onLayout={handleLayout}>
      {size && <MeasuredTimeline {...props} width={size.width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { height: MARKER_ROW_HEIGHT + PLOT_HEIGHT + AXIS_HEIGHT },
  plot: {
    marginTop: MARKER_ROW_HEIGHT,
    height: PLOT_HEIGHT,
    overflow: 'hidden',
    borderRadius: 8,
    backgroundColor: skyColors.night.band,
  },
  shade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: applyOpacity(colors.surfaceInset, 0.36),
  },
  sunMark: { position: 'absolute', top: 4 },
  axis: { height: AXIS_HEIGHT },
});
