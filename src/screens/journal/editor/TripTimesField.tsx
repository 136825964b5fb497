import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PillButton } from '@/components/controls/PillButton';
import { DateTimeBox } from '@/components/forms/DateTimeBox';
import { FieldFrame, FieldHint } from '@/components/forms/FieldFrame';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { moveTripStart, type TripTimes } from '@/domain/journal/tripTimes';
import { useAppSelector } from '@/hooks/useStore';
import { formatTimeZone } from '@/i18n/formatTime';
import { selectTimeZone } from '@/store/clock/clockSelectors';
import { spacing } from '@/theme';

import type { TripFormValues } from './tripForm';

const MODES = ['date', 'time'] as const;

export function TripTimesField({ timeZone }: { timeZone: string }): ReactElement {
  const { t } = useTranslation();
  const deviceTimeZone = useAppSelector(selectTimeZone);
  const { trigger } = useFormContext<TripFormValues>();
  const { field, fieldState } = useController<TripFormValues, 'times'>({ name: 'times' });
  const { startAtMs, endAtMs } = field.value;
  const error = fieldState.error?.message;

  function changeTimes(times: TripTimes): void {
    field.onChange(times);
    void trigger('times');
  }

  return (
    <>
      <FieldFrame label={t('fields.startAt')}>
        <EqualColumns>
          {MODES.map((mode) => (
            <DateTimeBox
              key={mode}
              mode={mode}
              label={t(`trip.startLabels.${mode}`)}
              valueMs={startAtMs}
              timeZone={timeZone}
              onChange={(timeMs) => changeTimes(moveTripStart(field.value, timeMs, timeZone))}
            />
          ))}
        </EqualColumns>
      </FieldFrame>
      <FieldFrame label={t('fields.endAt')} error={error}>
        <EqualColumns>
          {MODES.map((mode) => (
            <DateTimeBox
              key={mode}
              mode={mode}
              label={t(`trip.endLabels.${mode}`)}
              placeholder={endAtMs === null && t('trip.noEnd')}
              valueMs={endAtMs ?? startAtMs}
              timeZone={timeZone}
              error={mode === 'time' ? error : undefined}
              onChange={(timeMs) => changeTimes({ startAtMs, endAtMs: timeMs })}
            />
          ))}
        </EqualColumns>
      </FieldFrame>
      {endAtMs !== null && (
        <PillButton
          isSmall
          tone="text"
          label={t('trip.removeEnd')}
          style={styles.removeButton}
          onPress={() => changeTimes({ startAtMs, endAtMs: null })}
        />
      )}
      {timeZone !== deviceTimeZone && (
        <FieldHint
          icon="earth"
          text={t('trip.timeZone', { zone: formatTimeZone(timeZone, startAtMs) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
});
