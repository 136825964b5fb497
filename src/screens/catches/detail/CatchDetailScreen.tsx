import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/controls/PillButton';
import { TripCard } from '@/components/journal/TripCard';
import { Page } from '@/components/layout/Page';
import { PageScroller } from '@/components/layout/PageScroller';
import { Panel } from '@/components/layout/Panel';
import { RemovedRecordRedirect } from '@/components/layout/RemovedRecordRedirect';
import { StatisticsPanel } from '@/components/layout/StatisticsPanel';
import { AppText } from '@/components/text/AppText';
import { PeriodLegend } from '@/components/timeline/PeriodLegend';
import { SolunarTimeline } from '@/components/timeline/SolunarTimeline';
import { getPeriodKindAt } from '@/domain/forecast/forecastCache';
import { getDayInterval, getLocalDate } from '@/domain/time/localDate';
import { useAppSelector } from '@/hooks/useStore';
import { getOptionalMeasurementParts } from '@/i18n/formatMeasurement';
import type { ScreenProps } from '@/navigation/routes';
import { selectRecordCatchIds } from '@/store/catches/catchSelectors';
import { selectEntry, selectSettings } from '@/store/journal/journalSelectors';

import { CatchHero, type CatchProps } from './CatchHero';

const MEASUREMENTS = ['weightKg', 'lengthCm', 'depthM'] as const;

function CatchDetail({ entry, catchRecord }: CatchProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trip } = entry;
  const settings = useAppSelector(selectSettings);
  const isRecord = useAppSelector(selectRecordCatchIds).has(catchRecord.id);
  const timeMs = Date.parse(catchRecord.caughtAt);
  const day = getDayInterval(getLocalDate(timeMs, trip.timeZone), trip.timeZone);

  return (
    <Page isEdgeToEdge>
      <PageScroller hero={<CatchHero entry={entry} catchRecord={catchRecord} />}>
        <StatisticsPanel
          statistics={MEASUREMENTS.map((measurement) => ({
            label: t(`measurements.${measurement}`),
            value: getOptionalMeasurementParts(measurement, catchRecord[measurement], settings),
          }))}
        />
        <Panel
          title={t(`catches.caughtIn.${getPeriodKindAt(trip, timeMs) ?? 'other'}`)}
          accessory={<PeriodLegend />}
        >
          <SolunarTimeline observer={trip} range={day} markers={[{ timeMs, isRecord }]} />
        </Panel>
        {catchRecord.notes ? <AppText selectable>{catchRecord.notes}</AppText> : null}
        <TripCard
          entry={entry}
          onPress={(tripId) => navigation.navigate('TripDetail', { tripId }, { pop: true })}
        />
        <PillButton
          tone="outlined"
          icon="repeat"
          label={t('catches.sameAgain')}
          onPress={() =>
            navigation.navigate('CatchEditor', { tripId: trip.id, templateCatchId: catchRecord.id })
          }
        />
      </PageScroller>
    </Page>
  );
}

export function CatchDetailScreen({ route: { params } }: ScreenProps<'CatchDetail'>): ReactElement {
  const entry = useAppSelector((state) => selectEntry(state, params.tripId));
  const catchRecord = entry?.catches.find(({ id }) => id === params.catchId);
  return entry && catchRecord ? (
    <CatchDetail entry={entry} catchRecord={catchRecord} />
  ) : (
    <RemovedRecordRedirect />
  );
}
