import { z } from 'zod';

import type { KeyValueStore } from '@/services/persistence';

const DRAFT_KEY = 'moonwake:v1:draft';

const editorTargetSchema = z.object({
  editor: z.enum(['trip', 'catch', 'spot']),
  spotId: z.string().optional(),
  tripId: z.string().optional(),
  catchId: z.string().optional(),
});

const draftSchema = z.object({
  target: editorTargetSchema,
  /** The editor's form values, which the editor validates when it reopens. */
  values: z.unknown(),
  /** Every photo file that the editor created, including photos since removed from the form. */
  createdPhotoPaths: z.array(z.string()),
  isPickingPhoto: z.boolean(),
});

export type EditorTarget = z.infer<typeof editorTargetSchema>;

/** An open editor's state, stored so that it survives the system killing the app. */
export type EditorDraft = z.infer<typeof draftSchema>;

/**
 * Reads and removes the draft. Its editor stores it again once it has rendered, so a draft that
 * crashes the editor does not do so at every launch.
 */
export async function takeDraft(store: KeyValueStore): Promise<EditorDraft | null> {
  const [text] = await store.readValues([DRAFT_KEY]);
  if (!text) {
    return null;
  }
  await Promise.allSettled([removeDraft(store)]);
  return draftSchema.parse(JSON.parse(text));
}

export function writeDraft(store: KeyValueStore, draft: EditorDraft): Promise<void> {
  return store.writeValues([[DRAFT_KEY, JSON.stringify(draft)]]);
}

export function removeDraft(store: KeyValueStore): Promise<void> {
  return store.removeValues([DRAFT_KEY]);
}
