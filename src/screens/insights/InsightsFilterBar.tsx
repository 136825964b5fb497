import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipScroller } from '@/components/controls/ChipScroller';
import { FilterChip } from '@/components/controls/FilterChip';
import { SpotFilterChip } from '@/components/location/SpotFilterChip';
import { OptionSheet } from '@/components/overlays/OptionSheet';
import type { InsightsFilter } from '@/domain/insights/computeInsights';
import type { TripAnalysis } from '@/domain/insights/tripAnalysis';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppSelector } from '@/hooks/useStore';
import { selectPersonalBests } from '@/store/catches/catchSelectors';
import type { GlyphName } from '@/theme';

interface ChoiceFilterProps<Value> {
  label: string;
  allLabel: string;
  icon: GlyphName;
  choices: { value: Value; title: string }[];
  selectedValue: Value | null;
  onChange: (value: Value | null) => void;
}

function ChoiceFilter<Value>({
  label,
  allLabel,
  icon,
  choices,
  selectedValue,
  onChange,
}: ChoiceFilterProps<Value>): ReactElement {
  const sheet = useDisclosure();
  const options = [{ value: null, title: allLabel }, ...choices].map(({ value, title }) => ({
    key: JSON.stringify(value),
    icon,
    title,
    isSelected: value === selectedValue,
    onSelect: () => onChange(value),
  }));
  return (
    <>
      <FilterChip
        label={label}
        valueText={choices.find(({ value }) => value === selectedValue)?.title}
        onPress={sheet.open}
      />
      {sheet.isOpen && <OptionSheet title={label} options={options} onClose={sheet.close} />}
    </>
  );
}

interface InsightsFilterBarProps {
  analyses: TripAnalysis[];
  filter: InsightsFilter;
  onChange: (filter: InsightsFilter) => void;
}

export function InsightsFilterBar({
  analyses,
  filter,
  onChange,
}: InsightsFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const species = orderBy(useAppSelector(selectPersonalBests), 'catchCount', 'desc');
  const years = uniq(analyses.map(({ year }) => year)).sort((first, second) => second - first);
  return (
    <ChipScroller>
      <ChoiceFilter
        label={t('insights.year')}
        allLabel={t('insights.allTime')}
        icon="calendar-blank-outline"
        choices={years.map((year) => ({ value: year, title: String(year) }))}
        selectedValue={filter.year}
        onChange={(year) => onChange({ ...filter, year })}
      />
      <ChoiceFilter
        label={t('fields.species')}
        allLabel={t('insights.allSpecies')}
        icon="fish"
        choices={species.map(({ speciesKey, name }) => ({ value: speciesKey, title: name }))}
        selectedValue={filter.speciesKey}
        onChange={(speciesKey) => onChange({ ...filter, speciesKey })}
      />
      <SpotFilterChip
        spotId={filter.spotId}
        onChange={(spotId) => onChange({ ...filter, spotId })}
      />
    </ChipScroller>
  );
}
