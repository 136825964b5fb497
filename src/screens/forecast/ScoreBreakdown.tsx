import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressMeter } from '@/components/feedback/ProgressMeter';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { Heading } from '@/components/text/Heading';
import { Numeral } from '@/components/text/Numeral';
import { MAX_SCORE_PARTS, roundScoreParts } from '@/domain/forecast/score';
import type { Forecast, ScoreParts } from '@/domain/forecast/types';
import { scoreColors, spacing } from '@/theme';

import { explainScoreParts } from './scoreExplanations';

const PART_NAMES: (keyof ScoreParts)[] = ['phase', 'majorOverlap', 'minorOverlap', 'daylight'];

export function ScoreBreakdown({ forecast }: { forecast: Forecast }): ReactElement {
  const { t } = useTranslation();
  const points = roundScoreParts(forecast.scoreParts);
  const explanations = explainScoreParts(forecast);
  return (
    <>
      <Heading>{t('scoreParts.title', { score: forecast.score })}</Heading>
      <RowGroup>
        {PART_NAMES.map((part) => (
          <View key={part} style={styles.part}>
            <ListRow
              title={t(`scoreParts.names.${part}`)}
              detail={explanations[part]}
              trailing={
                <Numeral
                  variant="numeral"
                  parts={[{ value: String(points[part]), unit: `/ ${MAX_SCORE_PARTS[part]}` }]}
                />
              }
            />
            <ProgressMeter
              label={t(`scoreParts.names.${part}`)}
              fraction={points[part] / MAX_SCORE_PARTS[part]}
              color={scoreColors[forecast.label]}
            />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  part: { paddingBottom: spacing.md },
});
