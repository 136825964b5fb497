import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchBox } from '@/components/controls/SearchBox';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Column } from '@/components/layout/Column';
import { Page } from '@/components/layout/Page';
import { Row } from '@/components/layout/Row';
import { PlaceResults } from '@/components/location/PlaceResults';
import type { Coordinates } from '@/domain/geo/coordinates';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import { colors, CONTROL_HEIGHT, spacing } from '@/theme';

import { type MapSelection, MapSelectionCard } from './MapSelectionCard';
import { getSheetHeight, MapSheet } from './MapSheet';
import { OverviewMap, type OverviewMapHandle } from './OverviewMap';
import { SpotList } from './SpotList';

const VIEW_MODES = ['map', 'list'] as const;

export function SpotsHomeScreen({ navigation }: ScreenProps<'SpotsHome'>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { isTablet } = useLayoutClass();
  const [viewport, handleLayout] = useMeasuredSize();
  const mapRef = useRef<OverviewMapHandle>(null);
  const [viewMode, setViewMode] = useState<(typeof VIEW_MODES)[number]>('map');
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState<MapSelection>({});
  const [sheetSnapIndex, setSheetSnapIndex] = useState(1);
  const searchTop = useSafeAreaInsets().top + spacing.md;
  const topInset = searchTop + CONTROL_HEIGHT;
  const showsList = viewMode === 'list' && !isTablet;

  function openSpot(spotId: string): void {
    navigation.navigate('SpotDetail', { spotId });
  }

  function addSpotAt(coordinates: Coordinates): void {
    haptics.playSelection();
    navigation.navigate('SpotEditor', { initialValues: coordinates });
  }

  function changeSelection(nextSelection: MapSelection): void {
    Keyboard.dismiss();
    setQuery('');
    setSelection(nextSelection);
  }

  function showResult(coordinates: Coordinates, nextSelection: MapSelection): void {
    changeSelection(nextSelection);
    setViewMode('map');
    mapRef.current?.centerOn(coordinates);
  }

  return (
    <Page isEdgeToEdge>
      <View style={[styles.fill, showsList && styles.hidden]} onLayout={handleLayout}>
        {viewport && (
          <OverviewMap
            ref={mapRef}
            viewport={viewport}
            topInset={topInset}
            bottomInset={isTablet ? 0 : getSheetHeight(viewport.height, sheetSnapIndex)}
            selectedSpotId={selection.spotId}
            pickedCoordinates={selection.place ?? null}
            onPress={() => changeSelection({})}
            onSpotPress={(spot) => changeSelection({ spotId: spot.id })}
            onLongPress={addSpotAt}
          />
        )}
        {viewport && !isTablet && !showsList && (
          <MapSheet
            screenHeight={viewport.height}
            snapIndex={sheetSnapIndex}
            onSnap={setSheetSnapIndex}
            onOpen={openSpot}
          />
        )}
      </View>
      {showsList && (
        <View style={[styles.fill, { paddingTop: topInset }]}>
          <SpotList onOpen={openSpot} />
        </View>
      )}
      <Column gap="sm" style={[styles.searchArea, { top: searchTop }]}>
        <Row>
          <Column isFlexible>
            <SearchBox
              placeholder={t('search.shortPlaceholder')}
              query={query}
              onChange={setQuery}
            />
          </Column>
          {!isTablet && (
            <SegmentedControl
              label={t('spots.viewMode')}
              options={VIEW_MODES}
              value={viewMode}
              getOptionLabel={(mode) => t(`spots.viewModes.${mode}`)}
              onChange={setViewMode}
            />
          )}
        </Row>
        {query.trim() === '' ? (
          !showsList && <MapSelectionCard selection={selection} />
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
            <PlaceResults
              query={query.trim()}
              onSpotSelect={(spot) => showResult(spot, { spotId: spot.id })}
              onPlaceSelect={(place) => showResult(place, { place })}
            />
          </ScrollView>
        )}
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.canvas },
  hidden: { display: 'none' },
  searchArea: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    maxWidth: 480,
    maxHeight: '85%',
  },
});
