import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/controls/RoundButton';
import { AddPhotoButton } from '@/components/photos/AddPhotoButton';
import { PhotoImage } from '@/components/photos/PhotoImage';
import type { PhotoIntake } from '@/hooks/usePhotoIntake';
import { colors, radii, spacing } from '@/theme';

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
      <RoundButton
        tone="translucent"
        icon="close"
        label={t('photos.remove')}
        onPress={() => field.onChange(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    aspectRatio: 3 / 2,
    alignItems: 'flex-end',
    overflow: 'hidden',
    padding: spacing.xxs,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
});
