import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDisclosure } from '@/hooks/useDisclosure';
import { spacing } from '@/theme';

import { RoundButton } from '../controls/RoundButton';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

/** Sits in the top right corner of a photo in an editor. */
export function RemovePhotoButton({
  label,
  onRemove,
}: {
  label: string;
  onRemove: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  return (
    <>
      <RoundButton
        tone="translucent"
        icon="close"
        label={label}
        style={styles.button}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={t('photos.removeTitle')}
          message={t('photos.removeMessage')}
          confirmLabel={t('actions.remove')}
          onConfirm={onRemove}
          onClose={dialog.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', margin: spacing.xxs },
});
