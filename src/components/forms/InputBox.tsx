import { type ReactElement, useState } from 'react';
import { type TextInputProps, View } from 'react-native';

import { fieldStyles } from './FieldFrame';
import { BareInput } from '../controls/BareInput';
import { AppText } from '../text/AppText';

interface InputBoxProps extends TextInputProps {
  unit?: string;
  error?: string;
}

export function InputBox({ unit, error, ...inputProps }: InputBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        fieldStyles.box,
        isFocused && fieldStyles.focused,
        error !== undefined && fieldStyles.invalid,
      ]}
    >
      <BareInput
        {...inputProps}
        accessibilityHint={error ?? unit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {unit !== undefined && (
        <AppText variant="detail" aria-hidden>
          {unit}
        </AppText>
      )}
    </View>
  );
}
