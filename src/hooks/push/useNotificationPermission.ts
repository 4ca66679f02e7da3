import { useEffect } from 'react';
import { pushApi } from '../../api/push.api';
import type { PermissionStatus } from '../../services/media/PermissionService';
import { showErrorToast } from '../../utils/toast';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { useServices } from '../useServices';

interface NotificationPermission {
  status: PermissionStatus | undefined;
  /** True until the member has responded to the system prompt or declined the app's own. */
  shouldPrompt: boolean;
  /** Shows the system prompt or, after a denial, the system settings. */
  requestPermission: () => void;
  dismissPrompt: () => void;
}

export function useNotificationPermission(): NotificationPermission {
  const { permissions } = useServices();
  const isVisible = useIsScreenVisible();
  const [readPermission, { data }] = pushApi.useLazyGetNotificationPermissionQuery();
  const [saveDismissal] = pushApi.useDismissNotificationPromptMutation();

  // The member can change the permission in the system settings at any time.
  useEffect(() => {
    if (isVisible) void readPermission(undefined);
  }, [isVisible, readPermission]);

  function refreshPermissionAfter(change: Promise<unknown>): void {
    change.then(() => readPermission(undefined), showErrorToast);
  }

  return {
    status: data?.status,
    shouldPrompt: data?.status === 'undetermined' && !data.isPromptDismissed,
    requestPermission: () =>
      refreshPermissionAfter(
        data?.status === 'denied'
          ? permissions.openSettings()
          : permissions.request('notifications'),
      ),
    dismissPrompt: () => refreshPermissionAfter(saveDismissal(undefined).unwrap()),
  };
}
