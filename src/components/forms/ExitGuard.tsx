import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../overlays/ConfirmDialog';

export interface ExitGuardProps {
  status: 'editing' | 'saving' | 'saved';
  /** When to ask before leaving without saving. */
  confirmExit: 'whenChanged' | 'always' | 'never';
  /** Called when the screen closes, saved or not. */
  onExit?: () => void;
  /** Navigates away after a save. The default goes back. */
  onSaved?: () => void;
}

/** Closes the screen once it is saved, and asks before it is left with unsaved changes. */
export function ExitGuard({
  status,
  confirmExit,
  onExit,
  onSaved,
}: ExitGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const hasChanges = confirmExit === 'always' || (confirmExit === 'whenChanged' && isDirty);
  const isBlocking = status === 'saving' || (status === 'editing' && hasChanges);
  const handleExit = useEffectEvent(() => onExit?.());

  const handleSaved = useEffectEvent(onSaved ?? (() => navigation.goBack()));

  usePreventRemove(isBlocking, ({ data }) =>
    setBlockedAction(status === 'editing' ? data.action : null),
  );

  // An unmount is not an exit: Android also unmounts the app while the camera is open.
  useEffect(
    () => (isBlocking ? undefined : navigation.addListener('beforeRemove', () => handleExit())),
    [isBlocking, navigation],
  );

  useEffect(() => {
    if (status === 'saved') {
      handleSaved();
    }
  }, [status]);

  return (
    blockedAction && (
      <ConfirmDialog
        title={t('editor.discardTitle')}
        message={t('editor.discardMessage')}
        confirmLabel={t('editor.discard')}
        cancelLabel={t('editor.keepEditing')}
        onClose={() => setBlockedAction(null)}
        onConfirm={() => {
          onExit?.();
          navigation.dispatch(blockedAction);
        }}
      />
    )
  );
}
