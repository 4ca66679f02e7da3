import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionKind } from '../../services/media/PermissionService';
import { useDialogs } from '../useDialogs';
import { useServices } from '../useServices';

/** The returned function resolves to true if `kind` is granted. It explains a denial itself. */
export function usePermissionRequest(): (kind: PermissionKind) => Promise<boolean> {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { confirm } = useDialogs();

  return useCallback(
    async (kind) => {
      if ((await permissions.request(kind)) === 'granted') return true;
      const shouldOpenSettings = await confirm({
        title: t(`media.permissions.${kind}.title`),
        message: t(`media.permissions.${kind}.message`),
        confirmLabel: t('media.permissions.openSettings'),
        cancelLabel: t('media.permissions.notNow'),
      });
      if (shouldOpenSettings) await permissions.openSettings();
      return false;
    },
    [confirm, permissions, t],
  );
}
