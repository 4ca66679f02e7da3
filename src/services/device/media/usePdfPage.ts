import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import viewerAsset from '../../../../assets/generated/pdf-viewer.html';
import type { PdfViewProps } from '../../media/MediaServices';
import { createPdfPage } from '../../media/pdfPage';

/** Returns the HTML that displays `downloadUrl`, or null while the bundled page loads. */
export function usePdfPage(
  { downloadUrl, backgroundColor, onEvent }: PdfViewProps,
  readText: (uri: string) => Promise<string>,
): string | null {
  const [viewerHtml, setViewerHtml] = useState<string | null>(null);
  const reportError = useEffectEvent((error: unknown) =>
    onEvent({ type: 'error', message: String(error) }),
  );

  useEffect(() => {
    Asset.fromModule(viewerAsset)
      .downloadAsync()
      .then((asset) => readText(asset.localUri ?? asset.uri))
      .then(setViewerHtml, (error: unknown) => reportError(error));
  }, [readText]);

  return useMemo(
    () => viewerHtml && createPdfPage(viewerHtml, { downloadUrl, backgroundColor }),
    [viewerHtml, downloadUrl, backgroundColor],
  );
}
