import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Editor } from '@/components/forms/Editor';
import { FieldHint } from '@/components/forms/FieldFrame';
import { createRequiredNameSchema } from '@/components/forms/fieldSchemas';
import { TextField } from '@/components/forms/TextField';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { cleanName, getNameKey } from '@/domain/journal/names';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { createJournalAction, type ScreenProps } from '@/navigation/routes';
import { selectPersonalBest } from '@/store/catches/catchSelectors';
import { renameSpecies } from '@/store/catches/catchThunks';

export function SpeciesRenameScreen({
  route,
  navigation,
}: ScreenProps<'SpeciesRename'>): ReactElement {
  const { t } = useTranslation();
  const { speciesKey } = route.params;
  const dispatch = useAppDispatch();
  const [pendingSave, setPendingSave] = useState<{ submitForm: () => void } | null>(null);
  const species = useAppSelector((state) => selectPersonalBest(state, speciesKey));
  const form = useForm({
    resolver: zodResolver(
      z.object({ name: createRequiredNameSchema(t('validation.speciesRequired')) }),
    ),
    defaultValues: { name: species?.name ?? '' },
    mode: 'onChange',
  });
  const typedName = cleanName(useWatch({ control: form.control, name: 'name' }));
  const newKey = getNameKey(typedName);
  const mergeTarget = useAppSelector((state) =>
    newKey === speciesKey ? null : selectPersonalBest(state, newKey),
  );
  const newName = mergeTarget?.name ?? typedName;
  const action = mergeTarget ? 'merge' : 'rename';

  async function requestConfirmation(submitForm: () => void): Promise<void> {
    if (await form.trigger()) {
      setPendingSave({ submitForm });
    }
  }

  return (
    <Editor
      form={form}
      title={t('species.rename.title')}
      saveLabel={t('species.rename.save')}
      onSavePress={requestConfirmation}
      onSave={() => dispatch(renameSpecies(speciesKey, newName))}
      onSaved={() =>
        navigation.dispatch(
          createJournalAction(
            { name: 'PersonalBests' },
            { name: 'Species', params: { speciesKey: newKey } },
          ),
        )
      }
    >
      <TextField<{ name: string }>
        name="name"
        label={t('fields.species')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FieldHint icon="information-outline" text={t('species.rename.hint')} />
      {pendingSave && (
        <ConfirmDialog
          title={t(`species.${action}.confirmTitle`, { name: newName })}
          message={t(`species.${action}.confirmMessage`, {
            catches: t('counts.catches', { count: species?.catchCount ?? 0 }),
            name: species?.name,
          })}
          confirmLabel={t(`species.${action}.confirm`)}
          confirmTone="filled"
          onConfirm={pendingSave.submitForm}
          onClose={() => setPendingSave(null)}
        />
      )}
    </Editor>
  );
}
