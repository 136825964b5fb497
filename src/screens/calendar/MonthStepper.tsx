import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RoundButton } from '@/components/controls/RoundButton';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import type { CalendarMonth } from '@/domain/time/calendarMonth';
import { getYear } from '@/domain/time/localDate';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { formatDate } from '@/i18n/formatDate';
import { colors, spacing } from '@/theme';

export function MonthStepper({
  month,
  onStep,
}: {
  month: CalendarMonth;
  onStep: (monthCount: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { isCompact, hasLargeText } = useLayoutClass();
  const variant = isCompact || hasLargeText ? 'heading' : 'title';
  useAnnouncement(formatDate(month, 'monthAndYear'));
  return (
    <Row style={styles.row}>
      <AppText variant={variant} role="heading" style={styles.title}>
        {formatDate(month, 'monthName')}
        <AppText variant={variant} color={colors.foregroundTertiary} style={styles.year}>
          {` ${getYear(month)}`}
        </AppText>
      </AppText>
      <RoundButton
        icon="chevron-left"
        label={t('calendar.previousMonth')}
        onPress={() => onStep(-1)}
      />
      <RoundButton icon="chevron-right" label={t('calendar.nextMonth')} onPress={() => onStep(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.md },
  title: { flex: 1 },
  year: { fontSize: 20, letterSpacing: 0 },
});
