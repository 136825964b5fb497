import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutClass } from '@/hooks/useLayoutClass';
import { joinPhrases } from '@/i18n/formatText';
import { colors, type GlyphName, spacing } from '@/theme';

import { Column } from './Column';
import { Row } from './Row';
import { Touchable, type TouchableProps } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { Glyph } from '../text/Glyph';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleAccessory?: ReactNode;
  detail?: string | null;
  icon?: GlyphName;
  iconColor?: string;
  leading?: ReactNode;
  /** A pressable row shows a chevron unless this is set, even to `null`. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleAccessory,
  detail,
  icon,
  iconColor = colors.primary,
  leading,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { hasLargeText } = useLayoutClass();
  const rowStyle = [styles.row, hasLargeText && styles.wrappingRow, style];
  const content = (
    <>
      {icon ? <Glyph name={icon} color={iconColor} /> : leading}
      <Column gap="xxs" isFlexible style={hasLargeText && styles.wideText}>
        <Row gap="xs">
          <AppText variant="rowTitle">{title}</AppText>
          {titleAccessory}
        </Row>
        {detail ? <AppText variant="detail">{detail}</AppText> : null}
      </Column>
      {trailing}
    </>
  );
  if (!touchableProps.onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable aria-label={joinPhrases([title, detail])} style={rowStyle} {...touchableProps}>
      {content}
      {trailing === undefined && <Glyph name="chevron-right" color={colors.foregroundTertiary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wideText: { minWidth: '60%' },
});
