import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DraftPhoto } from '@/domain/journal/records';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { colors, radii, spacing } from '@/theme';

import { PhotoImage } from './PhotoImage';

const MIN_COLUMN_COUNT = 3;
const TARGET_CELL_WIDTH = 140;

interface PhotoGridProps {
  photos: DraftPhoto[];
  /** Returns the control drawn over a photo. */
  renderControl: (photo: DraftPhoto, index: number) => ReactNode;
}

export function PhotoGrid({ photos, renderControl }: PhotoGridProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor((size?.width ?? 0) / TARGET_CELL_WIDTH),
  );
  const cellSize = Math.floor((size?.width ?? 0) / columnCount);
  return (
    <View style={styles.grid} onLayout={handleLayout}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={{ width: cellSize, height: cellSize }}>
          <View style={styles.tile}>
            <PhotoImage photo={photo} />
            {renderControl(photo, index)}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  tile: {
    flex: 1,
    margin: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
});
