import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, CONTROL_HEIGHT, type GlyphName, radii, spacing } from '@/theme';

import { useInvalidFieldRef } from './errorScrolling';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { Glyph } from '../text/Glyph';

interface FieldHintProps {
  text: string;
  icon: GlyphName;
  color?: string;
}

export function FieldHint({
  text,
  icon,
  color = colors.foregroundSecondary,
}: FieldHintProps): ReactElement {
  return (
    <Row isTopAligned style={styles.hint}>
      <Glyph name={icon} size={17} color={color} />
      <AppText variant="detail" color={color}>
        {text}
      </AppText>
    </Row>
  );
}

function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return <FieldHint text={message} icon="alert-circle-outline" color={colors.error} />;
}

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  error?: string;
}

/** A label above a control, and its error below. */
export function FieldFrame({ label, error, children }: FieldFrameProps): ReactElement {
  const fieldRef = useInvalidFieldRef(error !== undefined);
  return (
    <View ref={fieldRef} collapsable={false} style={styles.frame}>
      <AppText variant="detailStrong">{label}</AppText>
      {children}
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surfaceInset,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
});

const styles = StyleSheet.create({
  frame: { gap: 6 },
  hint: { gap: 6 },
});
