import {
  contentInputSchema,
  toDraftAttachments,
  type Content,
  type ContentDestination,
  type DraftAttachment,
} from '@clubroom/domain';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Operation } from '../../api/operations/operations';
import type { RootState } from '../../reducers';
import { selectIsOnline } from '../../reducers/connectivity.reducer';
import {
  draftChanged,
  draftSchema,
  EDITABLE_FIELDS,
  EMPTY_DRAFT,
  selectDraft,
  selectSubmittedDrafts,
  type Draft,
} from '../../reducers/drafts.reducer';
import { isUploadRejected, selectUpload } from '../../reducers/uploads.reducer';
import { selectChannelsById } from '../chats/channelSelectors';
import { discardUploads } from '../discardUploads';
import type { AppThunk } from '../storeTypes';
import { submitDraft } from './outboxActions';

function toDraft(original: Content): Draft {
  return draftSchema.parse({ ...original, attachments: toDraftAttachments(original.attachments) });
}

/** Returns `original` as it is now, with the fields that the member changed in `draft`. */
export function mergeEditDraft(original: Content, draft: Draft): Draft {
  const mergedDraft = { ...toDraft(original), ...pick(draft, draft.editedFields) };
  // The objects of an attachment that another device has removed are deleted.
  const attachments = mergedDraft.attachments.filter(
    ({ url, localUri }) =>
      localUri !== null || original.attachments.some((file) => file.url === url),
  );
  return { ...mergedDraft, attachments };
}

/** Returns the fields that saving the edit `draft` would change in `original`. */
export function listChangedFields(original: Content, draft: Draft): Draft['editedFields'] {
  const mergedDraft = mergeEditDraft(original, { ...draft, text: draft.text.trim() });
  const originalDraft = toDraft(original);
  return EDITABLE_FIELDS.filter((name) => !isEqual(mergedDraft[name], originalDraft[name]));
}

/**
 * Selects whether `attachments` allow Send. They must be uploaded, unless the outbox takes that over
 * for a new message: offline, or for a recording that is sent before its upload starts.
 */
export function selectAreAttachmentsReady(
  state: RootState,
  attachments: readonly DraftAttachment[],
  isNewMessage: boolean,
): boolean {
  return attachments.every(({ id, kind, url }) => {
    if (url !== null || !isNewMessage) return url !== null;
    const upload = selectUpload(state, id);
    return selectIsOnline(state) ? kind === 'voice' && !upload : !isUploadRejected(upload);
  });
}

/** Queues the draft of `key` as a new post, comment or message, if it is valid. */
export function sendDraft(
  key: string,
  getDestination: (draft: Draft) => ContentDestination,
  onQueued?: () => void,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { generateId }) => {
    function createOperation(draft: Draft): Operation | null {
      const { data: content } = contentInputSchema.safeParse(draft);
      if (content === undefined) return null;
      const destination = getDestination(draft);
      if (!selectAreAttachmentsReady(getState(), draft.attachments, destination.kind === 'message'))
        return null;
      const channelUpdatedAt =
        destination.kind === 'message'
          ? selectChannelsById(getState())[destination.channelId]?.updatedAt
          : undefined;
      const { attemptedContentId } = draft;
      return {
        type: 'createContent',
        payload: {
          ...content,
          id: generateId(),
          destination,
          channelUpdatedAt,
          attemptedContentId,
        },
      };
    }
    return dispatch(submitDraft(key, createOperation, onQueued));
  };
}

/** Queues the changes in the draft of `key` to `original`, which is stored at `documentPath`. */
export function sendEditDraft(
  key: string,
  original: Content,
  documentPath: string,
  onQueued?: () => void,
): AppThunk<Promise<void>> {
  function createOperation(draft: Draft): Operation | null {
    const mergedDraft = mergeEditDraft(original, draft);
    const { data: content } = contentInputSchema.safeParse(mergedDraft);
    const changedFields = listChangedFields(original, draft);
    if (content === undefined || changedFields.length === 0) return null;
    if (content.attachments.some(({ url }) => url === null)) return null;
    const changes = pick({ ...mergedDraft, ...content }, changedFields);
    return { type: 'editContent', payload: { ...changes, documentPath } };
  }
  return submitDraft(key, createOperation, onQueued);
}

/** Clears the draft of `key` and deletes its uploads, unless it is being written to the outbox. */
export function discardDraft(key: string): AppThunk {
  return (dispatch, getState) => {
    if (key in selectSubmittedDrafts(getState())) return;
    dispatch(discardUploads(selectDraft(getState(), key).attachments));
    dispatch(draftChanged({ key, changes: EMPTY_DRAFT }));
  };
}
