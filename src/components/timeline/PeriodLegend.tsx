import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { periodColors, spacing } from '@/theme';

import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

export function PeriodLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row aria-hidden gap="xs">
      <View style={styles.major} />
      <AppText variant="axis">{t('periods.kinds.major')}</AppText>
      <View style={styles.minor} />
      <AppText variant="axis">{t('periods.kinds.minor')}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  major: { width: 14, height: 10, borderRadius: 3, backgroundColor: periodColors.major },
  minor: {
    width: 9,
    height: 6,
    marginLeft: spacing.sm,
    borderRadius: 2,
    backgroundColor: periodColors.minor,
  },
});
