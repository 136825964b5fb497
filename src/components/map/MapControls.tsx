import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { focusCamera, zoomCamera } from '@/domain/geo/mapCamera';
import { computeScaleBar } from '@/domain/geo/scaleBar';
import { useAppSelector } from '@/hooks/useStore';
import { formatAmount } from '@/i18n/formatMeasurement';
import type { MapSurfaceProps } from '@/services/views';
import { selectSettings } from '@/store/journal/journalSelectors';
import { selectLastCoordinates } from '@/store/location/locationSelectors';
import { colors, MAX_CHART_FONT_SCALE, spacing } from '@/theme';

import { RoundButton } from '../controls/RoundButton';
import { AppText } from '../text/AppText';

// Clears the grid's longitude labels, and the tile provider's logo and attribution.
const BOTTOM_CLEARANCE = 36;

export function MapControls({
  camera,
  bottomInset,
  onCameraChange,
}: Pick<MapSurfaceProps, 'camera' | 'bottomInset' | 'onCameraChange'>): ReactElement {
  const { t } = useTranslation();
  const { units } = useAppSelector(selectSettings);
  const lastCoordinates = useAppSelector(selectLastCoordinates);
  const scaleBar = computeScaleBar(camera, units);
  const position = { bottom: bottomInset + BOTTOM_CLEARANCE };

  return (
    <>
      <View style={[styles.scale, position]}>
        <AppText variant="axis" maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
          {formatAmount(scaleBar.distance)}
        </AppText>
        <View style={[styles.scaleBar, { width: scaleBar.width }]} />
      </View>
      <View style={[styles.buttons, position]}>
        <RoundButton
          icon="plus"
          label={t('map.zoomIn')}
          onPress={() => onCameraChange(zoomCamera(camera, 1))}
        />
        <RoundButton
          icon="minus"
          label={t('map.zoomOut')}
          onPress={() => onCameraChange(zoomCamera(camera, -1))}
        />
        {lastCoordinates && (
          <RoundButton
            icon="crosshairs-gps"
            iconColor={colors.primary}
            label={t('map.centerOnPosition')}
            onPress={() => onCameraChange(focusCamera(lastCoordinates, camera.zoom))}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  scaleBar: {
    height: 5,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.foregroundSecondary,
  },
  buttons: { position: 'absolute', right: spacing.md, gap: spacing.sm },
});
