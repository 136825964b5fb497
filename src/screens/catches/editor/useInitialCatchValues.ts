import pick from 'lodash/pick';
import { useState } from 'react';

import type { CatchRecord } from '@/domain/journal/records';
import { getDefaultCatchTime } from '@/domain/journal/tripTimes';
import { createMeasurementInput } from '@/domain/units/measurementInput';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import type { RootParams } from '@/navigation/routes';
import {
  selectEntry,
  selectEntryInProgress,
  selectSettings,
} from '@/store/journal/journalSelectors';
import { selectActiveSpot } from '@/store/location/locationSelectors';

import { type CatchFormValues, catchValuesSchema } from './catchForm';

export function useInitialCatchValues({
  tripId,
  catchId,
  templateCatchId,
  draft,
}: RootParams['CatchEditor']): CatchFormValues {
  const { ids, clock } = useServices();
  const settings = useAppSelector(selectSettings);
  const activeSpot = useAppSelector(selectActiveSpot);
  const entry = useAppSelector((state) =>
    tripId ? selectEntry(state, tripId) : selectEntryInProgress(state),
  );

  function createValues(): CatchFormValues {
    const findCatch = (id?: string): CatchRecord | undefined =>
      entry?.catches.find((catchRecord) => catchRecord.id === id);
    const source: Partial<CatchRecord> =
      findCatch(catchId) ?? pick(findCatch(templateCatchId), 'species', 'technique', 'depthM');
    const defaultTimeMs = entry ? getDefaultCatchTime(entry, clock.getNowMs()) : clock.getNowMs();
    return {
      id: source.id ?? ids.createId(),
      target: { tripId: entry?.trip.id ?? ids.createId(), newTripSpotId: activeSpot?.id ?? null },
      species: source.species ?? '',
      weightKg: createMeasurementInput('weightKg', source.weightKg ?? null, settings),
      lengthCm: createMeasurementInput('lengthCm', source.lengthCm ?? null, settings),
      depthM: createMeasurementInput('depthM', source.depthM ?? null, settings),
      caughtAtMs: source.caughtAt ? Date.parse(source.caughtAt) : defaultTimeMs,
      technique: source.technique ?? '',
      released: source.released ?? entry?.catches.at(-1)?.released ?? true,
      notes: source.notes ?? '',
      photo: entry?.photos.find((photo) => photo.id === source.photoId) ?? null,
    };
  }

  const [initialValues] = useState(
    () => catchValuesSchema.safeParse(draft?.values).data ?? createValues(),
  );
  return initialValues;
}
