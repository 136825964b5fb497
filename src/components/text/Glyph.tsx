import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { colors, type GlyphName } from '@/theme';

interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: string;
}

/** A decorative icon. The control around it carries the label. */
export function Glyph({ name, size = 22, color = colors.foreground }: GlyphProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}
