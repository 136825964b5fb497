import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, fontFamilies } from '@/theme';

/** A themed text input without a border, for use inside a field's frame. */
export function BareInput({ style, ...inputProps }: TextInputProps): ReactElement {
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.foregroundTertiary}
      selectionColor={colors.primary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    color: colors.foreground,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    // The surrounding frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
