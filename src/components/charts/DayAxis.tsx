import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HOURS_PER_DAY } from '@/domain/time/durations';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useAppSelector } from '@/hooks/useStore';
import { formatHour } from '@/i18n/formatTime';
import { selectSettings } from '@/store/journal/journalSelectors';

import { AXIS_LABEL_HEIGHT, AxisLabel } from './AxisLabel';

/** Labels `hours` on a 24-hour axis that belongs to no particular date. */
export function DayAxis({ hours }: { hours: number[] }): ReactElement {
  const { clock } = useAppSelector(selectSettings);
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View aria-hidden style={{ height: AXIS_LABEL_HEIGHT }} onLayout={handleLayout}>
      {size &&
        hours.map((hour) => (
          <AxisLabel
            key={hour}
            text={formatHour(hour, clock)}
            x={(size.width * hour) / HOURS_PER_DAY}
            chartWidth={size.width}
          />
        ))}
    </View>
  );
}
