import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { PictureUpload } from '../../hooks/media/usePictureUpload';
import { InlineError } from '../common/InlineError';
import { UploadOverlay } from './UploadOverlay';

interface PictureUploadStatusProps extends Pick<PictureUpload, 'pendingUpload' | 'retryUpload'> {
  fileName: string;
  /** Positions the overlay on the picture. */
  overlayStyle: StyleProp<ViewStyle>;
}

/** The progress of a picture field's upload, and its error. */
export function PictureUploadStatus({
  pendingUpload,
  retryUpload,
  fileName,
  overlayStyle,
}: PictureUploadStatusProps): ReactElement | null {
  if (pendingUpload === undefined) return null;
  return (
    <>
      {retryUpload && (
        <View style={overlayStyle}>
          <UploadOverlay upload={pendingUpload} fileName={fileName} onRetry={retryUpload} />
        </View>
      )}
      {pendingUpload.status === 'failed' && (
        <InlineError error={pendingUpload.error} onRetry={retryUpload} />
      )}
    </>
  );
}
