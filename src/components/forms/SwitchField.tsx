import type { ReactElement } from 'react';
import { type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

import { fieldStyles } from './FieldFrame';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';

interface SwitchFieldProps<Values extends FieldValues> {
  name: FieldPathByValue<Values, boolean>;
  label: string;
}

/** A switch whose whole box is the touch target. */
export function SwitchField<Values extends FieldValues>({
  name,
  label,
}: SwitchFieldProps<Values>): ReactElement {
  const { field } = useController<Values>({ name });
  const isOn: boolean = field.value;
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      style={[fieldStyles.box, styles.box]}
      onPress={() => field.onChange(!isOn)}
    >
      <AppText variant="control">{label}</AppText>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between' },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.outlineStrong,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: colors.foreground },
});
