import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTimeout } from '@/hooks/useTimeout';
import { selectToastMessage, toastDismissed, type ToastMessage } from '@/store/toast/toastSlice';
import { colors, spacing } from '@/theme';

import { TopBanner } from './TopBanner';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { Glyph } from '../text/Glyph';

const TITLE_BAR_CLEARANCE = 56;
const TOAST_DURATIONS_MS = { success: 2500, error: 7000 };

function Toast({ message }: { message: ToastMessage }): ReactElement {
  const dispatch = useAppDispatch();
  const isError = message.tone === 'error';
  const color = isError ? colors.error : colors.live;
  useAnnouncement(message.text);
  useTimeout(() => dispatch(toastDismissed()), TOAST_DURATIONS_MS[message.tone], message);

  return (
    <TopBanner borderColor={color} marginTop={TITLE_BAR_CLEARANCE}>
      <Touchable style={styles.toast} onPress={() => dispatch(toastDismissed())}>
        <Glyph name={isError ? 'alert-circle' : 'check-circle'} color={color} />
        <AppText>{message.text}</AppText>
      </Touchable>
    </TopBanner>
  );
}

export function ToastHost(): ReactElement | null {
  const message = useAppSelector(selectToastMessage);
  return message && <Toast message={message} />;
}

const styles = StyleSheet.create({
  toast: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
});
