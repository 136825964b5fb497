import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/controls/PillButton';
import { Notice } from '@/components/feedback/Notice';
import { TripInProgressCard } from '@/components/journal/TripInProgressCard';
import { PositionFailureNotice } from '@/components/location/PositionFailureNotice';
import type { Forecast } from '@/domain/forecast/types';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatTimeZone } from '@/i18n/formatTime';
import { createJournalAction } from '@/navigation/routes';
import { selectEntryInProgress } from '@/store/journal/journalSelectors';
import { selectActiveSpot, selectPositionFailure } from '@/store/location/locationSelectors';
import { positionFailureDismissed } from '@/store/location/locationSlice';
import { colors } from '@/theme';

export function ForecastNotices({ forecast }: { forecast: Forecast }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const failure = useAppSelector(selectPositionFailure);
  const activeSpot = useAppSelector(selectActiveSpot);
  const entryInProgress = useAppSelector(selectEntryInProgress);

  return (
    <>
      {failure && activeSpot === null && (
        <PositionFailureNotice failure={failure} advice={t('location.advice.forecast')}>
          <PillButton
            isSmall
            label={t('location.choosePlace')}
            onPress={() => navigation.navigate('LocationPicker')}
          />
          <PillButton
            isSmall
            tone="outlined"
            label={t('location.keepLast')}
            onPress={() => dispatch(positionFailureDismissed())}
          />
        </PositionFailureNotice>
      )}
      {forecast.isDistantLocation && (
        <Notice
          icon="earth"
          color={colors.primary}
          message={t('forecast.distantLocation', {
            zone: formatTimeZone(forecast.timeZone, forecast.solarDay.noon),
          })}
        />
      )}
      {entryInProgress && (
        <TripInProgressCard
          entry={entryInProgress}
          onPress={(tripId) =>
            navigation.dispatch(createJournalAction({ name: 'TripDetail', params: { tripId } }))
          }
        />
      )}
    </>
  );
}
