import type { StoredAttachment } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useGetDownloadUrlQuery } from '../../api/media.api';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { Screen } from '../common/Screen';
import { Spinner } from '../common/Spinner';
import { MediaFailure } from './MediaFailure';
import { SaveFileButton } from './SaveFileButton';

interface AttachmentViewerProps {
  attachment: StoredAttachment;
  documentPath: string;
  title: string;
  subtitle?: string;
  /** Shown after `children` calls `reportFailure`. */
  failureMessage: string;
  children: (downloadUrl: string, reportFailure: () => void) => ReactElement;
}

/** The screen around a streamed video or PDF: its signed URL, loading, failure and Retry. */
export function AttachmentViewer({
  attachment,
  documentPath,
  failureMessage,
  children,
  ...headerProps
}: AttachmentViewerProps): ReactElement {
  const {
    currentData: downloadUrl,
    error,
    isFetching,
    refetch,
  } = useGetDownloadUrlQuery({ url: attachment.url, documentPath });
  const [hasFailed, setHasFailed] = useState(false);

  function reloadAttachment(): void {
    setHasFailed(false);
    void refetch();
  }

  function renderContent(): ReactElement {
    if (!isFetching && (error || hasFailed)) {
      return (
        <MediaFailure
          message={error ? getErrorMessage(error) : failureMessage}
          onRetry={reloadAttachment}
        />
      );
    }
    if (isFetching || downloadUrl === undefined)
      return <Spinner color="onMedia" style={StyleSheet.absoluteFill} />;
    return children(downloadUrl, () => setHasFailed(true));
  }

  return (
    <Screen
      {...headerProps}
      background="mediaBackground"
      trailing={<SaveFileButton attachment={attachment} documentPath={documentPath} />}
    >
      {renderContent()}
    </Screen>
  );
}
