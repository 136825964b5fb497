import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, circleStyle, colors, type GlyphName, MAX_CHART_FONT_SCALE } from '@/theme';

import { CAPTION_WIDTH } from './pinCaptions';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { Glyph } from '../text/Glyph';

const PIN_SIZE = 34;
const HALO_SIZE = 52;
const CAPTION_HEIGHT = 22;

interface MapPinProps {
  /** Spoken by screen readers. */
  label: string;
  /** An icon, or the count of a cluster. */
  content: GlyphName | number;
  caption?: string;
  isSelected?: boolean;
  onPress?: () => void;
}

/** The circle is at the center of the view, which is where both maps anchor it. */
export function MapPin({
  label,
  content,
  caption,
  isSelected = false,
  onPress,
}: MapPinProps): ReactElement {
  return (
    <View collapsable={false} style={styles.frame}>
      <Touchable
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        style={[styles.halo, isSelected && styles.selectedHalo]}
        onPress={onPress}
      >
        <View style={[styles.pin, isSelected && styles.selectedPin]}>
          {typeof content === 'number' ? (
            <AppText variant="detailStrong" color={colors.foreground} allowFontScaling={false}>
              {content}
            </AppText>
          ) : (
            <Glyph
              name={content}
              size={18}
              color={isSelected ? colors.onPrimary : colors.primary}
            />
          )}
        </View>
      </Touchable>
      <View aria-hidden style={styles.captionArea}>
        <AppText
          variant="detailStrong"
          color={colors.foreground}
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
        >
          {caption}
        </AppText>
      </View>
    </View>
  );
}

export function PositionDot({ label }: { label: string }): ReactElement {
  return (
    <View accessible role="img" aria-label={label} collapsable={false} style={styles.positionHalo}>
      <View style={styles.positionDot} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: CAPTION_WIDTH,
    paddingTop: CAPTION_HEIGHT,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  halo: { ...circleStyle, width: HALO_SIZE, height: HALO_SIZE },
  selectedHalo: { backgroundColor: applyOpacity(colors.primary, 0.24) },
  pin: {
    ...circleStyle,
    minWidth: PIN_SIZE,
    height: PIN_SIZE,
    paddingHorizontal: 4,
    borderWidth: 2,
    borderColor: colors.foreground,
    backgroundColor: colors.surfaceRaised,
  },
  selectedPin: { backgroundColor: colors.primary },
  captionArea: { alignSelf: 'stretch', top: -4, height: CAPTION_HEIGHT, pointerEvents: 'none' },
  positionHalo: {
    ...circleStyle,
    padding: 8,
    backgroundColor: applyOpacity(colors.live, 0.2),
    pointerEvents: 'none',
  },
  positionDot: {
    ...circleStyle,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.foreground,
    backgroundColor: colors.live,
  },
});
