import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { joinPhrases } from '@/i18n/formatText';
import { colors, type GlyphName, spacing } from '@/theme';

import { fieldStyles } from './FieldFrame';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { Glyph } from '../text/Glyph';

export interface PickerBoxProps {
  label: string;
  text: string;
  isPlaceholder?: boolean;
  icon?: GlyphName | null;
  /** Drawn in place of the icon, and spoken after the value. */
  accessory?: { element: ReactNode; label: string } | null;
  error?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerBox({
  label,
  text,
  isPlaceholder = false,
  icon = 'chevron-down',
  accessory,
  error,
  disabled,
  onPress,
}: PickerBoxProps): ReactElement {
  return (
    <Touchable
      aria-label={joinPhrases([label, text, accessory?.label])}
      accessibilityHint={error}
      disabled={disabled}
      style={[fieldStyles.box, error !== undefined && fieldStyles.invalid]}
      onPress={onPress}
    >
      <AppText
        color={isPlaceholder ? colors.foregroundTertiary : colors.foreground}
        style={styles.text}
      >
        {text}
      </AppText>
      {accessory?.element ??
        (icon && <Glyph name={icon} size={20} color={colors.foregroundSecondary} />)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, fontSize: 16, paddingVertical: spacing.xs },
});
