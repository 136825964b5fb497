import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PillButton } from '@/components/controls/PillButton';
import { StatusView } from '@/components/feedback/StatusView';
import { listStyles } from '@/components/layout/listStyles';
import { RecyclingList } from '@/components/layout/RecyclingList';
import { RoundLandscape } from '@/components/sky/RoundLandscape';
import { useAppSelector } from '@/hooks/useStore';
import { selectSortedSpots } from '@/store/spots/spotSelectors';

import { SpotCountHeader } from './SpotCountHeader';
import { SpotPanel } from './SpotRow';

export interface SpotListProps {
  selectedSpotId?: string;
  onOpen: (spotId: string) => void;
}

export function SpotList({ selectedSpotId, onOpen }: SpotListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const spots = useAppSelector(selectSortedSpots);
  if (spots.length === 0) {
    return (
      <StatusView
        illustration={<RoundLandscape skyPhase="day" />}
        title={t('spots.empty.title')}
        message={t('spots.empty.message')}
      >
        <PillButton
          icon="plus"
          label={t('spots.add')}
          onPress={() => navigation.navigate('SpotEditor', {})}
        />
      </StatusView>
    );
  }
  return (
    <>
      <SpotCountHeader spotCount={spots.length} />
      <RecyclingList
        data={spots}
        keyExtractor={(spot) => spot.id}
        renderItem={({ item: spot }) => (
          <View style={listStyles.item}>
            <SpotPanel spot={spot} isSelected={spot.id === selectedSpotId} onOpen={onOpen} />
          </View>
        )}
        contentContainerStyle={listStyles.content}
      />
    </>
  );
}
