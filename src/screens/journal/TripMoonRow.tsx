import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreBadge } from '@/components/journal/ScoreBadge';
import { ListRow } from '@/components/layout/ListRow';
import { Moon } from '@/components/sky/Moon';
import type { Trip } from '@/domain/journal/records';

/** The moon phase and bite score that the app fills in for a trip. */
export function TripMoonRow({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={
        <Moon
          size={36}
          phase={{ phaseName: trip.moonPhaseName, illumPct: trip.moonIllumPct, lat: trip.lat }}
        />
      }
      title={t(`moonPhases.${trip.moonPhaseName}`)}
      detail={t('forecast.illumination', { percent: trip.moonIllumPct })}
      trailing={<ScoreBadge score={trip.biteScore} />}
    />
  );
}
