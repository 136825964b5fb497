import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { AppText } from '@/components/text/AppText';
import type { Conclusion, MissingData } from '@/domain/insights/conclusion';
import { joinPhrases } from '@/i18n/formatText';
import { colors } from '@/theme';

const MISSING_FIELDS: (keyof MissingData)[] = ['catchCount', 'majorHours', 'otherHours'];

export function ConclusionText({ conclusion }: { conclusion: Conclusion }): ReactElement {
  const { t } = useTranslation();
  if (conclusion.kind === 'insufficientData') {
    const { missing } = conclusion;
    const needs = MISSING_FIELDS.map(
      (field) => missing[field] > 0 && t(`insights.missing.${field}`, { count: missing[field] }),
    );
    return (
      <>
        <AppText variant="heading">{t('insights.conclusions.insufficientData')}</AppText>
        <AppText color={colors.foregroundSecondary}>
          {t('insights.stillNeeded', { needs: joinPhrases(needs) })}
        </AppText>
      </>
    );
  }
  return (
    <AppText variant="heading">
      <Trans
        i18nKey={`insights.conclusions.${conclusion.kind}`}
        values={{ ratio: 'ratio' in conclusion ? conclusion.ratio.toFixed(1) : '' }}
        components={{ accent: <AppText variant="heading" color={colors.primary} /> }}
      />
    </AppText>
  );
}
