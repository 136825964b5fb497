import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RoundButton } from '@/components/controls/RoundButton';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { AddPhotoButton } from '@/components/photos/AddPhotoButton';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { PhotoIntakeStatus } from '@/components/photos/PhotoIntakeStatus';
import { MAX_TRIP_PHOTO_COUNT } from '@/domain/journal/limits';
import type { PhotoIntake } from '@/hooks/usePhotoIntake';
import { spacing } from '@/theme';

import type { TripFormValues } from './tripForm';

export function TripPhotosField({ intake }: { intake: PhotoIntake }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<TripFormValues, 'photos'>({ name: 'photos' });
  const photos = field.value;
  return (
    <FieldFrame
      label={t('photos.fieldLabel', { photoCount: photos.length, maxCount: MAX_TRIP_PHOTO_COUNT })}
    >
      <PhotoIntakeStatus intake={intake} />
      {photos.length > 0 && (
        <PhotoGrid
          photos={photos}
          renderControl={(photo, index) => (
            <RoundButton
              tone="translucent"
              icon="close"
              label={t('photos.removeNumbered', { number: index + 1 })}
              style={styles.removeButton}
              onPress={() => field.onChange(photos.filter(({ id }) => id !== photo.id))}
            />
          )}
        />
      )}
      {photos.length < MAX_TRIP_PHOTO_COUNT && <AddPhotoButton intake={intake} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  removeButton: { alignSelf: 'flex-end', margin: spacing.xxs },
});
