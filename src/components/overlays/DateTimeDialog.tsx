import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLocalDate, replaceDate, replaceTimeOfDay } from '@/domain/time/localDate';
import { useServices } from '@/hooks/useServices';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import type { DateTimePickerProps } from '@/services/views';

import { Dialog } from './Dialog';
import { PillButton } from '../controls/PillButton';

export interface DateTimeDialogProps extends Pick<
  DateTimePickerProps,
  'mode' | 'valueMs' | 'timeZone'
> {
  title: string;
  /** Receives `valueMs` with only its date, or only its time of day, replaced. */
  onConfirm: (timeMs: number) => void;
  onClose: () => void;
}

export function DateTimeDialog({
  title,
  mode,
  valueMs,
  timeZone,
  onConfirm,
  onClose,
}: DateTimeDialogProps): ReactElement {
  const { t } = useTranslation();
  const { Picker, hasOwnDialog } = useServices().dateTimePicker;
  const { clock } = useTimeFormat(timeZone);
  const [pendingMs, setPendingMs] = useState(valueMs);
  const pickerProps = {
    mode,
    timeZone,
    valueMs: pendingMs,
    is24Hour: clock === 'h24',
    onDismiss: onClose,
  };

  function confirmValue(pickedMs: number): void {
    onClose();
    onConfirm(
      mode === 'date'
        ? replaceDate(valueMs, getLocalDate(pickedMs, timeZone), timeZone)
        : replaceTimeOfDay(valueMs, pickedMs, timeZone),
    );
  }

  if (hasOwnDialog) {
    return <Picker {...pickerProps} onChange={confirmValue} />;
  }
  return (
    <Dialog title={title} onClose={onClose}>
      <View style={styles.picker}>
        <Picker {...pickerProps} onChange={setPendingMs} />
      </View>
      <PillButton label={t('actions.done')} onPress={() => confirmValue(pendingMs)} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The iOS calendar is 320 pt wide, and on a small phone needs the dialog's padding too.
  picker: { alignItems: 'center', marginHorizontal: -16 },
});
