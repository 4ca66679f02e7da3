import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { Notice } from '../../../components/common/Notice';
import { useNotificationPermission } from '../../../hooks/push/useNotificationPermission';
import { useStyles } from './styles';

/** Precedes the system prompt, which can be shown only once. */
export function NotificationPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shouldPrompt, requestPermission, dismissPrompt } = useNotificationPermission();
  if (!shouldPrompt) return null;
  return (
    <View style={styles.prompt}>
      <Notice
        icon="notifications-outline"
        message={t('push.prompt.message')}
        action={{ label: t('push.permission.turnOn'), onPress: requestPermission }}
        style={styles.promptNotice}
      />
      <IconButton icon="close" size="md" label={t('push.prompt.notNow')} onPress={dismissPrompt} />
    </View>
  );
}
