import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/forms/FieldFrame';
import { AddPhotoButton } from '@/components/photos/AddPhotoButton';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { PhotoIntakeStatus } from '@/components/photos/PhotoIntakeStatus';
import { RemovePhotoButton } from '@/components/photos/RemovePhotoButton';
import { MAX_TRIP_PHOTO_COUNT } from '@/domain/journal/limits';
import type { PhotoIntake } from '@/hooks/usePhotoIntake';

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
            <RemovePhotoButton
              label={t('photos.removeNumbered', { number: index + 1 })}

              onRemove={() => field.onChange(photos.filter(({ id }) => id !== photo.id))}
            />
          )}
        />
      )}
      {photos.length < MAX_TRIP_PHOTO_COUNT && <AddPhotoButton intake={intake} />}
    </FieldFrame>
  );
}
