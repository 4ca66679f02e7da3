import { MAX_PIN_COUNT } from '@clubroom/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { messagesApi, type MessageArgument } from '../../../../api/messages.api';
import type { SheetAction } from '../../../../context/DialogContext';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { useDialogs } from '../../../../hooks/useDialogs';
import { showErrorToast, showToast } from '../../../../utils/toast';

/** Returns a function that creates Pin and Unpin for a message of a chat with `pinCount` pins. */
export function usePinActions(
  pinCount: number,
): (message: MessageArgument) => Record<'pin' | 'unpin', SheetAction> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirm } = useDialogs();

  return useCallback(
    (message) => {
      const setPinned = (isPinned: boolean): Promise<unknown> =>
        dispatch(
          messagesApi.endpoints.setMessagePinned.initiate({ ...message, isPinned }),
        ).unwrap();
      const confirmReplacement = (): Promise<boolean> =>
        confirm({
          title: t('messages.pins.replaceTitle'),
          message: t('messages.pins.replaceMessage', { count: MAX_PIN_COUNT }),
          confirmLabel: t('messages.pins.replace'),
        });

      return {
        pin: {
          label: t('messages.menu.pin'),
          icon: 'pin-outline',
          requiresConnection: true,
          onPress: async () => {
            if (pinCount < MAX_PIN_COUNT || (await confirmReplacement())) await setPinned(true);
          },
        },
        unpin: {
          label: t('messages.menu.unpin'),
          icon: 'pin',
          requiresConnection: true,
          onPress: async () => {
            await setPinned(false);
            showToast(t('messages.pins.unpinned'), {
              onUndo: () => void setPinned(true).catch(showErrorToast),
            });
          },
        },
      };
    },
    [t, dispatch, confirm, pinCount],
  );
}
