import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDisclosure } from '@/hooks/useDisclosure';
import type { PhotoIntake } from '@/hooks/usePhotoIntake';
import { useServices } from '@/hooks/useServices';
import type { PhotoSource } from '@/services/photos';
import { colors, type GlyphName } from '@/theme';

import { PhotoDeniedNotice } from './PhotoIntakeStatus';
import { Touchable } from '../controls/Touchable';
import { fieldStyles } from '../forms/FieldFrame';
import { OptionSheet, type SheetOption } from '../overlays/OptionSheet';
import { AppText } from '../text/AppText';
import { Glyph } from '../text/Glyph';

export function AddPhotoButton({ intake }: { intake: PhotoIntake }): ReactElement {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const sheet = useDisclosure();
  const [isCameraBlocked, setIsCameraBlocked] = useState(false);

  async function openSheet(): Promise<void> {
    sheet.open();
    setIsCameraBlocked(await photoPicker.isCameraBlocked());
  }

  function createOption(source: PhotoSource, icon: GlyphName): SheetOption {
    return {
      key: source,
      icon,
      title: t(`photos.sources.${source}`),
      onSelect: () => intake.addPhotos(source),
    };
  }

  return (
    <>
      <Touchable
        aria-label={t('photos.add')}
        disabled={intake.progress !== null}
        style={[fieldStyles.box, styles.button]}
        onPress={openSheet}
      >
        <Glyph name="camera-plus-outline" color={colors.primary} />
        <AppText variant="control" color={colors.primary}>
          {t('photos.add')}
        </AppText>
      </Touchable>
      {sheet.isOpen && (
        <OptionSheet
          title={t('photos.add')}
          notice={isCameraBlocked && <PhotoDeniedNotice source="camera" />}
          options={[
            createOption('camera', 'camera-outline'),
            createOption('library', 'image-multiple-outline'),
          ]}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', borderStyle: 'dashed' },
});
