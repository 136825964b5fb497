import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CONTROL_TONES } from '@/components/controls/PillButton';
import { RoundButton } from '@/components/controls/RoundButton';
import { Touchable } from '@/components/controls/Touchable';
import { DateTimeDialog } from '@/components/overlays/DateTimeDialog';
import { AppText } from '@/components/text/AppText';
import type { Forecast } from '@/domain/forecast/types';
import { addDays, getLocalDate, getTimeOnDate } from '@/domain/time/localDate';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatDay } from '@/i18n/formatDate';
import { joinPhrases } from '@/i18n/formatText';
import { selectToday } from '@/store/clock/clockSelectors';
import { showForecastDate } from '@/store/forecast/forecastThunks';
import { colors, type GlyphName, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

export function DateStepper({
  forecast: { date, timeZone },
}: {
  forecast: Forecast;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const dialog = useDisclosure();
  const today = useAppSelector(selectToday);
  const dateText = date === today ? t('time.today') : formatDay(date, today);

  function renderStep(icon: GlyphName, label: string, dayCount: number): ReactElement {
    return (
      <RoundButton
        tone="text"
        icon={icon}
        iconColor={colors.foreground}
        label={label}
        onPress={() => dispatch(showForecastDate(addDays(date, dayCount)))}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      {renderStep('chevron-left', t('forecast.previousDay'), -1)}
      <Touchable
        aria-label={joinPhrases([t('forecast.date'), dateText])}
        style={styles.date}
        onPress={dialog.open}
      >
        <AppText variant="control">{dateText}</AppText>
      </Touchable>
      {renderStep('chevron-right', t('forecast.nextDay'), 1)}
      {dialog.isOpen && (
        <DateTimeDialog
          title={t('forecast.date')}
          mode="date"
          valueMs={getTimeOnDate(date, timeZone, 12)}
          timeZone={timeZone}
          onConfirm={(timeMs) => dispatch(showForecastDate(getLocalDate(timeMs, timeZone)))}
          onClose={dialog.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: CONTROL_TONES.translucent.borderColor,
    backgroundColor: CONTROL_TONES.translucent.backgroundColor,
  },
  date: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: -spacing.sm,
    justifyContent: 'center',
  },
});
