import {
  ATTACHMENT_LIMITS,
  getRemainingAttachmentCount,
  HOUR_MS,
  isUploadExpired,
  orderAttachments,
  validateFile,
  type AttachmentKind,
  type AttachmentOwnerType,
  type DraftAttachment,
} from '@clubroom/domain';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { partition } from 'es-toolkit/array/partition';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { selectSubmittedDrafts } from '../../reducers/drafts.reducer';
import { selectUpload, uploadRemoved, uploadRequested } from '../../reducers/uploads.reducer';
import {
  applyUploadResult,
  createDraftAttachment,
  toUploadRequest,
} from '../../services/media/draftAttachments';
import type { PickedFile } from '../../services/media/LocalFile';
import { discardUploads } from '../../store/discardUploads';
import type { AppThunk } from '../../store/storeTypes';
import { showErrorToast, showToast } from '../../utils/toast';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useIsOnline } from '../useIsOnline';
import { useIsScreenPreloaded } from '../useIsScreenPreloaded';
import { useNow } from '../useNow';
import { useServices } from '../useServices';

interface AttachmentUploadOptions {
  /** Identifies the form across a restart. */
  draftKey: string;
  ownerType: AttachmentOwnerType;
  attachments: readonly DraftAttachment[];
  onChange: (attachments: DraftAttachment[]) => void;
}

export interface AttachmentUploads extends Pick<
  AttachmentUploadOptions,
  'draftKey' | 'ownerType' | 'attachments'
> {
  /** False while an attachment is being picked, is uploading or has failed. */
  isComplete: boolean;
  /** True until the result of a picker is in `attachments`. */
  isPicking: boolean;
  setIsPicking: (isPicking: boolean) => void;
  /** True offline in a chat, where an upload waits for the connection and has not failed. */
  isDeferred: boolean;
  /** Adds and uploads the valid `files` that fit, and shows an error for the others. */
  addFiles: (kind: AttachmentKind, files: PickedFile[]) => void;
  removeAttachment: (id: string) => void;
  retryUploads: (attachments: readonly DraftAttachment[]) => void;
  showLimit: (kind: AttachmentKind) => void;
}

/** Queues the unstored `attachments` whose upload has `status`; undefined means never started. */
function startUploads(
  draftKey: string,
  attachments: readonly DraftAttachment[],
  status: 'failed' | undefined,
): AppThunk {
  return (dispatch, getState) => {
    // The outbox uploads the attachments of a submitted draft.
    const submittedAttachments = selectSubmittedDrafts(getState())[draftKey]?.attachments ?? [];
    for (const attachment of differenceBy(attachments, submittedAttachments, ({ id }) => id)) {
      const { id, url } = attachment;
      const request = toUploadRequest(attachment);
      if (url === null && request !== null && selectUpload(getState(), id)?.status === status) {
        dispatch(uploadRequested({ id, ...request }));
      }
    }
  };
}

/**
 * Uploads each of `attachments` whose `url` is null or expired, and passes the results to `onChange`.
 * The store runs the uploads, so they outlive the screen, and a restored draft resumes them.
 */
