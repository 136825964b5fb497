import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/controls/RoundButton';
import type { Spot } from '@/domain/journal/records';
import { useCommand } from '@/hooks/useCommand';
import { joinPhrases } from '@/i18n/formatText';
import { saveSpot } from '@/store/spots/spotThunks';
import { colors } from '@/theme';

export function FavoriteButton({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const runCommand = useCommand();
  return (
    <RoundButton
      tone="text"
      role="checkbox"
      aria-checked={spot.isFavorite}
      icon={spot.isFavorite ? 'star' : 'star-outline'}
      iconColor={spot.isFavorite ? colors.trophy : colors.foregroundSecondary}
      label={joinPhrases([t('fields.isFavorite'), spot.name])}
      onPress={() => runCommand(saveSpot({ ...spot, isFavorite: !spot.isFavorite }))}
    />
  );
}
