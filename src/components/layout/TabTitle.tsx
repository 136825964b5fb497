import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { Row } from './Row';
import { AppText } from '../text/AppText';

/** The large title of a tab, with its actions as children. */
export function TabTitle({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Row isSpread canWrap style={styles.row}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <Row>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, marginTop: spacing.md },
});
