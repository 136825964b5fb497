import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/layout/ListRow';
import { panelStyles } from '@/components/layout/Panel';
import { Row } from '@/components/layout/Row';
import { Glyph } from '@/components/text/Glyph';
import { getDistanceKm } from '@/domain/geo/coordinates';
import type { Spot } from '@/domain/journal/records';
import { useAppSelector } from '@/hooks/useStore';
import { formatMeasurement } from '@/i18n/formatMeasurement';
import { joinDetails } from '@/i18n/formatText';
import { selectEntriesAtSpot, selectSettings } from '@/store/journal/journalSelectors';
import { selectLastCoordinates } from '@/store/location/locationSelectors';
import { colors, radii, waterTypeIcons } from '@/theme';

import { FavoriteButton } from './FavoriteButton';

interface SpotRowProps {
  spot: Spot;
  onOpen: (spotId: string) => void;
}

export const SpotRow = memo(function SpotRow({ spot, onOpen }: SpotRowProps): ReactElement {
  const { t } = useTranslation();
  const settings = useAppSelector(selectSettings);
  const origin = useAppSelector(selectLastCoordinates);
  const tripCount = useAppSelector((state) => selectEntriesAtSpot(state, spot.id).length);
  return (
    <Row gap="xxs">
      <ListRow
        leading={
          <View style={[panelStyles.surface, styles.tile]}>
            <Glyph name={waterTypeIcons[spot.waterType]} color={colors.primary} />
          </View>
        }
        title={spot.name}
        detail={joinDetails([
          t(`waterTypes.${spot.waterType}`),
          origin && formatMeasurement('distanceKm', getDistanceKm(origin, spot), settings),
          t('counts.trips', { count: tripCount }),
        ])}
        trailing={null}
        style={styles.summary}
        onPress={() => onOpen(spot.id)}
      />
      <FavoriteButton spot={spot} />
    </Row>
  );
});

export function SpotPanel({
  isSelected,
  ...rowProps
}: SpotRowProps & { isSelected: boolean }): ReactElement {
  return (
    <View style={[panelStyles.surface, styles.panel, isSelected && panelStyles.selected]}>
      <SpotRow {...rowProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  tile: { padding: 10, borderRadius: radii.field },
  panel: { paddingLeft: 10, paddingRight: 4 },
});
