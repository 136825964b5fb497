import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type KeyboardTypeOptions, Platform, StyleSheet } from 'react-native';

import type { MeasurementInput } from '@/domain/units/measurementInput';
import type { Measurement } from '@/domain/units/measurementRanges';
import { getDisplayUnit, type Unit, usesPoundsAndOunces } from '@/domain/units/units';
import { useAppSelector } from '@/hooks/useStore';
import { selectSettings } from '@/store/journal/journalSelectors';
import { fontFamilies } from '@/theme';

import { FieldFrame } from './FieldFrame';
import { InputBox } from './InputBox';
import { EqualColumns } from '../layout/EqualColumns';

interface MeasurementFieldProps {
  /** Both the measurement and the name of its field in the form. */
  name: Measurement;
  isEmphasized?: boolean;
}

/** The decimal keypad has no minus for temperatures and no slash for fractions of an inch. */
function getKeyboardType(unit: Unit): KeyboardTypeOptions {
  if (unit === 'celsius' || unit === 'fahrenheit') {
    return Platform.select({ android: 'numeric', default: 'numbers-and-punctuation' });
  }
  if (unit === 'inch') {
    return Platform.select({ android: 'phone-pad', default: 'numbers-and-punctuation' });
  }
  return 'decimal-pad';
}

export function MeasurementField({
  name,
  isEmphasized = false,
}: MeasurementFieldProps): ReactElement {
  const { t } = useTranslation();
  const settings = useAppSelector(selectSettings);
  const { field, fieldState } = useController<Record<Measurement, MeasurementInput>, Measurement>({
    name,
  });
  const label = t(`measurements.${name}`);
  const error = fieldState.error?.message;

  function renderInput(
    textKey: 'text' | 'ouncesText',
    unit: Unit,
    inputLabel: string,
  ): ReactElement {
    return (
      <InputBox
        aria-label={inputLabel}
        value={field.value[textKey]}
        unit={t(`units.${unit}`)}
        error={error}
        keyboardType={getKeyboardType(unit)}
        autoCorrect={false}
        style={isEmphasized && styles.emphasized}
        onChangeText={(text) => field.onChange({ ...field.value, [textKey]: text })}
      />
    );
  }

  return (
    <FieldFrame label={label} error={error}>
      {usesPoundsAndOunces(name, settings) ? (
        <EqualColumns minColumnWidth={60}>
          {renderInput('text', 'pound', t('measurements.pounds'))}
          {renderInput('ouncesText', 'ounce', t('measurements.ounces'))}
        </EqualColumns>
      ) : (
        renderInput('text', getDisplayUnit(name, settings.units), label)
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  emphasized: { fontFamily: fontFamilies.display, fontSize: 22 },
});
