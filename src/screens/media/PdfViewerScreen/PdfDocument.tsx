import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Spinner } from '../../../components/common/Spinner';
import { useServices } from '../../../hooks/useServices';
import type { PdfEvent } from '../../../services/media/pdfPage';
import { useTheme } from '../../../theme';

export interface PagePosition {
  pageNumber: number;
  pageCount: number;
}

interface PdfDocumentProps {
  downloadUrl: string;
  label: string;
  onPageChange: (position: PagePosition) => void;
  onError: (message: string) => void;
}

export function PdfDocument({
  onPageChange,
  onError,
  ...viewProps
}: PdfDocumentProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PdfView } = useServices();
  const [isLoading, setIsLoading] = useState(true);

  function handleEvent(event: PdfEvent): void {
    setIsLoading(false);
    if (event.type === 'page') {
      onPageChange(event);
      return;
    }
    console.warn(`The PDF page failed: ${event.message}`);
    onError(
      t(event.type === 'documentError' ? 'media.viewer.pdfUnreadable' : 'media.viewer.pdfFailed'),
    );
  }

  return (
    <>
      <PdfView {...viewProps} backgroundColor={colors.mediaBackground} onEvent={handleEvent} />
      {isLoading && <Spinner color="onMedia" style={StyleSheet.absoluteFill} />}
    </>
  );
}
