import type { PropsWithChildren, ReactElement } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';

import { colors } from '@/theme';

import { ExitGuard, type ExitGuardProps } from './ExitGuard';
import { FormLayout } from './FormLayout';
import { useSubmission } from './useSubmission';
import { PillButton } from '../controls/PillButton';
import { Notice } from '../feedback/Notice';

interface EditorProps<Values extends FieldValues, Output>
  extends PropsWithChildren, Partial<Pick<ExitGuardProps, 'confirmExit' | 'onExit' | 'onSaved'>> {
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  saveLabel: string;
  canSave?: boolean;
  /** The editor closes when this resolves, and stays open with its input when it rejects. */
  onSave: (output: Output) => Promise<unknown>;
  /** Runs in place of submitting, for a save that needs confirmation first. */
  onSavePress?: (submitForm: () => void) => void;
}

export function Editor<Values extends FieldValues, Output>({
  form,
  title,
  saveLabel,
  canSave = true,
  confirmExit = 'whenChanged',
  onSave,
  onSavePress = (submitForm) => submitForm(),
  onExit,
  onSaved,
  children,
}: EditorProps<Values, Output>): ReactElement {
  const { status, saveError, submitForm } = useSubmission(form, onSave);
  const footer = (
    <>
      {saveError !== null && <Notice message={saveError} color={colors.error} />}
      <PillButton
        label={saveLabel}
        isBusy={status !== 'editing'}
        disabled={!canSave}
        onPress={() => onSavePress(submitForm)}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <FormLayout title={title} footer={footer}>
        {children}
      </FormLayout>
      <ExitGuard status={status} confirmExit={confirmExit} onExit={onExit} onSaved={onSaved} />
    </FormProvider>
  );
}
