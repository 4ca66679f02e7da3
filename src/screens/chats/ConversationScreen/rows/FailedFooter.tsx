import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { IconButton } from '../../../../components/common/IconButton';
import { useEntryActions } from '../../../../hooks/outbox/useEntryActions';
import type { OutboxEntry } from '../../../../reducers/outbox.reducer';
import { useConversation } from '../ConversationContext';
import { useStyles } from './styles';

interface FailedFooterProps {
  entry: OutboxEntry;
  onOpenMenu: () => void;
}

export function FailedFooter({ entry, onOpenMenu }: FailedFooterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { retry } = useEntryActions()(entry);
  const { isClosed } = useConversation();
  return (
    <View style={styles.failedFooter}>
      <AppText variant="caption" weight="semibold" color="danger">
        {t(entry.operation.type === 'editContent' ? 'outbox.editNotSaved' : 'outbox.notSent')}
      </AppText>
      <IconButton
        icon="refresh"
        size="md"
        color="danger"
        label={t('messages.row.retry')}
        disabled={isClosed}
        onPress={retry.onPress}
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
