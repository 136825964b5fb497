import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Row } from './Row';
import { AppText } from '../text/AppText';

interface PanelProps extends PropsWithChildren {
  title?: string;
  /** Drawn opposite the title. */
  accessory?: ReactNode;
}

export function Panel({ title, accessory, children }: PanelProps): ReactElement {
  return (
    <View style={[panelStyles.surface, panelStyles.content]}>
      {title !== undefined && (
        <Row isSpread canWrap gap="xs">
          <AppText variant="overline" role="heading">
            {title}
          </AppText>
          {accessory}
        </Row>
      )}
      {children}
    </View>
  );
}

export const panelStyles = StyleSheet.create({
  surface: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceInset,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.surfaceSelected },
  content: { padding: 14, gap: spacing.sm },
});
