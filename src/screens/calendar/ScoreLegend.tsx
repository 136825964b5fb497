import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { MIN_SCORES } from '@/domain/forecast/score';
import { SCORE_LABELS } from '@/domain/forecast/types';
import { radii, scoreColors, spacing } from '@/theme';

export function ScoreLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row canWrap gap="md" style={styles.legend}>
      {SCORE_LABELS.map((label) => (
        <Row key={label} gap="xs">
          <View style={[styles.dot, { backgroundColor: scoreColors[label] }]} />
          <AppText variant="axis">
            {t(`scoreLabels.${label}`)}
            {MIN_SCORES[label] > 0 && ` ${MIN_SCORES[label]}+`}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', rowGap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.round },
});
