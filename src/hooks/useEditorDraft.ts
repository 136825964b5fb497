import { useEffect, useEffectEvent, useRef } from 'react';

import { type EditorDraft, type EditorTarget, writeDraft } from '@/storage/draftStore';
import { closeDraft } from '@/store/drafts/draftThunks';

import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

export interface DraftSession {
  isRestored: boolean;
  persistDraft: () => Promise<void>;
  /** Registers a new photo file, so that it is deleted unless the editor saves it. */
  trackPhotoFile: (path: string) => Promise<void>;
  closeSession: () => void;
}

/** Stores an editor's values whenever the system could kill the app. */
export function useEditorDraft(
  target: EditorTarget,
  getValues: () => unknown,
  restoredDraft: EditorDraft | undefined,
): DraftSession {
  const dispatch = useAppDispatch();
  const { keyValueStore, lifecycle } = useServices();
  const createdPhotoPathsRef = useRef(restoredDraft?.createdPhotoPaths ?? []);
  const isClosedRef = useRef(false);

  async function persistDraft(): Promise<void> {
    if (!isClosedRef.current) {
      const draft = {
        target,
        values: getValues(),
        createdPhotoPaths: createdPhotoPathsRef.current,
      };
      // The form stays usable without a stored draft, and Save reports a storage failure.
      await Promise.allSettled([writeDraft(keyValueStore, draft)]);
    }
  }

  function trackPhotoFile(path: string): Promise<void> {
    createdPhotoPathsRef.current = [...createdPhotoPathsRef.current, path];
    return isClosedRef.current ? dispatch(closeDraft([path])) : persistDraft();
  }

  function closeSession(): void {
    isClosedRef.current = true;
    void dispatch(closeDraft(createdPhotoPathsRef.current));
  }

  const handleLifecycleChange = useEffectEvent((isForeground: boolean) => {
    if (!isForeground) {
      void persistDraft();
    }
  });
  useEffect(
    () => lifecycle.subscribe((isForeground) => handleLifecycleChange(isForeground)),
    [lifecycle],
  );

  return { isRestored: restoredDraft !== undefined, persistDraft, trackPhotoFile, closeSession };
}
