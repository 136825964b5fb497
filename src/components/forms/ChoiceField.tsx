import type { ReactElement } from 'react';
import {
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { Chip } from '../controls/Chip';
import { Row } from '../layout/Row';

interface ChoiceFieldProps<Name, Option> {
  name: Name;
  label: string;
  options: readonly Option[];
  getOptionLabel: (option: Option) => string;
  /** Unless this is set, pressing the selected chip clears the field. */
  isRequired?: boolean;
}

export function ChoiceField<Values extends FieldValues, Name extends FieldPath<Values>>({
  name,
  label,
  options,
  getOptionLabel,
  isRequired = false,
}: ChoiceFieldProps<Name, NonNullable<FieldPathValue<Values, Name>>>): ReactElement {
  const { field } = useController<Values, Name>({ name });
  return (
    <FieldFrame label={label}>
      <Row canWrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            label={getOptionLabel(option)}
            isSelected={option === field.value}
            style={styles.chip}
            onPress={() => field.onChange(option === field.value && !isRequired ? null : option)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: 10 },
});
