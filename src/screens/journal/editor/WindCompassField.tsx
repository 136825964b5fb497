import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { AppText } from '@/components/text/AppText';
import { COMPASS_POINTS, WIND_DIRECTIONS, type WindDirection } from '@/domain/journal/choices';
import { circleStyle, colors, MAX_CHART_FONT_SCALE, MIN_TOUCH_SIZE } from '@/theme';

import type { TripFormValues } from './tripForm';

const RING_RADIUS = 59;
const COMPASS_SIZE = 170;

function getPointStyle(direction: WindDirection): ViewStyle {
  if (direction === 'calm') {
    return styles.center;
  }
  const angle = (2 * Math.PI * COMPASS_POINTS.indexOf(direction)) / COMPASS_POINTS.length;
  return {
    transform: [
      { translateX: RING_RADIUS * Math.sin(angle) },
      { translateY: -RING_RADIUS * Math.cos(angle) },
    ],
  };
}

export function WindCompassField(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<TripFormValues, 'windDir'>({ name: 'windDir' });
  return (
    <FieldFrame label={t('fields.windDir')}>
      <View role="radiogroup" aria-label={t('fields.windDir')} style={styles.compass}>
        {WIND_DIRECTIONS.map((direction) => {
          const isSelected = direction === field.value;
          return (
            <Touchable
              key={direction}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`conditions.windDir.${direction}`)}
              style={[styles.point, getPointStyle(direction), isSelected && styles.selectedPoint]}
              onPress={() => field.onChange(isSelected ? null : direction)}
            >
              <AppText
                variant="detailStrong"
                color={isSelected ? colors.onPrimary : colors.foreground}
                maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
              >
                {direction === 'calm' ? t('conditions.windDir.calm') : direction}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  compass: {
    ...circleStyle,
    width: COMPASS_SIZE,
    height: COMPASS_SIZE,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surfaceInset,
  },
  point: { ...circleStyle, position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  center: { backgroundColor: colors.surfaceRaised },
  selectedPoint: { backgroundColor: colors.primary },
});
