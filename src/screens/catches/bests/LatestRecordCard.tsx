import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { TripPicture } from '@/components/journal/TripPicture';
import { panelStyles } from '@/components/layout/Panel';
import { AppText } from '@/components/text/AppText';
import { Badge } from '@/components/text/Badge';
import { findCatchPhoto } from '@/domain/journal/photos';
import type { CatchRecord } from '@/domain/journal/records';
import { useCatchContext } from '@/hooks/useCatchContext';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useAppSelector } from '@/hooks/useStore';
import { formatCatchSize } from '@/i18n/formatMeasurement';
import { joinDetails, joinPhrases } from '@/i18n/formatText';
import { selectSpeciesName } from '@/store/catches/catchSelectors';
import { selectSettings } from '@/store/journal/journalSelectors';
import { applyOpacity, colors, spacing } from '@/theme';

const FADE_COLORS = [
  applyOpacity(colors.surfaceInset, 0),
  applyOpacity(colors.surfaceInset, 0.68),
  applyOpacity(colors.surfaceInset, 0.92),
] as const;

export function LatestRecordCard({
  catchRecord,
}: {
  catchRecord: CatchRecord | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const { isTablet } = useLayoutClass();
  const settings = useAppSelector(selectSettings);
  const speciesName = useAppSelector(
    (state) => catchRecord && selectSpeciesName(state, catchRecord),
  );
  const context = useCatchContext(catchRecord);
  if (catchRecord === null || context === null) {
    return null;
  }

  const detail = joinDetails([formatCatchSize(catchRecord, settings), context.tripTitle]);
  return (
    <Touchable
      aria-label={joinPhrases([t('bests.latestRecord'), speciesName, detail])}
      style={[panelStyles.surface, styles.card, isTablet && styles.tabletCard]}
      onPress={context.openCatch}
    >
      <TripPicture trip={context.entry.trip} photo={findCatchPhoto(context.entry, catchRecord)} />
      <View style={styles.badge}>
        <Badge icon="trophy" label={t('bests.latestRecord')} color={colors.trophy} />
      </View>
      <LinearGradient colors={FADE_COLORS} style={styles.caption}>
        <AppText variant="heading">{speciesName}</AppText>
        <AppText>{detail}</AppText>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 230, justifyContent: 'space-between', overflow: 'hidden' },
  tabletCard: { minHeight: 340 },
  badge: { alignSelf: 'flex-start', margin: 14 },
  caption: { padding: 14, paddingTop: spacing.xxl },
});
