import { isLocalAttachment, type StoredAttachment } from '@clubroom/domain';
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
  children: (downloadUrl: string, reportFailure: (message: string) => void) => ReactElement;
}

/** The screen around a streamed video or PDF: its signed URL, loading, failure and Retry. */
export function AttachmentViewer({
  attachment,
  documentPath,
  children,
  ...headerProps
}: AttachmentViewerProps): ReactElement {
  const isLocal = isLocalAttachment(attachment);
  const { currentData, error, isFetching, refetch } = useGetDownloadUrlQuery(
    { url: attachment.url, documentPath },
    { skip: isLocal },
  );
  const downloadUrl = isLocal ? attachment.url : currentData;
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  function reloadAttachment(): void {
    setFailureMessage(null);
    if (!isLocal) void refetch();
  }

  function renderContent(): ReactElement {
    const message = error ? getErrorMessage(error) : failureMessage;
    if (!isFetching && message !== null) {
      return <MediaFailure message={message} onRetry={reloadAttachment} />;
    }
    if (isFetching || downloadUrl === undefined)
      return <Spinner color="onMedia" style={StyleSheet.absoluteFill} />;
    return children(downloadUrl, setFailureMessage);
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
