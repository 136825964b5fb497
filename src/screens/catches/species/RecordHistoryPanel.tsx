import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AXIS_LABEL_HEIGHT } from '@/components/charts/AxisLabel';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Panel } from '@/components/layout/Panel';
import { AppText } from '@/components/text/AppText';
import { RECORD_MEASURES, type RecordMeasure } from '@/domain/journal/personalBests';
import type { CatchRecord } from '@/domain/journal/records';
import { listRecordHistory } from '@/domain/journal/speciesHistory';
import { getDisplayUnit } from '@/domain/units/units';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useAppSelector } from '@/hooks/useStore';
import { formatMeasurement } from '@/i18n/formatMeasurement';
import { joinPhrases } from '@/i18n/formatText';
import { selectSettings } from '@/store/journal/journalSelectors';

import { HISTORY_PLOT_HEIGHT, RecordHistoryChart } from './RecordHistoryChart';

interface RecordHistoryPanelProps {
  catches: CatchRecord[];
  initialMeasure?: RecordMeasure;
}

export function RecordHistoryPanel({
  catches,
  initialMeasure = 'weightKg',
}: RecordHistoryPanelProps): ReactElement {
  const { t } = useTranslation();
  const settings = useAppSelector(selectSettings);
  const [measure, setMeasure] = useState(initialMeasure);
  const [size, handleLayout] = useMeasuredSize();
  const history = useMemo(() => listRecordHistory(catches, measure), [catches, measure]);
  const steps = joinPhrases(
    history
      .filter((point) => point.isRecord)
      .map(({ value }) => formatMeasurement(measure, value, settings)),
  );
  const summary =
    history.length === 0
      ? t(`species.noHistory.${measure}`)
      : t('species.spokenHistory', { steps });

  return (
    <Panel
      title={t('species.history')}
      accessory={
        <SegmentedControl
          label={t('species.history')}
          options={RECORD_MEASURES}
          value={measure}
          getOptionLabel={(option) => t(`measurements.${option}`)}
          onChange={setMeasure}
        />
      }
    >
      <View accessible role="img" aria-label={summary} style={styles.chart} onLayout={handleLayout}>
        {history.length === 0 ? (
          <AppText variant="detail" isCentered>
            {summary}
          </AppText>
        ) : (
          size && (
            <RecordHistoryChart
              history={history}
              unit={getDisplayUnit(measure, settings.units)}
              width={size.width}
            />
          )
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: HISTORY_PLOT_HEIGHT + AXIS_LABEL_HEIGHT, justifyContent: 'center' },
});
