import round from 'lodash/round';
import type { ReactElement } from 'react';
import type { UseFormSetValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Axis, Coordinates } from '@/domain/geo/coordinates';

import { TextField } from './TextField';
import { EqualColumns } from '../layout/EqualColumns';

// About one meter.
const FRACTION_DIGIT_COUNT = 5;
const AXES: Axis[] = ['lat', 'lon'];

export type CoordinateTexts = Record<Axis, string>;

export function createCoordinateTexts(
  coordinates: Coordinates | null | undefined,
): CoordinateTexts {
  const formatAxis = (axis: Axis): string =>
    coordinates ? String(round(coordinates[axis], FRACTION_DIGIT_COUNT)) : '';
  return { lat: formatAxis('lat'), lon: formatAxis('lon') };
}

export function fillCoordinateFields(
  setValue: UseFormSetValue<CoordinateTexts>,
  coordinates: Coordinates,
): void {
  const texts = createCoordinateTexts(coordinates);
  AXES.forEach((axis) => setValue(axis, texts[axis], { shouldDirty: true, shouldValidate: true }));
}

/** The `lat` and `lon` fields of the surrounding form. */
export function CoordinateFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <EqualColumns>
      {AXES.map((axis) => (
        <TextField<CoordinateTexts>
          key={axis}
          name={axis}
          label={t(`fields.${axis}`)}
          placeholder={t(`location.examples.${axis}`)}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ))}
    </EqualColumns>
  );
}
