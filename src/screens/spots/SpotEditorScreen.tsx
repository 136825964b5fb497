import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CoordinateFields, createCoordinateTexts } from '@/components/forms/CoordinateFields';
import { Editor } from '@/components/forms/Editor';
import { SwitchField } from '@/components/forms/SwitchField';
import { TextField } from '@/components/forms/TextField';
import { WaterTypeField } from '@/components/forms/WaterTypeField';
import { useEditorDraft } from '@/hooks/useEditorDraft';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { createSpotAction, type ScreenProps } from '@/navigation/routes';
import { selectSpot } from '@/store/journal/journalSelectors';
import { saveSpot } from '@/store/spots/spotThunks';
import { selectLatestWaterType } from '@/store/trips/tripSelectors';

import { CurrentPositionButton } from './CurrentPositionButton';
import { spotFormSchema, spotValuesSchema } from './spotForm';

export function SpotEditorScreen({
  route: { params },
  navigation,
}: ScreenProps<'SpotEditor'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { ids } = useServices();
  const [id] = useState(() => params.spotId ?? ids.createId());
  const spot = useAppSelector((state) => selectSpot(state, params.spotId));
  const latestWaterType = useAppSelector(selectLatestWaterType);

  const form = useForm({
    resolver: zodResolver(spotFormSchema),
    defaultValues: spotValuesSchema.safeParse(params.draft?.values).data ?? {
      id,
      // A saved spot's coordinates are not rounded, so saving them untouched changes nothing.
      ...(spot
        ? { lat: String(spot.lat), lon: String(spot.lon) }
        : createCoordinateTexts(params.initialValues)),
      name: spot?.name ?? params.initialValues?.name ?? '',
      waterType: spot?.waterType ?? latestWaterType,
      isFavorite: spot?.isFavorite ?? false,
      notes: spot?.notes ?? '',
    },
  });

  const session = useEditorDraft({ editor: 'spot', spotId: params.spotId }, form, params.draft);

  return (
    <Editor
      form={form}
      title={spot ? t('spots.edit') : t('spots.new')}
      saveLabel={t('spots.save')}
      confirmExit={session.restoredDraft ? 'always' : 'whenChanged'}
      onExit={session.closeSession}
      onSave={(fields) => dispatch(saveSpot(fields))}
      onSaved={spot ? undefined : () => navigation.dispatch(createSpotAction(form.getValues('id')))}
    >
      <TextField<{ name: string }>
        name="name"
        label={t('fields.name')}
        placeholder={t('spots.namePlaceholder')}
        autoCapitalize="words"
      />
      <CoordinateFields />
      <CurrentPositionButton />
      <WaterTypeField />
      <SwitchField<{ isFavorite: boolean }> name="isFavorite" label={t('fields.isFavorite')} />
      <TextField<{ notes: string }>
        multiline
        name="notes"
        label={t('fields.notes')}
        placeholder={t('spots.notesPlaceholder')}
      />
    </Editor>
  );
}
