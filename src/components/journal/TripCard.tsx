import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getScoreLabel } from '@/domain/forecast/score';
import type { JournalEntry } from '@/domain/journal/journal';
import { findCoverPhoto } from '@/domain/journal/photos';
import { getTripDate } from '@/domain/journal/trips';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useAppSelector } from '@/hooks/useStore';
import { useTripTitle } from '@/hooks/useTripTitle';
import { formatDay } from '@/i18n/formatDate';
import { joinDetails, joinPhrases } from '@/i18n/formatText';
import { selectRecordTripIds } from '@/store/catches/catchSelectors';
import { selectToday } from '@/store/clock/clockSelectors';
import { colors, radii, scoreColors, spacing } from '@/theme';

import { TripPicture } from './TripPicture';
import { Touchable } from '../controls/Touchable';
import { Column } from '../layout/Column';
import { panelStyles } from '../layout/Panel';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { Badge } from '../text/Badge';
import { Glyph } from '../text/Glyph';

interface TripCardProps {
  entry: JournalEntry;
  isSelected?: boolean;
  onPress: (tripId: string) => void;
}

export const TripCard = memo(function TripCard({
  entry,
  isSelected = false,
  onPress,
}: TripCardProps): ReactElement {
  const { t } = useTranslation();
  const { trip } = entry;
  const { hasLargeText } = useLayoutClass();
  const title = useTripTitle(trip);
  const today = useAppSelector(selectToday);
  const hasRecord = useAppSelector((state) => selectRecordTripIds(state).has(trip.id));
  const scoreLabel = getScoreLabel(trip.biteScore);
  const details = [formatDay(getTripDate(trip), today), t(`waterTypes.${trip.waterType}`)];
  const catchCountText = t('journal.catchCount', { count: entry.catches.length });
  const scoreText = t('forecast.spokenScore', {
    score: trip.biteScore,
    label: t(`scoreLabels.${scoreLabel}`),
  });

  return (
    <Touchable
      aria-label={joinPhrases([
        title,
        ...details,
        catchCountText,
        hasRecord && t('bests.spokenBest'),
        scoreText,
      ])}
      accessibilityState={{ selected: isSelected }}
      style={[panelStyles.surface, styles.card, isSelected && panelStyles.selected]}
      onPress={() => onPress(trip.id)}
    >
      <View style={styles.thumbnail}>
        <TripPicture trip={trip} photo={findCoverPhoto(entry)} />
      </View>
      <Column gap="xxs" isFlexible style={hasLargeText && styles.wideText}>
        <AppText variant="rowTitle" numberOfLines={hasLargeText ? undefined : 2}>
          {title}
        </AppText>
        <AppText variant="detail">{joinDetails(details)}</AppText>
        <Row canWrap style={styles.summary}>
          <Glyph name="fish" size={16} color={colors.foregroundSecondary} />
          <AppText variant="detail" color={colors.foreground}>
            {catchCountText}
          </AppText>
          {hasRecord && <Badge icon="trophy" label={t('bests.badge')} color={colors.trophy} />}
        </Row>
      </Column>
      <View style={styles.score}>
        <AppText variant="heading" color={scoreColors[scoreLabel]}>
          {trip.biteScore}
        </AppText>
        <AppText variant="axis">{t(`scoreLabels.${scoreLabel}`)}</AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  wideText: { minWidth: '65%' },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
  },
  thumbnail: {
    width: 72,
    height: 72,
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  summary: { minHeight: 24, gap: 6 },
  score: { minWidth: 40, alignItems: 'center' },
});
