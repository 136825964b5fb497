import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { JournalEntry } from '@/domain/journal/journal';
import { useCommand } from '@/hooks/useCommand';
import { useTripTitle } from '@/hooks/useTripTitle';
import { joinDetails } from '@/i18n/formatText';
import { endTrip } from '@/store/trips/tripThunks';
import { applyOpacity, colors, spacing } from '@/theme';

import { PillButton } from '../controls/PillButton';
import { ListRow } from '../layout/ListRow';
import { panelStyles } from '../layout/Panel';
import { Row } from '../layout/Row';

interface TripInProgressCardProps {
  entry: JournalEntry;
  onPress?: (tripId: string) => void;
}

export function TripInProgressCard({
  entry: { trip, catches },
  onPress,
}: TripInProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const title = useTripTitle(trip);
  return (
    <Row style={[panelStyles.surface, styles.card]}>
      <ListRow
        icon="record-circle-outline"
        iconColor={colors.live}
        title={t('trip.inProgress')}
        detail={joinDetails([title, t('journal.catchCount', { count: catches.length })])}
        trailing={null}
        style={styles.summary}
        onPress={onPress && (() => onPress(trip.id))}
      />
      <PillButton
        isSmall
        tone="outlined"
        label={t('trip.end')}
        onPress={() => runCommand(endTrip(trip.id))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.md,
    borderColor: applyOpacity(colors.live, 0.4),
    backgroundColor: applyOpacity(colors.live, 0.07),
  },
  summary: { flex: 1 },
});
