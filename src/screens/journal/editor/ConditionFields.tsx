import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/ChoiceField';
import { MeasurementField } from '@/components/forms/MeasurementField';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { Heading } from '@/components/text/Heading';
import {
  CLARITY_LEVELS,
  CURRENT_STRENGTHS,
  PRESSURE_TRENDS,
  TIDE_STAGES,
} from '@/domain/journal/choices';

import type { TripFormValues } from './tripForm';
import { WeatherField } from './WeatherField';
import { WindCompassField } from './WindCompassField';

export function ConditionFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Heading>{t('trip.sections.sky')}</Heading>
      <WeatherField />
      <EqualColumns minColumnWidth={105}>
        <MeasurementField name="airTempC" />
        <MeasurementField name="cloudCoverPct" />
        <MeasurementField name="pressureHpa" />
      </EqualColumns>
      <ChoiceField<TripFormValues, 'pressureTrend'>
        name="pressureTrend"
        label={t('fields.pressureTrend')}
        options={PRESSURE_TRENDS}
        getOptionLabel={(trend) => t(`conditions.pressureTrend.${trend}`)}
      />

      <Heading>{t('trip.sections.wind')}</Heading>
      <EqualColumns minColumnWidth={170}>
        <WindCompassField />
        <MeasurementField name="windSpeedKmh" />
      </EqualColumns>

      <Heading>{t('trip.sections.water')}</Heading>
      <MeasurementField name="waterTempC" />
      <ChoiceField<TripFormValues, 'clarity'>
        name="clarity"
        label={t('fields.clarity')}
        options={CLARITY_LEVELS}
        getOptionLabel={(clarity) => t(`conditions.clarity.${clarity}`)}
      />
      <ChoiceField<TripFormValues, 'current'>
        name="current"
        label={t('fields.current')}
        options={CURRENT_STRENGTHS}
        getOptionLabel={(strength) => t(`conditions.current.${strength}`)}
      />
      <ChoiceField<TripFormValues, 'tide'>
        name="tide"
        label={t('fields.tide')}
        options={TIDE_STAGES}
        getOptionLabel={(stage) => t(`conditions.tide.${stage}`)}
      />
    </>
  );
}
