import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '@/components/controls/FloatingButton';
import { PillButton } from '@/components/controls/PillButton';
import { RoundButton } from '@/components/controls/RoundButton';
import { StatusView } from '@/components/feedback/StatusView';
import { Column } from '@/components/layout/Column';
import { listStyles } from '@/components/layout/listStyles';
import { Page } from '@/components/layout/Page';
import { TabTitle } from '@/components/layout/TabTitle';
import { RoundLandscape } from '@/components/sky/RoundLandscape';
import { useAppSelector } from '@/hooks/useStore';
import type { JournalParams, StackRoute } from '@/navigation/routes';
import { selectHasTrips } from '@/store/journal/journalSelectors';
import { colors } from '@/theme';

import { TripFilterBar } from './TripFilterBar';
import { TripList } from './TripList';

interface JournalListProps {
  selectedTripId?: string;
  onOpen: (route: StackRoute<JournalParams>) => void;
}

export function JournalList({ selectedTripId, onOpen }: JournalListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasTrips = useAppSelector(selectHasTrips);
  const addTrip = (): void => navigation.navigate('TripEditor', {});

  return (
    <Page>
      <Column style={listStyles.section}>
        <TabTitle title={t('tabs.Journal')}>
          <PillButton
            isSmall
            tone="outlined"
            icon="trophy"
            iconColor={colors.trophy}
            label={t('bests.short')}
            aria-label={t('bests.title')}
            onPress={() => onOpen({ name: 'PersonalBests' })}
          />
          <RoundButton
            icon="chart-box-outline"
            label={t('insights.title')}
            onPress={() => onOpen({ name: 'Insights' })}
          />
        </TabTitle>
        {hasTrips && <TripFilterBar />}
      </Column>
      {hasTrips ? (
        <>
          <TripList
            selectedTripId={selectedTripId}
            onTripPress={(tripId) => onOpen({ name: 'TripDetail', params: { tripId } })}
          />
          <FloatingButton icon="plus" label={t('trip.add')} onPress={addTrip} />
        </>
      ) : (
        <StatusView
          illustration={<RoundLandscape skyPhase="dawn" />}
          title={t('journal.empty.title')}
          message={t('journal.empty.message')}
        >
          <PillButton icon="plus" label={t('trip.add')} onPress={addTrip} />
        </StatusView>
      )}
    </Page>
  );
}
