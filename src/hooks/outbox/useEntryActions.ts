import { resolveMentions, truncateText } from '@clubroom/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getOperationContent } from '../../api/operations/operations';
import type { SheetAction } from '../../context/DialogContext';
import type { OutboxEntry } from '../../reducers/outbox.reducer';
import { discardEntry, retryEntry } from '../../store/outbox/outboxActions';
import { showErrorToast, showToast } from '../../utils/toast';
import { useReadMemberName } from '../members/useMemberNames';
import { useAppDispatch } from '../useAppStore';
import { useDialogs } from '../useDialogs';

const MAX_QUOTE_LENGTH = 100;

/** Returns a function that creates Retry and Discard for an unsent `entry`. */
export function useEntryActions(): (
  entry: OutboxEntry,
) => Record<'retry' | 'discard', SheetAction> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirm } = useDialogs();
  const readMemberName = useReadMemberName();

  return useCallback(
    ({ id, operation, sourceDraft }) => {
      function confirmDiscard(): Promise<boolean> {
        const text = truncateText(
          resolveMentions(getOperationContent(operation).text, readMemberName),
          MAX_QUOTE_LENGTH,
        );
        const kind =
          operation.type === 'createContent' ? operation.payload.destination.kind : 'edit';
        return confirm({
          title: t(`outbox.discardTitles.${kind}`),
          message: text === '' ? t('outbox.discardFiles') : t('outbox.discardText', { text }),
          confirmLabel: t('outbox.discard'),
          isDestructive: true,
        });
      }

      async function discardUnlessSent(): Promise<void> {
        await dispatch(discardEntry(id));
        // The last upload may have completed while the confirmation was open.
        if (dispatch((_dispatch, getState) => id in getState().outbox.entities))
          showToast(t('outbox.tooLateToDiscard'));
      }

      return {
        retry: {
          label: t('common.retry'),
          icon: 'refresh',
          onPress: () => dispatch(retryEntry(id)).catch(showErrorToast),
        },
        discard: {
          label: t('outbox.discard'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: async () => {
            if (sourceDraft === undefined || (await confirmDiscard()))
              await discardUnlessSent().catch(showErrorToast);
          },
        },
      };
    },
    [t, dispatch, confirm, readMemberName],
  );
}
