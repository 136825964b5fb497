import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DraftPhoto } from '@/domain/journal/records';
import { useServices } from '@/hooks/useServices';
import { colors } from '@/theme';

import { Glyph } from '../text/Glyph';

interface PhotoImageProps {
  photo: DraftPhoto;
  contentFit?: 'cover' | 'contain';
}

/** Fills its parent with a stored photo, or with a marker when the file cannot be read. */
export function PhotoImage({ photo, contentFit = 'cover' }: PhotoImageProps): ReactElement {
  const { documentFiles } = useServices();
  // Holds a path, not a flag, because lists recycle this component for other photos.
  const [failedPath, setFailedPath] = useState<string | null>(null);
  return (
    <View aria-hidden style={styles.frame}>
      {failedPath === photo.localUri ? (
        <Glyph name="image-off-outline" color={colors.foregroundTertiary} />
      ) : (
        <Image
          source={{ uri: documentFiles.getUri(photo.localUri) }}
          recyclingKey={photo.localUri}
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedPath(photo.localUri)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
