import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FishingWindow } from '@/domain/forecast/types';
import { containsTime } from '@/domain/time/interval';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { joinPhrases } from '@/i18n/formatText';
import { formatSpokenWindow } from '@/i18n/formatWindow';

import { MARKER_ROW_HEIGHT, type PeriodBar, PLOT_HEIGHT } from './timelineGeometry';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface PeriodTargetsProps {
  bars: PeriodBar[];
  timeZone: string;
  nowMs: number | null;
  onSelect: (window: FishingWindow) => void;
}

/** Gives a screen reader one element per period. Touches go to the timeline's own gestures. */
export function PeriodTargets({
  bars,
  timeZone,
  nowMs,
  onSelect,
}: PeriodTargetsProps): ReactElement[] {
  const { t } = useTranslation();
  const timeFormat = useTimeFormat(timeZone);
  return bars.map(({ window, touchTarget }) => (
    <View
      key={window.peak}
      testID="period-bar"
      accessible
      role="button"
      aria-label={joinPhrases([
        formatSpokenWindow(window, timeFormat),
        nowMs !== null && containsTime(window, nowMs) && t('periods.progress.active'),
      ])}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      style={[styles.target, touchTarget]}
      onAccessibilityAction={() => onSelect(window)}
    />
  ));
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: MARKER_ROW_HEIGHT, height: PLOT_HEIGHT },
});
