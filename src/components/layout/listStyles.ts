import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

/** With FlashList's default, a new first row would be inserted above the viewport. */
export const TOP_ANCHORED_LIST = { disabled: true };

export const listStyles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  item: { paddingBottom: spacing.sm },
  section: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
