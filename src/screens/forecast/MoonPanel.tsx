import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/layout/Column';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { Panel } from '@/components/layout/Panel';
import { Row } from '@/components/layout/Row';
import { Moon } from '@/components/sky/Moon';
import { AppText } from '@/components/text/AppText';
import { Statistic } from '@/components/text/Statistic';
import { findNextSyzygy } from '@/domain/forecast/moonPhase';
import type { Forecast } from '@/domain/forecast/types';
import { getLocalDate } from '@/domain/time/localDate';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatDate } from '@/i18n/formatDate';
import { formatEventTime, getEventTimePart } from '@/i18n/formatTime';

function MoonEventTimes({
  forecast,
  event,
}: {
  forecast: Forecast;
  event: 'moonrises' | 'moonsets';
}): ReactElement {
  const { t } = useTranslation();
  const timeFormat = useTimeFormat(forecast.timeZone);
  const [firstMs, secondMs] = forecast[event];
  const label = t(`moon.${event}.label`);
  if (firstMs === undefined) {
    return <Statistic label={label} variant="control" value={t(`moon.${event}.none`)} />;
  }
  return (
    <Statistic
      label={label}
      value={[getEventTimePart(firstMs, timeFormat)]}
      note={
        secondMs === undefined
          ? null
          : t('moon.again', { time: formatEventTime(secondMs, timeFormat) })
      }
    />
  );
}

export function MoonPanel({ forecast }: { forecast: Forecast }): ReactElement {
  const { t } = useTranslation();
  const syzygy = findNextSyzygy(forecast.day.end);
  const date = formatDate(getLocalDate(syzygy.timeMs, forecast.timeZone), 'short');
  return (
    <Panel
      title={t('moon.title')}
      accessory={<AppText variant="detail">{t(`moon.next.${syzygy.phaseName}`, { date })}</AppText>}
    >
      <Row gap="lg">
        <Moon size={52} phase={forecast} />
        <Column isFlexible>
          <EqualColumns minColumnWidth={88}>
            <MoonEventTimes forecast={forecast} event="moonrises" />
            <MoonEventTimes forecast={forecast} event="moonsets" />
          </EqualColumns>
        </Column>
      </Row>
    </Panel>
  );
}
