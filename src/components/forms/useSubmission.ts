import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { formatSaveError } from '@/hooks/useCommand';

interface Submission {
  status: 'editing' | 'saving' | 'saved';
  saveError: string | null;
  submitForm: () => void;
}

/** Validates and saves a form at most once. After a failure it can be submitted again. */
export function useSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSave: (output: Output) => Promise<unknown>,
): Submission {
  const [status, setStatus] = useState<Submission['status']>('editing');
  const [saveError, setSaveError] = useState<string | null>(null);
  // A ref, because a second tap can arrive before the first one has rendered.
  const hasStartedSaveRef = useRef(false);

  async function saveOnce(output: Output): Promise<void> {
    if (hasStartedSaveRef.current) {
      return;
    }
    hasStartedSaveRef.current = true;
    setStatus('saving');
    setSaveError(null);
    try {
      await onSave(output);
      setStatus('saved');
    } catch (error) {
      hasStartedSaveRef.current = false;
      setStatus('editing');
      setSaveError(formatSaveError(error));
    }
  }

  function submitForm(): void {
    Keyboard.dismiss();
    void form.handleSubmit(saveOnce)();
  }

  return { status, saveError, submitForm };
}
