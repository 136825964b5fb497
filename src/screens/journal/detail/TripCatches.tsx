import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FishTile } from '@/components/journal/FishTile';
import { TripInProgressCard } from '@/components/journal/TripInProgressCard';
import { ListRow } from '@/components/layout/ListRow';
import { Panel } from '@/components/layout/Panel';
import { RowGroup } from '@/components/layout/RowGroup';
import { padToWholeHours } from '@/components/timeline/hourTicks';
import { PeriodLegend } from '@/components/timeline/PeriodLegend';
import { SolunarTimeline } from '@/components/timeline/SolunarTimeline';
import { getPeriodKindAt } from '@/domain/forecast/forecastCache';
import type { JournalEntry } from '@/domain/journal/journal';
import { getTripInterval, isInProgress } from '@/domain/journal/tripTimes';
import { useAppSelector } from '@/hooks/useStore';
import { selectRecordCatchIds } from '@/store/catches/catchSelectors';
import { selectNowMs } from '@/store/clock/clockSelectors';

import { CatchRow } from './CatchRow';

/** The trip's timeline and its list of catches. */
export function TripCatches({ entry }: { entry: JournalEntry }): ReactElement {
  const { t } = useTranslation();
  const { trip } = entry;
  const nowMs = useAppSelector(selectNowMs);
  const recordCatchIds = useAppSelector(selectRecordCatchIds);
  const interval = getTripInterval(entry, nowMs);
  const range = padToWholeHours(interval, trip.timeZone);
  const isTripInProgress = isInProgress(entry, nowMs);
  const isOpenEnded = isTripInProgress && trip.endAt === null;
  const items = entry.catches.map((catchRecord) => {
    const timeMs = Date.parse(catchRecord.caughtAt);
    return {
      catchRecord,
      timeMs,
      periodKind: getPeriodKindAt(trip, timeMs),
      isRecord: recordCatchIds.has(catchRecord.id),
    };
  });
  const majorCount = items.filter((item) => item.periodKind === 'major').length;
  const title =
    items.length === 0
      ? t('forecast.timeline')
      : t('trip.majorShare', { majorCount, totalCount: items.length });

  return (
    <>
      {isTripInProgress && <TripInProgressCard entry={entry} />}
      <Panel title={title} accessory={<PeriodLegend />}>
        <SolunarTimeline
          observer={trip}
          range={range}
          highlightedRange={isOpenEnded ? { ...interval, end: range.end } : interval}
          markers={items}
        />
      </Panel>
      <RowGroup>
        {items.map((item) => (
          <CatchRow key={item.catchRecord.id} entry={entry} {...item} />
        ))}
        {items.length === 0 && (
          <ListRow
            leading={<FishTile photo={null} />}
            title={t('trip.noCatches')}
            detail={t('trip.noCatchesDetail')}
          />
        )}
      </RowGroup>
    </>
  );
}
