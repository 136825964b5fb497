import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/layout/Divider';
import { listStyles } from '@/components/layout/listStyles';
import { sheetChrome } from '@/components/overlays/sheetChrome';
import { AppText } from '@/components/text/AppText';
import type { Spot } from '@/domain/journal/records';
import { useAppSelector } from '@/hooks/useStore';
import { selectSortedSpots } from '@/store/spots/spotSelectors';
import { colors } from '@/theme';

import { SpotCountHeader } from './SpotCountHeader';
import { SpotRow } from './SpotRow';

const COLLAPSED_HEIGHT = 72;
const RESTING_HEIGHT_FRACTION = 0.3;
const EXPANDED_HEIGHT = '78%';

/** Returns how much of the map's bottom edge the sheet covers when it is not expanded. */
export function getSheetHeight(screenHeight: number, isCollapsed: boolean): number {
  return isCollapsed
    ? COLLAPSED_HEIGHT
    : Math.max(COLLAPSED_HEIGHT + 1, screenHeight * RESTING_HEIGHT_FRACTION);
}

interface MapSheetProps {
  screenHeight: number;
  isCollapsed: boolean;
  onCollapsedChange: (isCollapsed: boolean) => void;
  onOpen: (spotId: string) => void;
}

export function MapSheet({
  screenHeight,
  isCollapsed,
  onCollapsedChange,
  onOpen,
}: MapSheetProps): ReactElement {
  const { t } = useTranslation();
  const [initialIndex] = useState(isCollapsed ? 0 : 1);
  const spots = useAppSelector(selectSortedSpots);
  return (
    <BottomSheet
      {...sheetChrome}
      index={initialIndex}
      animateOnMount={false}
      enableDynamicSizing={false}
      snapPoints={[
        getSheetHeight(screenHeight, true),
        getSheetHeight(screenHeight, false),
        EXPANDED_HEIGHT,
      ]}
      onChange={(index) => onCollapsedChange(index === 0)}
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
        contentContainerStyle={listStyles.content}
      />
    </BottomSheet>
  );
}
