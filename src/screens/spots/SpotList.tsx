import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PillButton } from '@/components/controls/PillButton';
import { StatusView } from '@/components/feedback/StatusView';
import { listStyles, TOP_ANCHORED_LIST } from '@/components/layout/listStyles';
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
      <FlashList
        data={spots}
        keyExtractor={(spot) => spot.id}
        renderItem={({ item: spot }) => (
          <View style={listStyles.item}>
            <SpotPanel spot={spot} isSelected={spot.id === selectedSpotId} onOpen={onOpen} />
          </View>
        )}
        maintainVisibleContentPosition={TOP_ANCHORED_LIST}
        contentContainerStyle={listStyles.content}
      />
    </>
  );
}