export function useAttachmentUploads(options: AttachmentUploadOptions): AttachmentUploads {
  const { draftKey, ownerType, attachments } = options;
  const { t } = useTranslation();
  const { generateId } = useServices();
  const dispatch = useAppDispatch();
  const isPreloaded = useIsScreenPreloaded();
  const [isPicking, setIsPicking] = useState(false);

  // Uploads complete while a picker is open, so a change applies to the list as it is by then.
  const latestOptionsRef = useRef(options);
  useLayoutEffect(() => {
    latestOptionsRef.current = options;
  });

  function changeAttachments(changedAttachments: readonly DraftAttachment[]): void {
    const orderedAttachments = orderAttachments(changedAttachments);
    latestOptionsRef.current = { ...latestOptionsRef.current, attachments: orderedAttachments };
    latestOptionsRef.current.onChange(orderedAttachments);
  }

  // An upload starts offline too, because preparing its file reveals one that cannot be sent.
  useEffect(() => {
    if (!isPreloaded) dispatch(startUploads(draftKey, attachments, undefined));
  }, [draftKey, attachments, isPreloaded, dispatch]);

  const isOnline = useIsOnline();
  const resumeUploads = useEffectEvent(() =>
    dispatch(startUploads(draftKey, attachments, 'failed')),
  );
  useEffect(() => {
    if (isOnline && !isPreloaded && ownerType === 'message') resumeUploads();
  }, [isOnline, isPreloaded, ownerType]);

  // Progress is not selected here, so it does not render the calling screen.
  const completedUploads = useAppSelector(
    (state) =>
      Object.fromEntries(
        attachments
          .filter(({ id, url }) => url === null && selectUpload(state, id)?.status === 'complete')
          .map(({ id }) => [id, selectUpload(state, id)]),
      ),
    shallowEqual,
  );
  const applyUploads = useEffectEvent((uploads: typeof completedUploads) => {
    const currentAttachments = latestOptionsRef.current.attachments;
    changeAttachments(
      currentAttachments.map((attachment) => {
        const upload = attachment.url === null ? uploads[attachment.id] : undefined;
        return upload?.status === 'complete'
          ? applyUploadResult(attachment, upload.result)
          : attachment;
      }),
    );
  });
  useEffect(() => {
    if (Object.keys(completedUploads).length > 0) applyUploads(completedUploads);
  }, [completedUploads]);

  const nowMs = useNow(HOUR_MS);
  const isExpired = (attachment: DraftAttachment): boolean => isUploadExpired(attachment, nowMs);
  const hasExpiredUpload = attachments.some(isExpired);
  const restartExpiredUploads = useEffectEvent(() => {
    const currentAttachments = latestOptionsRef.current.attachments;
    for (const { id } of currentAttachments.filter(isExpired)) dispatch(uploadRemoved({ id }));
    changeAttachments(
      currentAttachments.map((attachment) =>
        isExpired(attachment)
          ? { ...attachment, url: null, thumbnailUrl: null, uploadedAt: undefined }
          : attachment,
      ),
    );
  });
  useEffect(() => {
    if (hasExpiredUpload) restartExpiredUploads();
  }, [hasExpiredUpload]);

  function showLimit(kind: AttachmentKind): void {
    showToast(t(`media.limits.${kind}`, { count: ATTACHMENT_LIMITS[ownerType][kind] }));
  }

  return {
    draftKey,
    ownerType,
    attachments,
    isComplete: !isPicking && attachments.every(({ url }) => url !== null),
    isPicking,
    setIsPicking,
    isDeferred: !isOnline && ownerType === 'message',
    showLimit,

    addFiles(kind, files) {
      const currentAttachments = latestOptionsRef.current.attachments;
      const remainingCount = getRemainingAttachmentCount(ownerType, currentAttachments, kind);
      const [validFiles, [invalidFile]] = partition(
        files,
        (file) => validateFile(file, kind) === null,
      );
      if (invalidFile) showErrorToast({ code: validateFile(invalidFile, kind) });
      else if (validFiles.length > remainingCount) showLimit(kind);
      const addedAttachments = validFiles
        .slice(0, remainingCount)
        .map((file) => createDraftAttachment(generateId(), kind, file));
      if (addedAttachments.length > 0)
        changeAttachments([...currentAttachments, ...addedAttachments]);
    },

    removeAttachment(id) {
      const [removed, remaining] = partition(
        latestOptionsRef.current.attachments,
        (attachment) => attachment.id === id,
      );
      dispatch(discardUploads(removed));
      changeAttachments(remaining);
      dispatch(uploadRemoved({ id }));
    },

    retryUploads: (failedAttachments) =>
      dispatch(startUploads(draftKey, failedAttachments, 'failed')),
  };
}
