import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, FLOATING_SHADOW, spacing } from '@/theme';

import { PillButton, type PillButtonProps } from './PillButton';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = CONTROL_HEIGHT + 2 * spacing.lg;

export function FloatingButton(props: PillButtonProps): ReactElement {
  return <PillButton {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    boxShadow: FLOATING_SHADOW,
  },
});
