import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Overlay, type OverlayProps } from './Overlay';
import { Column } from '../layout/Column';
import { AppText } from '../text/AppText';

export function Dialog({
  title,
  message,
  onClose,
  children,
}: OverlayProps & { message?: string }): ReactElement {
  return (
    <Overlay title={title} onClose={onClose}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <Column gap="sm">
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {message !== undefined && <AppText color={colors.foregroundSecondary}>{message}</AppText>}
        </Column>
        <Column gap="sm">{children}</Column>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    width: '94%',
    maxWidth: 400,
    maxHeight: '86%',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surfaceRaised,
  },
  content: { padding: 20, gap: spacing.lg },
});
