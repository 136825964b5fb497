import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipScroller } from '@/components/controls/ChipScroller';
import { FilterChip } from '@/components/controls/FilterChip';
import { PillButton } from '@/components/controls/PillButton';
import { SearchBox } from '@/components/controls/SearchBox';
import { Row } from '@/components/layout/Row';
import { SpotFilterChip } from '@/components/location/SpotFilterChip';
import { AppText } from '@/components/text/AppText';
import { isFilterActive, type TripFilter } from '@/domain/journal/tripFilter';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatDateRange } from '@/i18n/formatDate';
import { joinPhrases } from '@/i18n/formatText';
import { selectToday } from '@/store/clock/clockSelectors';
import { tripFilterChanged, tripFilterCleared } from '@/store/trips/tripFilterSlice';
import { selectFilteredEntries, selectTripFilter } from '@/store/trips/tripSelectors';
import { spacing } from '@/theme';

import { DateRangeSheet, WaterTypeSheet } from './TripFilterSheets';

export function TripFilterBar(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectTripFilter);
  const today = useAppSelector(selectToday);
  const matchCount = useAppSelector(selectFilteredEntries).length;
  const [openSheet, setOpenSheet] = useState<'dates' | 'waterType' | null>(null);

  function changeFilter(changes: Partial<TripFilter>): void {
    dispatch(tripFilterChanged(changes));
  }

  const sheetProps = {
    filter,
    matchCount,
    onChange: changeFilter,
    onClose: () => setOpenSheet(null),
  };
  return (
    <>
      <SearchBox
        placeholder={t('journal.searchPlaceholder')}
        query={filter.query}
        onChange={(query) => changeFilter({ query })}
      />
      <ChipScroller>
        <FilterChip
          label={t('journal.filter.dates')}
          valueText={formatDateRange(filter.dateRange, today)}
          onPress={() => setOpenSheet('dates')}
        />
        <FilterChip
          label={t('fields.waterType')}
          valueText={joinPhrases(
            filter.waterTypes.map((waterType) => t(`waterTypes.${waterType}`)),
          )}
          onPress={() => setOpenSheet('waterType')}
        />
        <SpotFilterChip spotId={filter.spotId} onChange={(spotId) => changeFilter({ spotId })} />
      </ChipScroller>
      {isFilterActive(filter) && (
        <Row isSpread style={styles.summary}>
          <AppText variant="detailStrong" aria-live="polite">
            {t('journal.filter.matchCount', { count: matchCount })}
          </AppText>
          <PillButton
            isSmall
            tone="text"
            label={t('journal.filter.clear')}
            onPress={() => dispatch(tripFilterCleared())}
          />
        </Row>
      )}
      {openSheet === 'dates' && <DateRangeSheet {...sheetProps} />}
      {openSheet === 'waterType' && <WaterTypeSheet {...sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { marginVertical: -spacing.sm },
});
