import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FishTile } from '@/components/journal/FishTile';
import { Column } from '@/components/layout/Column';
import { ListRow } from '@/components/layout/ListRow';
import { AppText } from '@/components/text/AppText';
import { Glyph } from '@/components/text/Glyph';
import { PeriodBadge } from '@/components/timeline/PeriodBadge';
import type { PeriodKind } from '@/domain/forecast/types';
import type { JournalEntry } from '@/domain/journal/journal';
import { findCatchPhoto } from '@/domain/journal/photos';
import type { CatchRecord } from '@/domain/journal/records';
import { useAppSelector } from '@/hooks/useStore';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatCatchSize } from '@/i18n/formatMeasurement';
import { joinDetails, joinPhrases } from '@/i18n/formatText';
import { selectSpeciesName } from '@/store/catches/catchSelectors';
import { selectSettings } from '@/store/journal/journalSelectors';
import { colors } from '@/theme';

import { formatTimeInTrip } from './tripText';

interface CatchRowProps {
  entry: JournalEntry;
  catchRecord: CatchRecord;
  periodKind: PeriodKind | null;
  isRecord: boolean;
}

export const CatchRow = memo(function CatchRow({
  entry,
  catchRecord,
  periodKind,
  isRecord,
}: CatchRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useAppSelector(selectSettings);
  const timeFormat = useTimeFormat(entry.trip.timeZone);
  const species = useAppSelector((state) => selectSpeciesName(state, catchRecord));
  const { id: catchId, tripId } = catchRecord;
  const timeText = formatTimeInTrip(catchRecord.caughtAt, entry.trip, timeFormat);
  const detail = joinDetails([
    formatCatchSize(catchRecord, settings),
    catchRecord.released ? t('fields.released') : t('catches.kept'),
  ]);

  return (
    <ListRow
      aria-label={joinPhrases([
        species,
        detail,
        timeText,
        periodKind && t(`periods.titles.${periodKind}`),
        isRecord && t('bests.spokenBest'),
      ])}
      leading={<FishTile photo={findCatchPhoto(entry, catchRecord)} isRecord={isRecord} />}
      title={species}
      titleAccessory={isRecord && <Glyph name="trophy" size={16} color={colors.trophy} />}
      detail={detail}
      trailing={
        <Column gap="xxs" style={styles.time}>
          <AppText variant="detail">{timeText}</AppText>
          {periodKind && <PeriodBadge kind={periodKind} />}
        </Column>
      }
      onPress={() => navigation.navigate('CatchDetail', { tripId, catchId })}
    />
  );
});

const styles = StyleSheet.create({
  time: { alignItems: 'flex-end' },
});
