import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type GlyphName, MIN_TOUCH_SIZE, radii } from '@/theme';

import { CONTROL_TONES, type ControlTone } from './PillButton';
import { Touchable, type TouchableProps } from './Touchable';
import { Glyph } from '../text/Glyph';

interface RoundButtonProps extends Omit<TouchableProps, 'children'> {
  icon: GlyphName;
  /** Spoken by screen readers. */
  label: string;
  tone?: ControlTone;
  iconColor?: string;
}

export function RoundButton({
  icon,
  label,
  tone = 'outlined',
  iconColor,
  style,
  ...touchableProps
}: RoundButtonProps): ReactElement {
  const { color, ...toneStyle } = CONTROL_TONES[tone];
  return (
    <Touchable aria-label={label} style={[styles.button, toneStyle, style]} {...touchableProps}>
      <Glyph name={icon} color={iconColor ?? color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
  },
});
