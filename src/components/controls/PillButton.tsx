import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  applyOpacity,
  colors,
  CONTROL_HEIGHT,
  type GlyphName,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '@/theme';

import { Touchable, type TouchableProps } from './Touchable';
import { AppText } from '../text/AppText';
import { Glyph } from '../text/Glyph';

export const CONTROL_TONES = {
  filled: { backgroundColor: colors.primary, borderColor: colors.primary, color: colors.onPrimary },
  outlined: {
    backgroundColor: colors.surfaceInset,
    borderColor: colors.outlineStrong,
    color: colors.foreground,
  },
  /** For use over a sky or a photo. */
  translucent: {
    backgroundColor: applyOpacity(colors.surfaceInset, 0.45),
    borderColor: applyOpacity(colors.foreground, 0.18),
    color: colors.foreground,
  },
  text: { backgroundColor: 'transparent', borderColor: 'transparent', color: colors.primary },
  destructive: {
    backgroundColor: colors.error,
    borderColor: colors.error,
    color: colors.onPrimary,
  },
};

export type ControlTone = keyof typeof CONTROL_TONES;

export interface PillButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  tone?: ControlTone;
  icon?: GlyphName;
  iconColor?: string;
  trailingIcon?: GlyphName;
  isSmall?: boolean;
  isBusy?: boolean;
  maxLineCount?: number;
}

export function PillButton({
  label,
  tone = 'filled',
  icon,
  iconColor,
  trailingIcon,
  isSmall = false,
  isBusy = false,
  maxLineCount,
  disabled,
  style,
  ...touchableProps
}: PillButtonProps): ReactElement {
  const { color, ...toneStyle } = CONTROL_TONES[tone];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isSmall && styles.small,
        tone === 'text' && styles.text,
        toneStyle,
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {!isBusy && icon && <Glyph name={icon} size={isSmall ? 18 : 22} color={iconColor ?? color} />}
      <AppText
        variant={isSmall ? 'control' : 'action'}
        color={color}
        numberOfLines={maxLineCount}
        isCentered
      >
        {label}
      </AppText>
      {trailingIcon && <Glyph name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, gap: 6 },
  text: { paddingHorizontal: spacing.xs },
});
