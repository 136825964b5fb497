import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeBox } from '@/components/forms/DateTimeBox';
import { FieldFrame, FieldHint } from '@/components/forms/FieldFrame';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { PeriodBadge } from '@/components/timeline/PeriodBadge';
import { getPeriodKindAt } from '@/domain/forecast/forecastCache';
import { alignTimeWithTrip, isWithinTrip, needsCatchDate } from '@/domain/journal/tripTimes';
import { useAppSelector } from '@/hooks/useStore';
import { selectNowMs } from '@/store/clock/clockSelectors';

import type { CatchFormValues } from './catchForm';
import { useWatchedTarget } from './useTargetResolver';

/** The catch's time, its day when the trip spans several, and `sibling` in the same row. */
export function CatchTimeFields({ sibling }: { sibling: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { entry } = useWatchedTarget();
  const nowMs = useAppSelector(selectNowMs);
  const { field } = useController<CatchFormValues, 'caughtAtMs'>({ name: 'caughtAtMs' });
  const periodKind = getPeriodKindAt(entry.trip, field.value);
  const boxProps = {
    valueMs: field.value,
    timeZone: entry.trip.timeZone,
  };

  return (
    <>
      <EqualColumns minColumnWidth={165}>
        {needsCatchDate(entry, field.value, nowMs) && (
          <FieldFrame label={t('catches.day')}>
            <DateTimeBox
              {...boxProps}
              mode="date"
              onChange={field.onChange}
              label={t('catches.day')}
            />
          </FieldFrame>
        )}
        <FieldFrame label={t('fields.caughtAt')}>
          <DateTimeBox
            {...boxProps}
            mode="time"
            onChange={(timeMs) => field.onChange(alignTimeWithTrip(entry.trip, timeMs))}
            label={t('fields.caughtAt')}
            accessory={
              periodKind && {
                element: <PeriodBadge kind={periodKind} />,
                label: t(`periods.titles.${periodKind}`),
              }
            }
          />
        </FieldFrame>
        {sibling}
      </EqualColumns>
      {!isWithinTrip(entry.trip, field.value) && (
        <FieldHint icon="information-outline" text={t('catches.outsideTrip')} />
      )}
    </>
  );
}
