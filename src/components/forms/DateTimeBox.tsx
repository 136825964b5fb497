import type { ReactElement } from 'react';

import { getLocalDate } from '@/domain/time/localDate';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useAppSelector } from '@/hooks/useStore';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatDay } from '@/i18n/formatDate';
import { formatClockTime } from '@/i18n/formatTime';
import { selectToday } from '@/store/clock/clockSelectors';

import { PickerBox, type PickerBoxProps } from './PickerBox';
import { DateTimeDialog, type DateTimeDialogProps } from '../overlays/DateTimeDialog';

const MODE_ICONS = { date: 'calendar-blank-outline', time: 'clock-outline' } as const;

interface DateTimeBoxProps
  extends
    Pick<DateTimeDialogProps, 'mode' | 'valueMs' | 'timeZone'>,
    Pick<PickerBoxProps, 'label' | 'error' | 'accessory'> {
  /** When set, the field shows this text, and `valueMs` is only where the picker starts. */
  placeholder?: string | false;
  onChange: (timeMs: number) => void;
}

export function DateTimeBox({
  mode,
  valueMs,
  timeZone,
  placeholder,
  onChange,
  ...boxProps
}: DateTimeBoxProps): ReactElement {
  const { isCompact } = useLayoutClass();
  const dialog = useDisclosure();
  const timeFormat = useTimeFormat(timeZone);
  const today = useAppSelector(selectToday);
  const valueText =
    mode === 'date'
      ? formatDay(getLocalDate(valueMs, timeZone), today)
      : formatClockTime(valueMs, timeFormat);

  return (
    <>
      <PickerBox
        {...boxProps}
        text={placeholder || valueText}
        isPlaceholder={Boolean(placeholder)}
        icon={isCompact ? null : MODE_ICONS[mode]}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <DateTimeDialog
          title={boxProps.label}
          mode={mode}
          valueMs={valueMs}
          timeZone={timeZone}
          onConfirm={onChange}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
