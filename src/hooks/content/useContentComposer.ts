import {
  contentInputSchema,
  getDestinationPath,
  type Content,
  type ContentDestination,
} from '@clubroom/domain';
import { useCallback, useEffect, useRef } from 'react';
import {
  draftChanged,
  EDITABLE_FIELDS,
  selectDraft,
  type Draft,
} from '../../reducers/drafts.reducer';
import {
  discardDraft,
  listChangedFields,
  mergeEditDraft,
  selectAreAttachmentsReady,
  sendDraft,
  sendEditDraft,
} from '../../store/outbox/contentDrafts';
import { showErrorToast } from '../../utils/toast';
import { useAttachmentUploads, type AttachmentUploads } from '../media/useAttachmentUploads';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useDiscardPrompt } from '../useDiscardPrompt';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

interface ComposerOptions {
  /** Names the draft of new content. An edit has a draft of its own. */
  draftKey: string;
  getDestination: (draft: Draft) => ContentDestination;
  /** The content being edited. */
  original: Content | null;
  /** Saves a draft that bypasses the outbox. Returns null for any other. */
  saveDirectly?: (draft: Draft) => Promise<unknown> | null;
  /** Runs once `draft` is stored, unless the composer has closed by then. */
  onQueued: (draft: Draft) => void;
}

export interface ContentComposer {
  draft: Draft;
  uploads: AttachmentUploads;
  hasUnsavedEdit: boolean;
  canSend: boolean;
  updateDraft: (changes: Partial<Draft>) => void;
  sendDraft: () => Promise<void>;
  /** Clears the draft and deletes its unpublished uploads. */
  discardDraft: () => void;
}

/** Holds the draft and the uploads of a new or edited post, comment or message. */
export function useContentComposer({
  draftKey,
  getDestination,
  original,
  saveDirectly,
  onQueued,
}: ComposerOptions): ContentComposer {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { haptics } = useServices();
  const isEdit = original !== null;
  const key = isEdit ? `edit/${original.id}` : draftKey;
  const storedDraft = useAppSelector((state) => selectDraft(state, key));
  const draft = isEdit ? mergeEditDraft(original, storedDraft) : storedDraft;
  const destination = getDestination(draft);

  const updateDraft = useCallback(
    (changes: Partial<Draft>) =>
      dispatch((_dispatch, getState) => {
        const previousFields = selectDraft(getState(), key).editedFields;
        const editedFields = EDITABLE_FIELDS.filter(
          (name) => isEdit && (name in changes || previousFields.includes(name)),
        );
        dispatch(draftChanged({ key, changes: { ...changes, editedFields } }));
      }),
    [dispatch, key, isEdit],
  );
  const uploads = useAttachmentUploads({
    draftKey: key,
    ownerType: destination.kind,
    attachments: draft.attachments,
    onChange: (attachments) => updateDraft({ attachments }),
  });

  // An edit's draft ends with its composer, so a stored one means that the app was closed mid-edit.
  const openKeyRef = useRef<string | null>(null);
  useEffect(() => {
    openKeyRef.current = key;
    return () => {
      openKeyRef.current = null;
      if (isEdit) dispatch(discardDraft(key));
    };
  }, [dispatch, key, isEdit]);

  const hasUnsavedEdit = isEdit && listChangedFields(original, storedDraft).length > 0;
  const allowLeaving = useDiscardPrompt(hasUnsavedEdit);

  function handleQueued(): void {
    if (openKeyRef.current !== key) return;
    // The composers of comments and messages stay open, and must prompt again for the next edit.
    if (destination.kind === 'post') allowLeaving();
    haptics.play('send');
    onQueued(draft);
  }

  function queueDraft(): Promise<void> {
    const request = saveDirectly?.(draft);
    if (request) return request.then(() => dispatch(discardDraft(key))).then(handleQueued);
    if (!isEdit) return dispatch(sendDraft(key, getDestination, handleQueued));
    const documentPath = `${getDestinationPath(destination)}/${original.id}`;
    return dispatch(sendEditDraft(key, original, documentPath, handleQueued));
  }

  const isNewMessage = destination.kind === 'message' && !isEdit;
  const areAttachmentsReady = useAppSelector((state) =>
    selectAreAttachmentsReady(state, draft.attachments, isNewMessage),
  );
  const isWritable = (isOnline || isNewMessage) && areAttachmentsReady && !uploads.isPicking;
  return {
    draft,
    uploads,
    hasUnsavedEdit,
    canSend:
      isWritable && (!isEdit || hasUnsavedEdit) && contentInputSchema.safeParse(draft).success,
    updateDraft,
    sendDraft: () => queueDraft().catch(showErrorToast),
    discardDraft: () => dispatch(discardDraft(key)),
  };
}
