import { addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { isVisibleEdit } from '../../api/operations/contentOperations';
import { i18n } from '../../i18n';
import { selectHasDraftStorageFailed } from '../../reducers/drafts.reducer';
import { outboxEntrySaved, type OutboxEntry } from '../../reducers/outbox.reducer';
import { getFailureTitle } from '../../utils/getFailureTitle';
import { showToast } from '../../utils/toast';
import { useAppDispatch, useAppSelector } from '../useAppStore';

function showResultToast({ operation, status }: OutboxEntry): void {
  const { type, payload } = operation;
  const kind = type === 'createContent' ? payload.destination.kind : null;
  // The row of a message and its chat in the list already show the failure.
  if (status === 'failed' && kind !== 'message') showToast(getFailureTitle(operation));
  if (status !== 'sent') return;
  if (kind === 'post') showToast(i18n.t('feed.composer.published'));
  if (type === 'editContent' && payload.isPublicPreviewEnabled === false && !isVisibleEdit(payload))
    showToast(i18n.t('feed.share.previewDisabled'));
}

const RESULT_LISTENER = {
  actionCreator: outboxEntrySaved,
  effect: ({ payload }: ReturnType<typeof outboxEntrySaved>) => showResultToast(payload),
};

/** Reports the results of queued operations, and a device that stops accepting drafts. */
export function useOutboxToasts(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(addListener(RESULT_LISTENER));
    return () => void dispatch(removeListener(RESULT_LISTENER));
  }, [dispatch]);

  const hasStorageFailed = useAppSelector(selectHasDraftStorageFailed);
  useEffect(() => {
    if (hasStorageFailed) showToast(i18n.t('auth.draftNotSaved'));
  }, [hasStorageFailed]);
}
