import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '@/components/layout/Divider';
import { listStyles } from '@/components/layout/listStyles';
import { sheetChrome } from '@/components/overlays/sheetChrome';
import { AppText } from '@/components/text/AppText';
import type { Spot } from '@/domain/journal/records';
import { useHasLayout } from '@/hooks/useHasLayout';
import { useAppSelector } from '@/hooks/useStore';
import { selectSortedSpots } from '@/store/spots/spotSelectors';
import { colors } from '@/theme';

import { SpotCountHeader } from './SpotCountHeader';
import { SpotRow } from './SpotRow';

const COLLAPSED_HEIGHT = 72;
const RESTING_HEIGHT_FRACTION = 0.3;
const EXPANDED_HEIGHT = '78%';

/** Returns how much of the map's bottom edge the sheet covers when it is not expanded. */
export function getSheetHeight(screenHeight: number, snapIndex: number): number {
  return snapIndex === 0
    ? COLLAPSED_HEIGHT
    : Math.max(COLLAPSED_HEIGHT + 1, screenHeight * RESTING_HEIGHT_FRACTION);
}

interface MapSheetProps {
  screenHeight: number;
  /** 0 is collapsed, 1 is resting and 2 is expanded. */
  snapIndex: number;
  onSnap: (snapIndex: number) => void;
  onOpen: (spotId: string) => void;
}

export function MapSheet({ screenHeight, snapIndex, onSnap, onOpen }: MapSheetProps): ReactElement {
  const { t } = useTranslation();
  const [hasLayout, handleLayout] = useHasLayout();
  const spots = useAppSelector(selectSortedSpots);
  return (
    <>
      <View onLayout={handleLayout} />
      {/* A sheet that stays mounted without a layout loses its snap point. */}
      {hasLayout && (
        <BottomSheet
          {...sheetChrome}
          index={snapIndex}
          animateOnMount={false}
          enableDynamicSizing={false}
          snapPoints={[
            getSheetHeight(screenHeight, 0),
            getSheetHeight(screenHeight, 1),
            EXPANDED_HEIGHT,
          ]}
          onChange={onSnap}
        >
          <SpotCountHeader spotCount={spots.length} />
          <BottomSheetFlatList
            data={spots}
            renderItem={({ item }: { item: Spot }) => <SpotRow spot={item} onOpen={onOpen} />}
            windowSize={5}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <AppText color={colors.foregroundSecondary}>{t('spots.empty.message')}</AppText>
            }
            contentContainerStyle={[listStyles.content, { backgroundColor: colors.surfaceRaised }]}
          />
        </BottomSheet>
      )}
    </>
  );
}
