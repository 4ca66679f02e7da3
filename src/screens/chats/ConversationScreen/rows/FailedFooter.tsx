import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { IconButton } from '../../../../components/common/IconButton';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { retryMessage } from '../../../../store/outbox';
import { showErrorToast } from '../../../../utils/toast';
import { useConversation } from '../ConversationContext';
import { useStyles } from './styles';

interface FailedFooterProps {
  messageId: string;
  onOpenMenu: () => void;
}

export function FailedFooter({ messageId, onOpenMenu }: FailedFooterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { isClosed } = useConversation();
  return (
    <View style={styles.failedFooter}>
      <AppText variant="caption" weight="semibold" color="danger">
        {t('messages.status.failed')}
      </AppText>
      <IconButton
        icon="refresh"
        size="md"
        color="danger"
        label={t('messages.row.retry')}
        disabled={isClosed}
        onPress={() => dispatch(retryMessage(messageId)).catch(showErrorToast)}
      />
      <IconButton
        icon="ellipsis-horizontal"
        size="md"
        label={t('messages.row.options')}
        onPress={onOpenMenu}
      />
    </View>
  );
}
