import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/controls/Chip';
import { ChipScroller } from '@/components/controls/ChipScroller';
import { TextField } from '@/components/forms/TextField';
import { getNameKey } from '@/domain/journal/names';
import { type NameUsage, suggestNames } from '@/domain/journal/suggestions';
import { useAppSelector } from '@/hooks/useStore';
import { selectPersonalBests, selectTechniqueUsages } from '@/store/catches/catchSelectors';

import type { CatchFormValues } from './catchForm';
import { useWatchedTarget } from './useTargetResolver';

interface SuggestionFieldProps {
  name: 'species' | 'technique';
  usages: NameUsage[];
  commonNames: readonly string[];
}

function SuggestionField({ name, usages, commonNames }: SuggestionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<CatchFormValues>();
  const text = useWatch<CatchFormValues, typeof name>({ name });
  const suggestions = suggestNames(usages, commonNames, text);

  return (
    <>
      <TextField<CatchFormValues>
        name={name}
        label={t(`fields.${name}`)}
        placeholder={t(`catches.placeholders.${name}`)}
        autoCapitalize={name === 'species' ? 'words' : 'sentences'}
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={getNameKey(suggestion) === getNameKey(text)}
              onPress={() =>
                setValue(name, suggestion, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </ChipScroller>
      )}
    </>
  );
}

export function SpeciesField(): ReactElement {
  const { t } = useTranslation();
  const { waterType } = useWatchedTarget().entry.trip;
  const usages = useAppSelector(selectPersonalBests);
  return (
    <SuggestionField
      name="species"
      usages={usages}
      commonNames={t(`commonSpecies.${waterType}`, { returnObjects: true })}
    />
  );
}

export function TechniqueField(): ReactElement {
  const { t } = useTranslation();
  const usages = useAppSelector(selectTechniqueUsages);
  return (
    <SuggestionField
      name="technique"
      usages={usages}
      commonNames={t('commonTechniques', { returnObjects: true })}
    />
  );
}
