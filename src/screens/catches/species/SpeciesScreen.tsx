import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/controls/RoundButton';
import { Page } from '@/components/layout/Page';
import { PageScroller } from '@/components/layout/PageScroller';
import { RemovedRecordRedirect } from '@/components/layout/RemovedRecordRedirect';
import { StatisticsPanel } from '@/components/layout/StatisticsPanel';
import { TitleBar } from '@/components/layout/TitleBar';
import { RECORD_MEASURES } from '@/domain/journal/personalBests';
import { useAppSelector } from '@/hooks/useStore';
import { formatCount, getOptionalMeasurementParts } from '@/i18n/formatMeasurement';
import type { ScreenProps } from '@/navigation/routes';
import { selectPersonalBest, selectSpeciesCatches } from '@/store/catches/catchSelectors';
import { selectSettings } from '@/store/journal/journalSelectors';
import { colors } from '@/theme';

import { RecordHistoryPanel } from './RecordHistoryPanel';
import { SpeciesPatterns } from './SpeciesPatterns';
import { SpeciesRates } from './SpeciesRates';
import { TopCatches } from './TopCatches';

export function SpeciesScreen({ route, navigation }: ScreenProps<'Species'>): ReactElement {
  const { t } = useTranslation();
  const { speciesKey } = route.params;
  const settings = useAppSelector(selectSettings);
  const personalBest = useAppSelector((state) => selectPersonalBest(state, speciesKey));
  const catches = useAppSelector((state) => selectSpeciesCatches(state, speciesKey));
  if (personalBest === null) {
    return <RemovedRecordRedirect />;
  }

  const { name, recordCatches, catchCount } = personalBest;
  const recordStatistics = RECORD_MEASURES.map((measure) => ({
    label: t(`bests.measures.${measure}`),
    value: getOptionalMeasurementParts(measure, recordCatches[measure]?.[measure], settings),
    color: recordCatches[measure] ? colors.trophy : colors.foregroundTertiary,
  }));
  return (
    <Page>
      <TitleBar
        title={name}
        action={
          <RoundButton
            icon="pencil-outline"
            label={t('species.rename.title')}
            onPress={() => navigation.navigate('SpeciesRename', { speciesKey })}
          />
        }
      />
      <PageScroller>
        <StatisticsPanel
          statistics={[
            ...recordStatistics,
            { label: t('species.caught'), value: formatCount(catchCount) },
          ]}
        />
        <RecordHistoryPanel
          catches={catches}
          initialMeasure={RECORD_MEASURES.find((measure) => recordCatches[measure])}
        />
        <SpeciesRates speciesKey={speciesKey} />
        <SpeciesPatterns catches={catches} />
        <TopCatches catches={catches} />
      </PageScroller>
    </Page>
  );
}
