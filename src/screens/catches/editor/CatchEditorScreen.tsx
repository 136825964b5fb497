import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Editor } from '@/components/forms/Editor';
import { MeasurementField } from '@/components/forms/MeasurementField';
import { SwitchField } from '@/components/forms/SwitchField';
import { TextField } from '@/components/forms/TextField';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { PhotoIntakeStatus } from '@/components/photos/PhotoIntakeStatus';
import { toIsoString } from '@/domain/time/durations';
import { usesPoundsAndOunces } from '@/domain/units/units';
import { useEditorDraft } from '@/hooks/useEditorDraft';
import { usePhotoIntake } from '@/hooks/usePhotoIntake';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { saveCatch } from '@/store/catches/catchThunks';
import { selectSettings } from '@/store/journal/journalSelectors';
import { toastShown } from '@/store/toast/toastSlice';

import { type CatchFormOutput, type CatchFormValues, createCatchFormSchema } from './catchForm';
import { CatchPhotoField } from './CatchPhotoField';
import { CatchTimeFields } from './CatchTimeFields';
import { RecordToBeat } from './RecordToBeat';
import { SpeciesField, TechniqueField } from './SuggestionFields';
import { TargetTripField } from './TargetTripField';
import { useInitialCatchValues } from './useInitialCatchValues';
import { useTargetResolver } from './useTargetResolver';

export function CatchEditorScreen({ route: { params } }: ScreenProps<'CatchEditor'>): ReactElement {
  const { t } = useTranslation();
  const { tripId, catchId, draft } = params;
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const resolveTarget = useTargetResolver();
  const form = useForm({
    resolver: zodResolver(createCatchFormSchema(settings)),
    defaultValues: useInitialCatchValues(params),
  });
  const session = useEditorDraft({ editor: 'catch', tripId, catchId }, form, draft);
  const photoIntake = usePhotoIntake({
    session,
    getFreeSlotCount: () => (form.getValues('photo') ? 0 : 1),
    onPhotoStored: (photo) => form.setValue('photo', photo, { shouldDirty: true }),
  });

  async function saveOutput({
    target,
    caughtAtMs,
    photo,
    ...fields
  }: CatchFormOutput): Promise<void> {
    const { entry, isNewTrip } = resolveTarget({ target, caughtAtMs });
    const catchRecord = {
      ...fields,
      tripId: target.tripId,
      caughtAt: toIsoString(caughtAtMs),
      photoId: photo?.id ?? null,
    };
    const { isNewRecord } = await dispatch(
      saveCatch({ catchRecord, photo, newTrip: isNewTrip ? entry.trip : null }),
    );
    if (!isNewRecord && catchId === undefined) {
      dispatch(
        toastShown({ tone: 'success', text: t('catches.logged', { species: fields.species }) }),
      );
    }
  }

  return (
    <Editor
      form={form}
      title={catchId ? t('catches.edit') : t('catches.add')}
      saveLabel={t('catches.save')}
      canSave={photoIntake.progress === null}
      confirmExit={session.restoredDraft ? 'always' : 'whenChanged'}
      onSave={saveOutput}
      onExit={session.closeSession}
    >
      {tripId === undefined && <TargetTripField />}
      <SpeciesField />
      <EqualColumns minColumnWidth={usesPoundsAndOunces('weightKg', settings) ? 190 : undefined}>
        <MeasurementField name="weightKg" isEmphasized />
        <MeasurementField name="lengthCm" isEmphasized />
      </EqualColumns>
      <RecordToBeat />
      <CatchTimeFields sibling={<MeasurementField name="depthM" />} />
      <TechniqueField />
      <EqualColumns minColumnWidth={150}>
        <CatchPhotoField intake={photoIntake} />
        <SwitchField<CatchFormValues> name="released" label={t('fields.released')} />
      </EqualColumns>
      <PhotoIntakeStatus intake={photoIntake} />
      <TextField<CatchFormValues>
        multiline
        name="notes"
        label={t('fields.notes')}
        placeholder={t('catches.notesPlaceholder')}
      />
    </Editor>
  );
}
