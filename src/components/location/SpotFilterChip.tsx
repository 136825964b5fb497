import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppSelector } from '@/hooks/useStore';
import { selectSpot } from '@/store/journal/journalSelectors';

import { SpotSheet } from './SpotSheet';
import { FilterChip } from '../controls/FilterChip';
import type { SheetOption } from '../overlays/OptionSheet';

interface SpotFilterChipProps {
  spotId: string | null;
  onChange: (spotId: string | null) => void;
}

export function SpotFilterChip({ spotId, onChange }: SpotFilterChipProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const selectedSpot = useAppSelector((state) => selectSpot(state, spotId));
  const allSpotsOption: SheetOption = {
    key: 'all',
    icon: 'map-outline',
    title: t('spots.all'),
    isSelected: spotId === null,
    onSelect: () => onChange(null),
  };
  return (
    <>
      <FilterChip label={t('fields.spotId')} valueText={selectedSpot?.name} onPress={sheet.open} />
      {sheet.isOpen && (
        <SpotSheet
          title={t('fields.spotId')}
          leadingOptions={[allSpotsOption]}
          selectedSpotId={spotId}
          onSelect={(spot) => onChange(spot.id)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
