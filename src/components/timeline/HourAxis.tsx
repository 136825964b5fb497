import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { MS_PER_HOUR } from '@/domain/time/durations';
import { getDurationMs } from '@/domain/time/interval';
import { getLocalDate } from '@/domain/time/localDate';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatDate } from '@/i18n/formatDate';
import { formatHour } from '@/i18n/formatTime';
import { colors } from '@/theme';

import { type HourTick, listHourTicks } from './hourTicks';
import type { TimelineScale } from './timelineGeometry';
import { AxisLabel } from '../charts/AxisLabel';

const MAX_DAY_DURATION_MS = 25 * MS_PER_HOUR;

export const HourAxis = memo(function HourAxis({
  scale,
  timeZone,
}: {
  scale: TimelineScale;
  timeZone: string;
}): ReactElement {
  const { clock } = useTimeFormat(timeZone);
  const ticks = listHourTicks(scale, timeZone);
  const spansDays = getDurationMs(scale.range) > MAX_DAY_DURATION_MS;
  const tickPath = ticks.map(({ x, isLabelled }) => `M ${x} 3 v ${isLabelled ? 6 : 3}`).join(' ');

  function formatTick({ timeMs, hourOfDay }: HourTick): string {
    return spansDays && hourOfDay === 0
      ? formatDate(getLocalDate(timeMs, timeZone), 'weekday')
      : formatHour(hourOfDay, clock);
  }

  return (
    <>
      <Svg width={scale.width} height={10}>
        <Path d={tickPath} stroke={colors.foregroundTertiary} strokeOpacity={0.6} />
      </Svg>
      {ticks
        .filter((tick) => tick.isLabelled)
        .map((tick) => (
          <AxisLabel
            key={tick.timeMs}
            text={formatTick(tick)}
            x={tick.x}
            chartWidth={scale.width}
          />
        ))}
    </>
  );
});
