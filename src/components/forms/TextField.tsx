import type { ReactElement } from 'react';
import { type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { InputBox } from './InputBox';

interface TextFieldProps<Values extends FieldValues> extends TextInputProps {
  name: FieldPathByValue<Values, string>;
  label: string;
}

export function TextField<Values extends FieldValues>({
  name,
  label,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController<Values>({ name });
  const error = fieldState.error?.message;
  return (
    <FieldFrame label={label} error={error}>
      <InputBox
        aria-label={label}
        value={field.value}
        error={error}
        style={inputProps.multiline && styles.multiline}
        onChangeText={field.onChange}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 84,
    maxHeight: 200,
    paddingTop: 14,
    paddingBottom: 14,
    verticalAlign: 'top',
  },
});
