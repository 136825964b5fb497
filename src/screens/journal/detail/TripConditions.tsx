import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/layout/RowGroup';
import { Heading } from '@/components/text/Heading';
import { Statistic } from '@/components/text/Statistic';
import type { Trip } from '@/domain/journal/records';
import type { Measurement } from '@/domain/units/measurementRanges';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useAppSelector } from '@/hooks/useStore';
import { getMeasurementParts } from '@/i18n/formatMeasurement';
import type { ValuePart } from '@/i18n/formatText';
import { selectSettings } from '@/store/journal/journalSelectors';
import { spacing } from '@/theme';

import { TripMoonRow } from '../TripMoonRow';

interface Condition {
  label: string;
  value: ValuePart[] | string | null;
}

export function TripConditions({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const settings = useAppSelector(selectSettings);
  const { isCompact, hasLargeText } = useLayoutClass();
  const { weather, pressureTrend, windDir, clarity, current, tide } = trip;

  function describeMeasurement(measurement: Measurement & keyof Trip): Condition {
    const value = trip[measurement];
    return {
      label: t(`measurements.${measurement}`),
      value: value === null ? null : getMeasurementParts(measurement, value, settings),
    };
  }

  const conditions: Condition[] = [
    { label: t('fields.weather'), value: weather && t(`conditions.weather.${weather}`) },
    describeMeasurement('airTempC'),
    describeMeasurement('cloudCoverPct'),
    describeMeasurement('pressureHpa'),
    {
      label: t('fields.pressureTrend'),
      value: pressureTrend && t(`conditions.pressureTrend.${pressureTrend}`),
    },
    describeMeasurement('windSpeedKmh'),
    { label: t('fields.windDir'), value: windDir && t(`conditions.windDir.${windDir}`) },
    describeMeasurement('waterTempC'),
    { label: t('fields.clarity'), value: clarity && t(`conditions.clarity.${clarity}`) },
    { label: t('fields.current'), value: current && t(`conditions.current.${current}`) },
    { label: t('fields.tide'), value: tide && t(`conditions.tide.${tide}`) },
  ];
  const cells = conditions.flatMap(({ label, value }) =>
    value === null ? (
      []
    ) : (
      <View key={label} style={isCompact || hasLargeText ? styles.halfCell : styles.thirdCell}>
        <Statistic variant="numeral" label={label} value={value} />
      </View>
    ),
  );

  return (
    <>
      <Heading>{t('trip.conditions')}</Heading>
      <RowGroup>
        <TripMoonRow trip={trip} />
        {cells.length > 0 && <View style={styles.grid}>{cells}</View>}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg, paddingVertical: 14 },
  halfCell: { width: '50%' },
  thirdCell: { width: '33.3%' },
});
