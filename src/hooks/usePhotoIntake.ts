import { useEffect, useEffectEvent, useState } from 'react';

import type { DraftPhoto } from '@/domain/journal/records';
import type { PhotoSource } from '@/services/photos';
import { storePhoto } from '@/storage/photoFiles';

import type { DraftSession } from './useEditorDraft';
import { useServices } from './useServices';

export type PhotoProblem =
  { kind: 'denied'; source: PhotoSource } | { kind: 'failed'; count: number };

export interface PhotoIntake {
  progress: { completedCount: number; totalCount: number } | null;
  problem: PhotoProblem | null;
  addPhotos: (source: PhotoSource) => Promise<void>;
}

interface PhotoIntakeOptions {
  session: DraftSession;
  getFreeSlotCount: () => number;
  onPhotoStored: (photo: DraftPhoto) => void;
}

/** Picks, resizes and stores an editor's photos, one at a time. */
export function usePhotoIntake({
  session,
  getFreeSlotCount,
  onPhotoStored,
}: PhotoIntakeOptions): PhotoIntake {
  const services = useServices();
  const [progress, setProgress] = useState<PhotoIntake['progress']>(null);
  const [problem, setProblem] = useState<PhotoProblem | null>(null);

  async function storePhotos(pickedUris: string[]): Promise<void> {
    const uris = pickedUris.slice(0, getFreeSlotCount());
    let failureCount = 0;
    for (const [completedCount, uri] of uris.entries()) {
      setProgress({ completedCount, totalCount: uris.length });
      try {
        const photo = await storePhoto(services, uri);
        onPhotoStored(photo);
        await session.trackPhotoFile(photo.localUri);
      } catch {
        failureCount += 1;
      }
    }
    setProgress(null);
    setProblem(failureCount > 0 ? { kind: 'failed', count: failureCount } : null);
  }

  async function addPhotos(source: PhotoSource): Promise<void> {
    // The system picker reads a limit of 0 as unlimited.
    if (getFreeSlotCount() < 1) {
      return;
    }
    try {
      const result = await session.runPicker(() =>
        services.photoPicker.pickPhotos(source, getFreeSlotCount()),
      );
      if (result.status === 'denied') {
        setProblem({ kind: 'denied', source });
      } else {
        await storePhotos(result.uris);
      }
    } catch {
      setProblem({ kind: 'failed', count: 1 });
    }
  }

  // Android does not always keep the result for an app that it killed.
  const collectPendingPhotos = useEffectEvent(() =>
    services.photoPicker
      .collectPendingUris()
      .catch(() => [])
      .then((uris) =>
        uris.length > 0 ? storePhotos(uris) : setProblem({ kind: 'failed', count: 1 }),
      ),
  );
  useEffect(() => {
    if (session.restoredDraft?.isPickingPhoto) {
      void collectPendingPhotos();
    }
  }, [session.restoredDraft]);

  return { progress, problem, addPhotos };
}
