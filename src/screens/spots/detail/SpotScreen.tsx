import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PillButton } from '@/components/controls/PillButton';
import { TripCard } from '@/components/journal/TripCard';
import { Column } from '@/components/layout/Column';
import { listStyles } from '@/components/layout/listStyles';
import { Page } from '@/components/layout/Page';
import { RecyclingList } from '@/components/layout/RecyclingList';
import { RemovedRecordRedirect } from '@/components/layout/RemovedRecordRedirect';
import { Row } from '@/components/layout/Row';
import { useStatusBarBacking } from '@/components/layout/useStatusBarBacking';
import { AppText } from '@/components/text/AppText';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectEntriesAtSpot, selectSpot } from '@/store/journal/journalSelectors';
import { colors } from '@/theme';

import { SpotForecastPanel } from './SpotForecastPanel';
import { SpotHero } from './SpotHero';

export function SpotScreen({ route, navigation }: ScreenProps<'SpotDetail'>): ReactElement {
  const { t } = useTranslation();
  const { spotId } = route.params;
  const spot = useAppSelector((state) => selectSpot(state, spotId));
  const entries = useAppSelector((state) => selectEntriesAtSpot(state, spotId));
  const { backing, handleScroll } = useStatusBarBacking();
  if (spot === null) {
    return <RemovedRecordRedirect />;
  }

  const header = (
    <>
      <SpotHero spot={spot} />
      <Column style={listStyles.section}>
        <SpotForecastPanel spot={spot} />
        {spot.notes ? <AppText selectable>{spot.notes}</AppText> : null}
        <Row isSpread canWrap>
          <AppText variant="heading" role="heading">
            {t('spots.tripsHere')}
          </AppText>
          <PillButton
            isSmall
            tone="text"
            icon="plus"
            label={t('trip.add')}
            onPress={() => navigation.navigate('TripEditor', { spotId })}
          />
        </Row>
        {entries.length === 0 && (
          <AppText color={colors.foregroundSecondary}>{t('spots.noTrips')}</AppText>
        )}
      </Column>
    </>
  );
  return (
    <Page isEdgeToEdge>
      <RecyclingList
        data={entries}
        keyExtractor={(entry) => entry.trip.id}
        renderItem={({ item: entry }) => (
          <View style={listStyles.section}>
            <TripCard
              entry={entry}
              onPress={(tripId) => navigation.navigate('TripDetail', { tripId })}
            />
          </View>
        )}
        ListHeaderComponent={header}
        onScroll={handleScroll}
      />
      {backing}
    </Page>
  );
}
