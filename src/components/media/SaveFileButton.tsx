import type { Attachment } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFileDownload } from '../../hooks/media/useFileDownload';
import { createStyles } from '../../theme';
import { IconButton } from '../common/IconButton';
import { TransferProgress } from './TransferProgress';

interface SaveFileButtonProps {
  attachment: Attachment;
  documentPath: string | undefined;
}

/** The header action of a viewer: downloads the attachment and opens the system's share sheet. */
export function SaveFileButton({ attachment, documentPath }: SaveFileButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { percent, toggleDownload } = useFileDownload(attachment, documentPath, 'shareFile');
  const { fileName } = attachment;

  if (percent === null) {
    return (
      <IconButton
        icon="share-outline"
        label={t('media.viewer.save')}
        color="onMedia"
        onPress={toggleDownload}
      />
    );
  }
  return (
    <View>
      <IconButton
        icon="close-circle-outline"
        label={t('media.cancelDownload')}
        color="onMedia"
        onPress={toggleDownload}
      />
      <View style={styles.progress}>
        <TransferProgress
          label={t('media.downloading', { fileName })}
          percent={percent}
          color="onMedia"
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  progress: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: 0 },
}));
