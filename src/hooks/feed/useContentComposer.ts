import {
  contentInputSchema,
  toDraftAttachments,
  type Comment,
  type ContentInput,
  type Post,
} from '@clubroom/domain';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { toAppError } from '../../api/core/toAppError';
import { draftSchema, selectDraft, type Draft } from '../../reducers/drafts.reducer';
import { discardUploads } from '../../store/discardUploads';
import type { AppError } from '../../types/AppError';
import { useAttachmentUploads } from '../media/useAttachmentUploads';
import { useAppDispatch } from '../useAppStore';
import { useDiscardPrompt } from '../useDiscardPrompt';
import { useDraft } from '../useDraft';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

interface ComposerOptions {
  ownerType: 'post' | 'comment';
  /** Names the draft of new content. An edit has a draft of its own. */
  draftKey: string;
  /** The content being edited. Remount the composer when its id changes. */
  original: Post | Comment | null;
  saveContent: (id: string, content: ContentInput, draft: Draft) => Promise<unknown>;
  onSaved: (id: string) => void;
}

export interface ContentComposer extends ReturnType<typeof useDraft> {
  uploads: ReturnType<typeof useAttachmentUploads>;
  canSend: boolean;
  isSending: boolean;
  error: AppError | null;
  sendDraft: () => Promise<void>;
  /** Clears the draft and deletes its unpublished uploads. */
  discardDraft: () => void;
}

function getDocumentPath(ownerType: 'post' | 'comment', { contentId }: Draft): string | null {
  return contentId && `${ownerType}s/${contentId}`;
}

function createEditDraft(original: Post | Comment): Draft {
  return draftSchema.parse({
    ...original,
    contentId: original.id,
    attachments: toDraftAttachments(original.attachments),
  });
}

/** Holds the draft, uploads and sending state of a post or comment. */
export function useContentComposer({
  ownerType,
  draftKey,
  original,
  saveContent,
  onSaved,
}: ComposerOptions): ContentComposer {
  const { generateId } = useServices();
  const isOnline = useIsOnline();
  const dispatch = useAppDispatch();
  const key = original ? `edit/${original.id}` : draftKey;
  const draftControls = useDraft(key);
  const { draft, updateDraft, clearDraft } = draftControls;
  const uploads = useAttachmentUploads({
    draftKey: key,
    ownerType,
    attachments: draft.attachments,
    onChange: (attachments) => updateDraft({ attachments }),
    documentPath: getDocumentPath(ownerType, draft),
  });
  const discardDraft = useCallback(() => {
    const currentDraft = dispatch((_dispatch, getState) => selectDraft(getState(), key));
    dispatch(discardUploads(currentDraft.attachments, getDocumentPath(ownerType, currentDraft)));
    clearDraft();
  }, [clearDraft, dispatch, key, ownerType]);
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState<AppError | null>(null);
  // The second tap of a double tap arrives before `isSending` has rendered.
  const isSendingRef = useRef(false);

  // An edit's draft ends with its composer, so a stored one means that the app was closed mid-edit.
  const [initialEditDraft] = useState(
    () => original && (draft.contentId === original.id ? draft : createEditDraft(original)),
  );
  useLayoutEffect(() => {
    if (initialEditDraft === null) return undefined;
    updateDraft(initialEditDraft);
    return discardDraft;
  }, [initialEditDraft, updateDraft, discardDraft]);

  const { data: content } = contentInputSchema.safeParse(draft);
  const hasUnsavedEdit = original !== null && !isEqual(draft, createEditDraft(original));
  const allowLeaving = useDiscardPrompt(hasUnsavedEdit);

  async function sendDraft(): Promise<void> {
    if (content === undefined || isSendingRef.current) return;
    isSendingRef.current = true;
    setIsSending(true);
    setError(null);
    const contentId = draft.contentId ?? generateId();
    updateDraft({ contentId });
    try {
      await saveContent(contentId, content, draft);
      clearDraft();
      allowLeaving();
      onSaved(contentId);
    } catch (cause) {
      const appError = toAppError(cause);
      // The id may belong to content that was published, whose deletion also deletes its objects.
      if (original === null && appError.code === 'permission_denied') {
        updateDraft({ contentId: null });
        uploads.renewUploads();
      }
      setError(appError);
    } finally {
      isSendingRef.current = false;
      setIsSending(false);
    }
  }

  const canSend =
    isOnline &&
    !isSending &&
    content !== undefined &&
    uploads.isComplete &&
    (original === null || hasUnsavedEdit);
  return { ...draftControls, uploads, canSend, isSending, error, sendDraft, discardDraft };
}
