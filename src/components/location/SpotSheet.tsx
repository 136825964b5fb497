import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Spot } from '@/domain/journal/records';
import { useAppSelector } from '@/hooks/useStore';
import { selectSortedSpots } from '@/store/spots/spotSelectors';
import { waterTypeIcons } from '@/theme';

import { OptionSheet, type SheetOption } from '../overlays/OptionSheet';

interface SpotSheetProps {
  title: string;
  /** Listed before the spots. */
  leadingOptions: SheetOption[];
  selectedSpotId: string | null | undefined;
  excludedSpotId?: string;
  /** Shown under every spot's name, in place of its water type. */
  spotDetail?: string;
  onSelect: (spot: Spot) => void;
  onClose: () => void;
}

/** Lets the user choose one of the saved spots. */
export function SpotSheet({
  title,
  leadingOptions,
  selectedSpotId,
  excludedSpotId,
  spotDetail,
  onSelect,
  onClose,
}: SpotSheetProps): ReactElement {
  const { t } = useTranslation();
  const spotOptions = useAppSelector(selectSortedSpots)
    .filter((spot) => spot.id !== excludedSpotId)
    .map((spot): SheetOption => ({
      key: spot.id,
      title: spot.name,
      detail: spotDetail ?? t(`waterTypes.${spot.waterType}`),
      icon: spot.isFavorite ? 'star' : waterTypeIcons[spot.waterType],
      isSelected: spot.id === selectedSpotId,
      onSelect: () => onSelect(spot),
    }));
  return (
    <OptionSheet title={title} options={[...leadingOptions, ...spotOptions]} onClose={onClose} />
  );
}
