import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddPhotoButton } from '@/components/photos/AddPhotoButton';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { RemovePhotoButton } from '@/components/photos/RemovePhotoButton';
import type { PhotoIntake } from '@/hooks/usePhotoIntake';
import { colors, radii } from '@/theme';

import type { CatchFormValues } from './catchForm';

export function CatchPhotoField({ intake }: { intake: PhotoIntake }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<CatchFormValues, 'photo'>({ name: 'photo' });
  if (field.value === null) {
    return <AddPhotoButton intake={intake} />;
  }
  return (
    <View style={styles.preview}>
      <PhotoImage photo={field.value} />
      <RemovePhotoButton label={t('photos.remove')} onRemove={() => field.onChange(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    aspectRatio: 3 / 2,
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
});
