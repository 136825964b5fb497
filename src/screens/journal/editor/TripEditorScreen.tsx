import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Editor } from '@/components/forms/Editor';
import { TextField } from '@/components/forms/TextField';
import { WaterTypeField } from '@/components/forms/WaterTypeField';
import { Heading } from '@/components/text/Heading';
import { MAX_TRIP_PHOTO_COUNT } from '@/domain/journal/limits';
import { listTripPhotos } from '@/domain/journal/photos';
import { useActiveObserver } from '@/hooks/useActiveObserver';
import { useEditorDraft } from '@/hooks/useEditorDraft';
import { usePhotoIntake } from '@/hooks/usePhotoIntake';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { createJournalAction, createSpotAction, type ScreenProps } from '@/navigation/routes';
import { selectSettings, selectSpotsById } from '@/store/journal/journalSelectors';
import { saveTrip } from '@/store/trips/tripThunks';

import { ConditionFields } from './ConditionFields';
import { ForecastPreview } from './ForecastPreview';
import { PlaceField } from './PlaceField';
import {
  createTripFormSchema,
  createTripFormValues,
  type TripFormValues,
  tripValuesSchema,
} from './tripForm';
import { TripPhotosField } from './TripPhotosField';
import { buildTripSubmission } from './tripSubmission';
import { TripTimesField } from './TripTimesField';
import { useInitialEntry } from './useInitialEntry';

export function TripEditorScreen({
  route: { params },
  navigation,
}: ScreenProps<'TripEditor'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const settings = useAppSelector(selectSettings);
  const entry = useInitialEntry(params);
  const context = {
    initialTrip: entry.trip,
    activeCoordinates: useActiveObserver(),
    spotsById: useAppSelector(selectSpotsById),
  };

  const form = useForm({
    resolver: zodResolver(createTripFormSchema(settings)),
    defaultValues:
      tripValuesSchema.safeParse(params.draft?.values).data ??
      createTripFormValues(entry.trip, listTripPhotos(entry), settings),
  });
  const session = useEditorDraft({ editor: 'trip', tripId: params.tripId }, form, params.draft);
  const photoIntake = usePhotoIntake({
    session,
    getFreeSlotCount: () => MAX_TRIP_PHOTO_COUNT - form.getValues('photos').length,
    onPhotoStored: (photo) =>
      form.setValue('photos', [...form.getValues('photos'), photo], { shouldDirty: true }),
  });

  function showNewTrip(): void {
    const route = { name: 'TripDetail', params: { tripId: form.getValues('id') } } as const;
    navigation.dispatch(
      params.spotId ? createSpotAction(params.spotId, route) : createJournalAction(route),
    );
  }

  return (
    <Editor
      form={form}
      title={params.tripId ? t('trip.edit') : t('trip.new')}
      saveLabel={t('trip.save')}
      canSave={photoIntake.progress === null}
      confirmExit={session.restoredDraft ? 'always' : 'whenChanged'}
      onSave={(output) =>
        dispatch(saveTrip(buildTripSubmission(context, output, clock.getNowMs())))
      }
      onSaved={params.tripId ? undefined : showNewTrip}
      onExit={session.closeSession}
    >
      <PlaceField />
      <WaterTypeField />
      <TripTimesField timeZone={entry.trip.timeZone} />
      <ForecastPreview context={context} />
      <ConditionFields />
      <Heading>{t('trip.sections.memories')}</Heading>
      <TextField<TripFormValues>
        multiline
        name="notes"
        label={t('fields.notes')}
        placeholder={t('trip.notesPlaceholder')}
      />
      <TripPhotosField intake={photoIntake} />
    </Editor>
  );
}
