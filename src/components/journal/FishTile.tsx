import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Photo } from '@/domain/journal/records';
import { applyOpacity, colors, MIN_TOUCH_SIZE, radii } from '@/theme';

import { PhotoImage } from '../photos/PhotoImage';
import { Glyph } from '../text/Glyph';

/** The thumbnail of a catch or species. */
export function FishTile({
  photo,
  isRecord = false,
}: {
  photo: Photo | null;
  isRecord?: boolean;
}): ReactElement {
  const color = isRecord ? colors.trophy : colors.primary;
  return (
    <LinearGradient
      colors={[applyOpacity(color, 0.24), applyOpacity(color, 0.06)]}
      style={styles.tile}
    >
      {photo ? <PhotoImage photo={photo} /> : <Glyph name="fish" size={24} color={color} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: MIN_TOUCH_SIZE,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
