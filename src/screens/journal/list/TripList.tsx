import type { FlashListRef } from '@shopify/flash-list';
import sumBy from 'lodash/sumBy';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/controls/FloatingButton';
import { StatusView } from '@/components/feedback/StatusView';
import { TripCard } from '@/components/journal/TripCard';
import { TripInProgressCard } from '@/components/journal/TripInProgressCard';
import { listStyles } from '@/components/layout/listStyles';
import { RecyclingList } from '@/components/layout/RecyclingList';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { isMonthSection, type JournalRow, type MonthSection } from '@/domain/journal/journalRows';
import { useAppSelector } from '@/hooks/useStore';
import { formatDate } from '@/i18n/formatDate';
import { joinDetails } from '@/i18n/formatText';
import { selectEntryInProgress } from '@/store/journal/journalSelectors';
import { selectJournalRows, selectTripFilter } from '@/store/trips/tripSelectors';
import { spacing } from '@/theme';

function MonthHeader({ section: { month, entries } }: { section: MonthSection }): ReactElement {
  const { t } = useTranslation();
  const catchCount = sumBy(entries, (entry) => entry.catches.length);
  return (
    <Row isSpread canWrap gap="xs" style={styles.monthHeader}>
      <AppText variant="overline" role="heading">
        {formatDate(month, 'monthAndYear')}
      </AppText>
      <AppText variant="overline">
        {joinDetails([
          t('counts.trips', { count: entries.length }),
          t('counts.catches', { count: catchCount }),
        ])}
      </AppText>
    </Row>
  );
}

interface TripListProps {
  selectedTripId?: string;
  onTripPress: (tripId: string) => void;
}

export function TripList({ selectedTripId, onTripPress }: TripListProps): ReactElement {
  const { t } = useTranslation();
  const rows = useAppSelector(selectJournalRows);
  const filter = useAppSelector(selectTripFilter);
  const entryInProgress = useAppSelector(selectEntryInProgress);
  const listRef = useRef<FlashListRef<JournalRow>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function renderRow({ item: row }: { item: JournalRow }): ReactElement {
    if (isMonthSection(row)) {
      return <MonthHeader section={row} />;
    }
    return (
      <View style={listStyles.item}>
        <TripCard entry={row} isSelected={row.trip.id === selectedTripId} onPress={onTripPress} />
      </View>
    );
  }

  if (rows.length === 0) {
    return (
      <StatusView
        icon="magnify"
        title={t('journal.noMatches.title')}
        message={t('journal.noMatches.message')}
      />
    );
  }
  return (
    <RecyclingList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (isMonthSection(row) ? row.month : row.trip.id)}
      getItemType={(row) => (isMonthSection(row) ? 'month' : 'trip')}
      ListHeaderComponent={
        entryInProgress && <TripInProgressCard entry={entryInProgress} onPress={onTripPress} />
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  monthHeader: { paddingTop: spacing.sm, paddingBottom: 10 },
});
