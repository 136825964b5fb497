import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { applyOpacity, colors, type GlyphName, radii, spacing } from '@/theme';

import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { Glyph } from '../text/Glyph';

interface NoticeProps extends PropsWithChildren {
  message: string;
  icon?: GlyphName;
  color?: string;
}

/** An inline explanation of a problem, with the buttons that resolve it as children. */
export function Notice({
  message,
  icon = 'alert-circle-outline',
  color = colors.sun,
  children,
}: NoticeProps): ReactElement {
  useAnnouncement(message);
  const tint = {
    borderColor: applyOpacity(color, 0.4),
    backgroundColor: applyOpacity(color, 0.08),
  };
  return (
    <Column style={[styles.notice, tint]}>
      <Row gap="md" isTopAligned>
        <Glyph name={icon} color={color} />
        <AppText role="alert">{message}</AppText>
      </Row>
      {children ? <Row canWrap>{children}</Row> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.tile, borderWidth: 1 },
});
