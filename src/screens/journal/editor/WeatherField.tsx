import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipScroller } from '@/components/controls/ChipScroller';
import { CONTROL_TONES } from '@/components/controls/PillButton';
import { Touchable } from '@/components/controls/Touchable';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { Glyph } from '@/components/text/Glyph';
import { WEATHER_TYPES } from '@/domain/journal/choices';
import { radii, spacing, weatherIcons } from '@/theme';

import type { TripFormValues } from './tripForm';

export function WeatherField(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<TripFormValues, 'weather'>({ name: 'weather' });
  return (
    <ChipScroller>
      <Row role="radiogroup" aria-label={t('fields.weather')}>
        {WEATHER_TYPES.map((weather) => {
          const isSelected = weather === field.value;
          const { color, ...toneStyle } = CONTROL_TONES[isSelected ? 'filled' : 'outlined'];
          return (
            <Touchable
              key={weather}
              role="radio"
              aria-checked={isSelected}
              style={[styles.tile, toneStyle]}
              onPress={() => field.onChange(isSelected ? null : weather)}
            >
              <Glyph name={weatherIcons[weather]} size={24} color={color} />
              <AppText variant="detailStrong" color={color}>
                {t(`conditions.weather.${weather}`)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 66,
    alignItems: 'center',
    gap: spacing.xxs,
    padding: 10,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
});
