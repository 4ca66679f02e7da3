import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getOperationContent } from '../../../../api/operations/operations';
import { AppText } from '../../../../components/common/AppText';
import { IconButton } from '../../../../components/common/IconButton';
import { useEntryActions } from '../../../../hooks/outbox/useEntryActions';
import { useAppSelector } from '../../../../hooks/useAppStore';
import type { RootState } from '../../../../reducers';
import type { OutboxEntry } from '../../../../reducers/outbox.reducer';
import { selectUpload } from '../../../../reducers/uploads.reducer';
import { useStyles } from './styles';

/** Selects the progress over all attachments of the entry, or null while none is uploading. */
function selectUploadPercent(state: RootState, { operation }: OutboxEntry): number | null {
  const { attachments } = getOperationContent(operation);
  const activeUpload = attachments
    .map(({ id }) => selectUpload(state, id))
    .find((upload) => upload?.status === 'uploading');
  if (activeUpload === undefined) return null;
  const completedPercent = sumBy(attachments, ({ url }) => (url === null ? 0 : 100));
  return Math.floor((completedPercent + activeUpload.percent) / attachments.length);
}

/** The progress of a pending message whose files are not uploaded yet, and Discard. */
export function UploadFooter({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { discard } = useEntryActions()(entry);
  const percent = useAppSelector((state) => selectUploadPercent(state, entry));
  return (
    <View style={styles.failedFooter}>
      <AppText variant="caption" color="textSecondary">
        {percent === null ? t('outbox.awaitingUpload') : t('outbox.uploading', { percent })}
      </AppText>
      <IconButton
        icon="close-circle-outline"
        size="md"
        label={discard.label}
        onPress={discard.onPress}
      />
    </View>
  );
}
