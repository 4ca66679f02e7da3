import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttachmentSources } from '../../hooks/media/useAttachmentSources';
import type { AttachmentUploads } from '../../hooks/media/useAttachmentUploads';
import { useDialogs } from '../../hooks/useDialogs';
import { IconButton } from '../common/IconButton';
import { VideoRecorder } from './recorder/VideoRecorder';

export interface AttachControlProps {
  uploads: AttachmentUploads;
  isDisabled?: boolean;
}

/** Offers the attachment sources in a sheet. */
export function AttachButton({ uploads, isDisabled }: AttachControlProps): ReactElement {
  const { t } = useTranslation();
  const { showActionSheet } = useDialogs();
  const { actions, recorder } = useAttachmentSources(uploads);
  return (
    <>
      <IconButton
        icon="add-circle-outline"
        size="xl"
        label={t('media.attach')}
        color="primaryText"
        disabled={isDisabled}
        onPress={() => showActionSheet({ title: t('media.attach'), actions })}
      />
      {recorder && <VideoRecorder {...recorder} />}
    </>
  );
}
