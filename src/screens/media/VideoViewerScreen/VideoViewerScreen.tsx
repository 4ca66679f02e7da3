import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttachmentViewer } from '../../../components/media/AttachmentViewer';
import { VideoPlayer } from '../../../components/media/VideoPlayer';
import type { ScreenProps } from '../../../types/navigation';
import type { AttachmentParams } from '../../../types/viewers';

export function VideoViewerScreen({ route }: ScreenProps<AttachmentParams>): ReactElement {
  const { t } = useTranslation();
  return (
    <AttachmentViewer {...route.params} title={t('media.kinds.video')}>
      {(downloadUrl, reportFailure) => (
        <VideoPlayer
          uri={downloadUrl}
          onError={() => reportFailure(t('media.viewer.videoFailed'))}
        />
      )}
    </AttachmentViewer>
  );
}
