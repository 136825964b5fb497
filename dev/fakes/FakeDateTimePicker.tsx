import moment from 'moment-timezone';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { RoundButton } from '@/components/controls/RoundButton';
import { InputBox } from '@/components/forms/InputBox';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import type { DateTimePickerProps } from '@/services/views';

interface Wheel {
  unit: 'year' | 'month' | 'day' | 'hour' | 'minute';
  pattern: string;
  step: number;
}

const TEXT_PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function listWheels({ mode, is24Hour }: DateTimePickerProps): Wheel[] {
  if (mode === 'time') {
    return [
      { unit: 'hour', pattern: is24Hour ? 'HH' : 'h A', step: 1 },
      { unit: 'minute', pattern: ':mm', step: 5 },
    ];
  }
  return [
    { unit: 'month', pattern: 'MMM', step: 1 },
    { unit: 'day', pattern: 'D', step: 1 },
    { unit: 'year', pattern: 'YYYY', step: 1 },
  ];
}

/** Steppers and a text box, in place of the native picker. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, valueMs, timeZone, onChange } = props;
  const [typedText, setTypedText] = useState<string | null>(null);
  const value = moment.tz(valueMs, timeZone);

  function stepValue({ unit, step }: Wheel, direction: number): void {
    setTypedText(null);
    onChange(
      value
        .clone()
        .add(direction * step, unit)
        .valueOf(),
    );
  }

  function changeText(text: string): void {
    setTypedText(text);
    const typedValue = moment.tz(text, TEXT_PATTERNS[mode], true, timeZone);
    if (typedValue.isValid()) {
      onChange(typedValue.valueOf());
    }
  }

  return (
    <Column style={styles.picker}>
      <Row>
        {listWheels(props).map((wheel) => (
          <Column key={wheel.unit} gap="sm" isFlexible style={styles.wheel}>
            <RoundButton
              icon="chevron-up"
              label={`Later ${wheel.unit}`}
              onPress={() => stepValue(wheel, 1)}
            />
            <AppText variant="heading">{value.format(wheel.pattern)}</AppText>
            <RoundButton
              icon="chevron-down"
              label={`Earlier ${wheel.unit}`}
              onPress={() => stepValue(wheel, -1)}
            />
          </Column>
        ))}
      </Row>
      <InputBox
        aria-label="Picker value"
        unit={TEXT_PATTERNS[mode]}
        value={typedText ?? value.format(TEXT_PATTERNS[mode])}
        onChangeText={changeText}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'stretch', marginHorizontal: 16, marginBottom: 8 },
  wheel: { alignItems: 'center' },
});
