import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { toastShown } from '@/store/toast/toastSlice';

import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** Returns a function that lets the user choose a file, then opens the import screen for it. */
export function useBackupPicker(): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { documentPicker } = useServices();

  return async () => {
    try {
      const document = await documentPicker.pickDocument();
      if (document) {
        navigation.navigate('BackupImport', { document });
      }
    } catch {
      dispatch(toastShown({ tone: 'error', text: t('backup.import.pickFailed') }));
    }
  };
}
