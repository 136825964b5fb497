import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { panelStyles } from '@/components/layout/Panel';
import { AppText } from '@/components/text/AppText';
import { Heading } from '@/components/text/Heading';
import { Numeral } from '@/components/text/Numeral';
import { rankBestDays } from '@/domain/forecast/bestDays';
import type { Forecast } from '@/domain/forecast/types';
import type { LocalDate } from '@/domain/time/localDate';
import { formatDate } from '@/i18n/formatDate';
import { joinPhrases } from '@/i18n/formatText';
import { formatSpokenDay } from '@/i18n/formatWindow';
import { scoreColors, spacing } from '@/theme';

interface BestDaysProps {
  days: Forecast[];
  isPast: boolean;
  onDayPress: (date: LocalDate) => void;
}

export function BestDays({ days, isPast, onDayPress }: BestDaysProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Heading>{isPast ? t('calendar.bestDays') : t('calendar.bestDaysAhead')}</Heading>
      <EqualColumns minColumnWidth={84}>
        {rankBestDays(days).map((day, index) => (
          <Touchable
            key={day.date}
            aria-label={joinPhrases([
              t('calendar.spokenRank', { rank: index + 1 }),
              formatSpokenDay(day),
            ])}
            style={[panelStyles.surface, styles.card]}
            onPress={() => onDayPress(day.date)}
          >
            <AppText variant="detail">{formatDate(day.date, 'short')}</AppText>
            <Numeral
              color={scoreColors[day.label]}
              parts={[{ value: String(day.score), unit: t(`scoreLabels.${day.label}`) }]}
            />
          </Touchable>
        ))}
      </EqualColumns>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.md },
});
