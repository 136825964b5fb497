import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { colors } from '@/theme';

import type { DateTimePickerProps, DateTimePickerService } from '../views';

function IosPicker({
  mode,
  valueMs,
  timeZone,
  is24Hour,
  onChange,
}: DateTimePickerProps): ReactElement {
  // iOS has no is24Hour option, and takes the hour cycle from the locale.
  const timeLocale = is24Hour ? 'en_GB' : 'en_US';
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={new Date(valueMs)}
      timeZoneName={timeZone}
      locale={mode === 'time' ? timeLocale : undefined}
      themeVariant="dark"
      accentColor={colors.primary}
      onValueChange={(_event, date) => onChange(date.getTime())}
    />
  );
}

function AndroidPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(props.valueMs),
      timeZoneName: props.timeZone,
      is24Hour: props.is24Hour,
      onValueChange: (_event, date) => props.onChange(date.getTime()),
      onDismiss: props.onDismiss,
      onError: props.onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const deviceDateTimePicker: DateTimePickerService =
  Platform.OS === 'android'
    ? { hasOwnDialog: true, Picker: AndroidPicker }
    : { hasOwnDialog: false, Picker: IosPicker };
