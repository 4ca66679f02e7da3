import { contentSchema, type ContentInput } from '@clubroom/domain';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import {
  serverTimestamp,
  setDoc,
  updateDoc,
  type DocumentData,
  type DocumentReference,
} from 'firebase/firestore';
import { readDocument } from './documents';
import { toAppError } from './toAppError';
import { withTimeout } from './withTimeout';

export function createInitialTimestamps(): DocumentData {
  const now = serverTimestamp();
  return { createdAt: now, updatedAt: now, editedAt: null, deletedAt: null };
}

export function updateContent(reference: DocumentReference, fields: object): Promise<void> {
  return withTimeout(updateDoc(reference, { ...fields, updatedAt: serverTimestamp() }));
}

export function editContent(
  reference: DocumentReference,
  content: Partial<ContentInput>,
): Promise<void> {
  return updateContent(reference, { ...content, editedAt: serverTimestamp() });
}

export function deleteContent(reference: DocumentReference): Promise<void> {
  return updateContent(reference, { text: '', attachments: [], deletedAt: serverTimestamp() });
}

/**
 * Creates a post or comment. The rules deny a second creation, so a denial may mean that an
 * earlier attempt arrived. That counts as success, and changes made since then become an edit.
 */
export async function createContent(
  reference: DocumentReference,
  content: ContentInput,
  fixedFields: Record<string, unknown>,
): Promise<void> {
  try {
    await withTimeout(
      setDoc(reference, { ...content, ...fixedFields, ...createInitialTimestamps() }),
    );
  } catch (error) {
    if (toAppError(error).code !== 'permission_denied') throw error;
    const storedContent = await readDocument(reference, contentSchema.loose());
    // As an edit, text that is now meant for another group would reach the earlier one.
    if (storedContent === null || storedContent.groupId !== fixedFields.groupId) throw error;
    if (!isEqual({ ...storedContent, ...content }, storedContent))
      await editContent(reference, content);
  }
}
