import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutClass } from '@/hooks/useLayoutClass';
import { applyOpacity, colors, spacing } from '@/theme';

import { RoundButton } from '../controls/RoundButton';
import { Row } from '../layout/Row';

const FADE_HEIGHT = 44;
const TABLET_HEIGHT_SCALE = 1.5;
const FADE_COLORS = [
  applyOpacity(colors.canvas, 0),
  applyOpacity(colors.canvas, 0.72),
  colors.canvas,
] as const;

interface DetailHeroProps extends PropsWithChildren {
  picture: ReactNode;
  /** The height of the picture that stays free of buttons and text. */
  clearHeight: number;
  primaryAction?: ReactNode;
  editLabel: string;
  deleteLabel: string;
  onEdit: () => void;
  onDelete: () => void;
  onPicturePress?: () => void;
}

/** True for the screen that the journal's list pane selected, which has nothing to go back to. */
function useIsListSelection(): boolean {
  const { isTablet } = useLayoutClass();
  const { key } = useRoute();
  const followsList = useNavigationState(
    ({ routes }) => routes[0]?.name === 'JournalHome' && routes[1]?.key === key,
  );
  return isTablet && followsList;
}

/** The top of a detail screen: a picture under its buttons, fading into the title. */
export function DetailHero({
  picture,
  clearHeight,
  primaryAction,
  editLabel,
  deleteLabel,
  onEdit,
  onDelete,
  onPicturePress,
  children,
}: DetailHeroProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { isTablet } = useLayoutClass();
  const isListSelection = useIsListSelection();
  return (
    <View style={[styles.hero, { paddingTop: top }]}>
      <View style={styles.picture}>{picture}</View>
      <Row style={styles.buttons}>
        {!isListSelection && (
          <RoundButton
            tone="translucent"
            icon="chevron-left"
            label={t('actions.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.spacer} />
        {primaryAction}
        <RoundButton tone="translucent" icon="pencil-outline" label={editLabel} onPress={onEdit} />
        <RoundButton
          tone="translucent"
          icon="trash-can-outline"
          label={deleteLabel}
          onPress={onDelete}
        />
      </Row>
      <View style={{ height: isTablet ? TABLET_HEIGHT_SCALE * clearHeight : clearHeight }}>
        {onPicturePress && (
          <Pressable
            role="button"
            aria-label={t('photos.view')}
            style={styles.spacer}
            onPress={onPicturePress}
          />
        )}
      </View>
      <LinearGradient colors={FADE_COLORS} locations={[0, 0.42, 1]} style={styles.caption}>
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden' },
  // Ends above the hero's edge, where pixel rounding would otherwise show a line of the picture.
  picture: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 1 },
  buttons: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  spacer: { flex: 1 },
  caption: {
    paddingHorizontal: spacing.lg,
    paddingTop: FADE_HEIGHT,
    paddingBottom: spacing.md,
    gap: spacing.xs,
  },
});
