import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinPhrases } from '@/i18n/formatText';

import { PillButton } from './PillButton';

interface FilterChipProps {
  label: string;
  /** Shown in place of `label` while the filter is set. */
  valueText: string | null | undefined;
  onPress: () => void;
}

export function FilterChip({ label, valueText, onPress }: FilterChipProps): ReactElement {
  return (
    <PillButton
      isSmall
      label={valueText || label}
      aria-label={joinPhrases([label, valueText])}
      tone={valueText ? 'filled' : 'outlined'}
      trailingIcon="chevron-down"
      maxLineCount={1}
      style={styles.chip}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 280, paddingRight: 10, gap: 4 },
});
