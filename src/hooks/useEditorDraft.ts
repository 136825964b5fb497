import debounce from 'lodash/debounce';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { type EditorDraft, type EditorTarget, writeDraft } from '@/storage/draftStore';
import { closeDraft } from '@/store/drafts/draftThunks';

import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

const PERSIST_DELAY_MS = 1000;

export interface DraftSession {
  restoredDraft: EditorDraft | undefined;
  /** Stores the draft, marked as waiting for a photo for as long as `openPicker` runs. */
  runPicker: <Result>(openPicker: () => Promise<Result>) => Promise<Result>;
  /** Registers a new photo file, so that it is deleted unless the editor saves it. */
  trackPhotoFile: (path: string) => Promise<void>;
  closeSession: () => void;
}

/** Keeps an editor's values in storage, so that they survive the system killing the app. */
export function useEditorDraft<Values extends FieldValues>(
  target: EditorTarget,
  { getValues, subscribe }: Pick<UseFormReturn<Values>, 'getValues' | 'subscribe'>,
  restoredDraft: EditorDraft | undefined,
): DraftSession {
  const dispatch = useAppDispatch();
  const { keyValueStore, lifecycle } = useServices();
  const createdPhotoPathsRef = useRef(restoredDraft?.createdPhotoPaths ?? []);
  const isPickingPhotoRef = useRef(false);
  const isClosedRef = useRef(false);

  async function persistDraft(): Promise<void> {
    if (isClosedRef.current) {
      return;
    }
    const draft = {
      target,
      values: getValues(),
      createdPhotoPaths: createdPhotoPathsRef.current,
      isPickingPhoto: isPickingPhotoRef.current,
    };
    // The form stays usable without a stored draft, and Save reports a storage failure.
    await Promise.allSettled([writeDraft(keyValueStore, draft)]);
  }

  async function runPicker<Result>(openPicker: () => Promise<Result>): Promise<Result> {
    isPickingPhotoRef.current = true;
    await persistDraft();
    return openPicker().finally(() => {
      isPickingPhotoRef.current = false;
      return persistDraft();
    });
  }

  function trackPhotoFile(path: string): Promise<void> {
    createdPhotoPathsRef.current = [...createdPhotoPathsRef.current, path];
    return isClosedRef.current ? dispatch(closeDraft([path])) : persistDraft();
  }

  function closeSession(): void {
    isClosedRef.current = true;
    void dispatch(closeDraft(createdPhotoPathsRef.current));
  }

  const persistLatestDraft = useEffectEvent(persistDraft);
  useEffect(() => {
    if (restoredDraft) {
      void persistLatestDraft();
    }
    const schedulePersist = debounce(() => persistLatestDraft(), PERSIST_DELAY_MS);
    const subscriptions = [
      subscribe({ formState: { values: true }, callback: schedulePersist }),
      lifecycle.subscribe(() => schedulePersist.flush()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [subscribe, lifecycle, restoredDraft]);

  return { restoredDraft, runPicker, trackPhotoFile, closeSession };
}
