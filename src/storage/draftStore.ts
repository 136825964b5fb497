import { z } from 'zod';

import type { KeyValueStore } from '@/services/persistence';

const DRAFT_KEY = 'moonwake:v1:draft';

const editorTargetSchema = z.object({
  editor: z.enum(['trip', 'catch']),
  tripId: z.string().optional(),
  catchId: z.string().optional(),
});

const draftSchema = z.object({
  target: editorTargetSchema,
  /** The editor's form values, which the editor validates when it reopens. */
  values: z.unknown(),
  /** Every photo file that the editor created, including photos since removed from the form. */
  createdPhotoPaths: z.array(z.string()),
});

export type EditorTarget = z.infer<typeof editorTargetSchema>;

/** An open editor's state, stored so that it survives the system killing the app. */
export type EditorDraft = z.infer<typeof draftSchema>;

export async function readDraft(store: KeyValueStore): Promise<EditorDraft | null> {
  const [text] = await store.readValues([DRAFT_KEY]);
  return text ? draftSchema.parse(JSON.parse(text)) : null;
}

export function writeDraft(store: KeyValueStore, draft: EditorDraft): Promise<void> {
  return store.writeValues([[DRAFT_KEY, JSON.stringify(draft)]]);
}

export function removeDraft(store: KeyValueStore): Promise<void> {
  return store.removeValues([DRAFT_KEY]);
}
