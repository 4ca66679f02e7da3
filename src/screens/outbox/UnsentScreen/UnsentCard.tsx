import { appendPollOptions, toDisplayAttachments } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getOperationContent, getOperationPath } from '../../../api/operations/operations';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { AttachmentList } from '../../../components/media/AttachmentList';
import { FailedEntryActions } from '../../../components/outbox/OutboxStatus';
import { createCopyAction } from '../../../hooks/content/useContentActions';
import { useDisplayText } from '../../../hooks/content/useMentions';
import type { OutboxEntry } from '../../../reducers/outbox.reducer';
import { formatDateTime } from '../../../utils/formatDate';
import { getErrorMessage } from '../../../utils/getErrorMessage';
import { getFailureTitle } from '../../../utils/getFailureTitle';
import { useStyles } from './styles';

export function UnsentCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { operation, memberId, queuedAt, errorCode: code = 'permission_denied' } = entry;
  const content = getOperationContent(operation);
  const text = useDisplayText(appendPollOptions(content));
  const reason =
    code === 'permission_denied' || code === 'unauthenticated' || code === 'outbox_unreadable'
      ? t(`outbox.reasons.${code}`)
      : getErrorMessage({ code });

  return (
    <View style={styles.cell}>
      <Card role="article" isPadded={false}>
        <View style={styles.body}>
          <View style={styles.heading}>
            <AppText weight="semibold">{getFailureTitle(operation)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {formatDateTime(queuedAt)}
            </AppText>
          </View>
          {text !== '' && <AppText selectable>{text}</AppText>}
          <AttachmentList
            documentPath={getOperationPath(operation, memberId)}
            attachments={toDisplayAttachments(content.attachments)}
          />
          <AppText variant="small" color="textSecondary">
            {reason}
          </AppText>
        </View>
        <View style={styles.actions}>
          <FailedEntryActions
            entry={entry}
            leading={text !== '' && <Button isCompact variant="text" {...createCopyAction(text)} />}
          />
        </View>
      </Card>
    </View>
  );
}
