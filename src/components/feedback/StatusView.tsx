import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBottomInset } from '@/hooks/useBottomInset';
import { applyOpacity, colors, type GlyphName, radii, spacing } from '@/theme';

import { Column } from '../layout/Column';
import { AppText } from '../text/AppText';
import { Glyph } from '../text/Glyph';

interface StatusViewProps extends PropsWithChildren {
  title: string;
  message: string;
  icon?: GlyphName;
  iconColor?: string;
  /** Drawn when there is no `icon`. */
  illustration?: ReactNode;
}

/** Fills its area with an empty, busy, failed or finished state. Its actions are the children. */
export function StatusView({
  title,
  message,
  icon,
  iconColor = colors.primary,
  illustration,
  children,
}: StatusViewProps): ReactElement {
  useAnnouncement(title);
  const paddingBottom = useBottomInset() + spacing.xxl;
  const tint = {
    backgroundColor: applyOpacity(iconColor, 0.1),
    borderColor: applyOpacity(iconColor, 0.3),
  };
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {icon ? (
        <View style={[styles.iconCircle, tint]}>
          <Glyph name={icon} size={40} color={iconColor} />
        </View>
      ) : (
        illustration
      )}
      <Column gap="sm" style={styles.block}>
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color={colors.foregroundSecondary} isCentered>
          {message}
        </AppText>
      </Column>
      {children ? <Column style={styles.block}>{children}</Column> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  iconCircle: { padding: spacing.xl, borderRadius: radii.round, borderWidth: 1 },
  block: { width: '100%', maxWidth: 340 },
});
