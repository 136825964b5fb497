import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, textStyles, type TextVariant } from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
}

const SECONDARY_VARIANTS: TextVariant[] = ['detail', 'detailStrong', 'axis', 'overline'];

export function AppText({
  variant = 'paragraph',
  color = SECONDARY_VARIANTS.includes(variant) ? colors.foregroundSecondary : colors.foreground,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      {...textProps}
      style={[
        textStyles[variant],
        { color, flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
