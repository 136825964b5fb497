import xor from 'lodash/xor';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/controls/Chip';
import { PillButton } from '@/components/controls/PillButton';
import { DateTimeBox } from '@/components/forms/DateTimeBox';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { Row } from '@/components/layout/Row';
import { Sheet } from '@/components/overlays/Sheet';
import { Heading } from '@/components/text/Heading';
import { WATER_TYPES } from '@/domain/journal/choices';
import type { TripFilter } from '@/domain/journal/tripFilter';
import {
  DATE_RANGE_PRESETS,
  findMatchingPreset,
  getPresetRange,
  isBounded,
  setRangeEnd,
  UNBOUNDED_DATE_RANGE,
} from '@/domain/time/dateRange';
import { getLocalDate, getTimeOnDate } from '@/domain/time/localDate';
import { useAppSelector } from '@/hooks/useStore';
import { selectTimeZone, selectToday } from '@/store/clock/clockSelectors';
import { waterTypeIcons } from '@/theme';

const RANGE_ENDS = ['fromDate', 'toDate'] as const;

interface FilterSheetProps {
  filter: TripFilter;
  matchCount: number;
  onChange: (changes: Partial<TripFilter>) => void;
  onClose: () => void;
}

function FilterSheet({
  title,
  matchCount,
  onClose,
  children,
}: PropsWithChildren<FilterSheetProps & { title: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Heading>{title}</Heading>
      {children}
      <PillButton label={t('journal.filter.show', { count: matchCount })} onPress={onClose} />
    </Sheet>
  );
}

export function DateRangeSheet(props: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const {
    filter: { dateRange },
    onChange,
  } = props;
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  return (
    <FilterSheet {...props} title={t('journal.filter.dates')}>
      <Row canWrap>
        <Chip
          label={t('journal.filter.anyDate')}
          isSelected={!isBounded(dateRange)}
          onPress={() => onChange({ dateRange: UNBOUNDED_DATE_RANGE })}
        />
        {DATE_RANGE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`journal.filter.presets.${preset}`)}
            isSelected={findMatchingPreset(dateRange, today) === preset}
            onPress={() => onChange({ dateRange: getPresetRange(preset, today) })}
          />
        ))}
      </Row>
      <EqualColumns>
        {RANGE_ENDS.map((end) => (
          <FieldFrame key={end} label={t(`journal.filter.${end}`)}>
            <DateTimeBox
              mode="date"
              label={t(`journal.filter.${end}`)}
              placeholder={dateRange[end] === null && t('journal.filter.anyDate')}
              valueMs={getTimeOnDate(dateRange[end] ?? today, timeZone, 12)}
              timeZone={timeZone}
              onChange={(timeMs) =>
                onChange({ dateRange: setRangeEnd(dateRange, end, getLocalDate(timeMs, timeZone)) })
              }
            />
          </FieldFrame>
        ))}
      </EqualColumns>
    </FilterSheet>
  );
}

export function WaterTypeSheet(props: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { waterTypes } = props.filter;
  return (
    <FilterSheet {...props} title={t('fields.waterType')}>
      <Row canWrap>
        {WATER_TYPES.map((waterType) => (
          <Chip
            key={waterType}
            role="checkbox"
            icon={waterTypes.includes(waterType) ? 'check' : waterTypeIcons[waterType]}
            label={t(`waterTypes.${waterType}`)}
            isSelected={waterTypes.includes(waterType)}
            onPress={() => props.onChange({ waterTypes: xor(waterTypes, [waterType]) })}
          />
        ))}
      </Row>
    </FilterSheet>
  );
}
