import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerBox } from '@/components/forms/PickerBox';
import { SpotSheet } from '@/components/location/SpotSheet';
import type { SheetOption } from '@/components/overlays/OptionSheet';
import type { JournalEntry } from '@/domain/journal/journal';
import { getTripDate } from '@/domain/journal/trips';
import { getDefaultCatchTime, isInProgress } from '@/domain/journal/tripTimes';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useLastLocationName } from '@/hooks/useLastLocationName';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { getTripTitle } from '@/hooks/useTripTitle';
import { formatDate } from '@/i18n/formatDate';
import { joinDetails } from '@/i18n/formatText';
import { selectNowMs } from '@/store/clock/clockSelectors';
import {
  selectEntriesNewestFirst,
  selectEntryInProgress,
  selectSpotsById,
} from '@/store/journal/journalSelectors';

import type { CatchFormValues } from './catchForm';
import { useWatchedTarget } from './useTargetResolver';

const RECENT_TRIP_COUNT = 3;

/** Names the trip that a quickly logged catch joins or starts, and lets the user change it. */
export function TargetTripField(): ReactElement {
  const { t } = useTranslation();
  const { ids, clock } = useServices();
  const sheet = useDisclosure();
  const { setValue, getFieldState } = useFormContext<CatchFormValues>();
  const { entry: targetEntry, isNewTrip } = useWatchedTarget();
  const nowMs = useAppSelector(selectNowMs);
  const spotsById = useAppSelector(selectSpotsById);
  const entryInProgress = useAppSelector(selectEntryInProgress);
  const recentEntries = useAppSelector(selectEntriesNewestFirst).slice(0, RECENT_TRIP_COUNT);
  const lastLocationName = useLastLocationName();

  function changeTarget(entry: JournalEntry | null, newTripSpotId: string | null): void {
    setValue('target', { tripId: entry?.trip.id ?? ids.createId(), newTripSpotId });
    if (!getFieldState('caughtAtMs').isDirty) {
      setValue(
        'caughtAtMs',
        entry ? getDefaultCatchTime(entry, clock.getNowMs()) : clock.getNowMs(),
      );
    }
  }

  function createTripOption(entry: JournalEntry): SheetOption {
    const { trip } = entry;
    return {
      key: trip.id,
      icon: 'notebook-outline',
      title: getTripTitle(trip, spotsById.get(trip.spotId)),
      detail: isInProgress(entry, nowMs)
        ? t('trip.inProgress')
        : formatDate(getTripDate(trip), 'short'),
      isSelected: entry === targetEntry,
      onSelect: () => changeTarget(entry, null),
    };
  }

  const newTripOption: SheetOption = {
    key: 'new',
    icon: 'crosshairs-gps',
    title: lastLocationName,
    detail: t('trip.new'),
    isSelected: isNewTrip && targetEntry.trip.spotId === null,
    onSelect: () => changeTarget(null, null),
  };
  const { title, detail } = isNewTrip
    ? {
        title: spotsById.get(targetEntry.trip.spotId)?.name ?? lastLocationName,
        detail: t('trip.new'),
      }
    : createTripOption(targetEntry);

  return (
    <>
      <PickerBox
        label={t('fields.tripId')}
        text={joinDetails([detail, title])}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <SpotSheet
          title={t('catches.chooseTrip')}
          leadingOptions={[
            ...uniq(compact([entryInProgress, ...recentEntries])).map(createTripOption),
            newTripOption,
          ]}
          selectedSpotId={isNewTrip ? targetEntry.trip.spotId : null}
          spotDetail={t('trip.new')}
          onSelect={(spot) => changeTarget(null, spot.id)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
