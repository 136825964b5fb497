import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout/Column';
import { RowGroup } from '@/components/layout/RowGroup';
import { AppText } from '@/components/text/AppText';
import { spacing } from '@/theme';

export function SettingsGroup({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Column gap="sm" style={styles.group}>
      <AppText variant="overline" role="heading">
        {title}
      </AppText>
      <RowGroup>{children}</RowGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: spacing.sm },
});
