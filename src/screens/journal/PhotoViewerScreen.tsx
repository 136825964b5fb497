import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Page } from '@/components/layout/Page';
import { TitleBar } from '@/components/layout/TitleBar';
import { ZoomablePhoto } from '@/components/photos/ZoomablePhoto';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectEntry } from '@/store/journal/journalSelectors';

export function PhotoViewerScreen({ route: { params } }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const photos = useAppSelector((state) => selectEntry(state, params.tripId))?.photos ?? [];
  const [photoIndex, setPhotoIndex] = useState(
    photos.findIndex((photo) => photo.id === params.photoId),
  );
  const [isZoomed, setIsZoomed] = useState(false);
  const [size, handleLayout] = useMeasuredSize();
  const marginBottom = useBottomInset();

  return (
    <Page>
      <TitleBar
        isModal
        title={t('photos.numbered', { number: photoIndex + 1, totalCount: photos.length })}
      />
      <View style={[styles.pager, { marginBottom }]} onLayout={handleLayout}>
        {size && (
          <FlatList
            // A new key after rotation scrolls to the same photo at the new width.
            key={size.width}
            horizontal
            pagingEnabled
            tabIndex={0}
            scrollEnabled={!isZoomed}
            showsHorizontalScrollIndicator={false}
            data={photos}
            initialScrollIndex={photoIndex}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_photos, index) => ({
              index,
              length: size.width,
              offset: index * size.width,
            })}
            renderItem={({ item: photo }) => (
              <ZoomablePhoto
                photo={photo}
                size={size}
                isZoomed={isZoomed}
                onZoomChange={setIsZoomed}
              />
            )}
            onScroll={({ nativeEvent }) =>
              setPhotoIndex(Math.round(nativeEvent.contentOffset.x / size.width))
            }
          />
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
