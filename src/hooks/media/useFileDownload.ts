import { isLocalAttachment, sanitizeFileName, type StoredAttachment } from '@clubroom/domain';
import { useEffect, useState } from 'react';
import { toAppError } from '../../api/core/toAppError';
import { resolveDownloadUrl } from '../../api/media.api';
import { showErrorToast } from '../../utils/toast';
import { useServices } from '../useServices';

interface Download {
  url: string;
  percent: number;
  controller: AbortController;
}

interface FileDownload {
  /** Null while no download is running. */
  percent: number | null;
  /** Downloads the file and applies `action` to it, or cancels the running download. */
  toggleDownload: () => Promise<void>;
}

export function useFileDownload(
  attachment: StoredAttachment,
  documentPath: string | undefined,
  action: 'openFile' | 'shareFile',
): FileDownload {
  const { url, mime, sizeBytes } = attachment;
  const { files, mediaStore } = useServices();
  const [storedDownload, setDownload] = useState<Download | null>(null);
  // A recycled list row receives another attachment.
  const download = storedDownload?.url === url ? storedDownload : null;
  const activeController = download?.controller;
  useEffect(() => () => activeController?.abort(), [activeController]);

  async function toggleDownload(): Promise<void> {
    if (activeController) {
      activeController.abort();
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const fileName = sanitizeFileName(attachment.fileName);
    const onProgress = (receivedBytes: number): void =>
      setDownload({
        url,
        controller,
        percent: Math.floor((100 * receivedBytes) / Math.max(sizeBytes, receivedBytes, 1)),
      });

    onProgress(0);
    try {
      const getDownloadUrl = (): Promise<string> =>
        resolveDownloadUrl(mediaStore, { url, documentPath });
      const uri = isLocalAttachment(attachment)
        ? url
        : await files.downloadFile({ url, getDownloadUrl, fileName, onProgress, signal });
      onProgress(sizeBytes);
      await files[action]({ uri, fileName, mime });
    } catch (error) {
      if (!signal.aborted) showErrorToast(toAppError(error));
    } finally {
      setDownload((current) => (current?.controller === controller ? null : current));
    }
  }

  return { percent: download?.percent ?? null, toggleDownload };
}
