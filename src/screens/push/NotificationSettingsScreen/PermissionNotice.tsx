import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useNotificationPermission } from '../../../hooks/push/useNotificationPermission';

export function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { status, requestPermission } = useNotificationPermission();
  if (status === undefined || status === 'granted') return null;
  const label = t(status === 'denied' ? 'push.permission.openSettings' : 'push.permission.turnOn');
  return (
    <Notice
      icon="notifications-off-outline"
      tint="amber"
      message={t(`push.permission.${status}`)}
      action={{ label, onPress: requestPermission }}
    />
  );
}
