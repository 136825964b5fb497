import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, type GlyphName, radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { Glyph } from './Glyph';

interface BadgeProps {
  label: string;
  color: string;
  icon?: GlyphName;
}

export function Badge({ label, color, icon }: BadgeProps): ReactElement {
  const tint = {
    backgroundColor: applyOpacity(color, 0.14),
    borderColor: applyOpacity(color, 0.5),
  };
  return (
    <View style={styles.backing}>
      <View style={[styles.badge, tint]}>
        {icon && <Glyph name={icon} size={13} color={color} />}
        <AppText variant="overline" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the label's contrast over a photo.
  backing: { borderRadius: radii.round, backgroundColor: applyOpacity(colors.surfaceInset, 0.85) },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  label: { letterSpacing: 0.5 },
});
