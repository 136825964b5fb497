import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { spacing } from '@/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({ gap = 'md', isFlexible, style, ...viewProps }: ColumnProps): ReactElement {
  return <View {...viewProps} style={[{ gap: spacing[gap] }, isFlexible && { flex: 1 }, style]} />;
}
