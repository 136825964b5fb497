import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { AppText } from '@/components/text/AppText';
import { Heading } from '@/components/text/Heading';
import { PeriodBadge } from '@/components/timeline/PeriodBadge';
import { getPeriodKindAt } from '@/domain/forecast/forecastCache';
import type { CatchRecord } from '@/domain/journal/records';
import { listTopCatches } from '@/domain/journal/speciesHistory';
import { useCatchContext } from '@/hooks/useCatchContext';
import { useAppSelector } from '@/hooks/useStore';
import { formatCatchSize } from '@/i18n/formatMeasurement';
import { joinDetails } from '@/i18n/formatText';
import { selectSettings } from '@/store/journal/journalSelectors';
import { colors } from '@/theme';

function TopCatchRow({
  catchRecord,
  rank,
}: {
  catchRecord: CatchRecord;
  rank: number;
}): ReactElement {
  const { t } = useTranslation();
  const settings = useAppSelector(selectSettings);
  const context = useCatchContext(catchRecord);
  const periodKind =
    context && getPeriodKindAt(context.entry.trip, Date.parse(catchRecord.caughtAt));
  return (
    <ListRow
      leading={
        <AppText
          variant="heading"
          color={rank === 1 ? colors.trophy : colors.foregroundTertiary}
          isCentered
          style={styles.rank}
        >
          {rank}
        </AppText>
      }
      title={formatCatchSize(catchRecord, settings) || t('species.notMeasured')}
      detail={joinDetails([context?.dateText, context?.tripTitle])}
      trailing={periodKind && <PeriodBadge kind={periodKind} />}
      onPress={context?.openCatch}
    />
  );
}

export function TopCatches({ catches }: { catches: CatchRecord[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Heading>{t('species.topCatches')}</Heading>
      <RowGroup>
        {listTopCatches(catches).map((catchRecord, index) => (
          <TopCatchRow key={catchRecord.id} catchRecord={catchRecord} rank={index + 1} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 22 },
});
