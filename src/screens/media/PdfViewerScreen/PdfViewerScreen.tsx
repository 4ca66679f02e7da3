import { sanitizeFileName } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttachmentViewer } from '../../../components/media/AttachmentViewer';
import type { ScreenProps } from '../../../types/navigation';
import type { AttachmentParams } from '../../../types/viewers';
import { PdfDocument, type PagePosition } from './PdfDocument';

export function PdfViewerScreen({ route }: ScreenProps<AttachmentParams>): ReactElement {
  const { t } = useTranslation();
  const [position, setPosition] = useState<PagePosition | undefined>(undefined);
  const fileName = sanitizeFileName(route.params.attachment.fileName);
  return (
    <AttachmentViewer
      {...route.params}
      title={fileName}
      subtitle={position && t('media.viewer.page', { ...position })}
    >
      {(downloadUrl, reportFailure) => (
        <PdfDocument
          downloadUrl={downloadUrl}
          label={fileName}
          onPageChange={setPosition}
          onError={reportFailure}
        />
      )}
    </AttachmentViewer>
  );
}
