import { useEffect, useRef, type ReactElement } from 'react';
import { usePdfPage } from '../../../src/services/device/media/usePdfPage';
import type { PdfViewProps } from '../../../src/services/media/MediaServices';
import { parsePdfEvent } from '../../../src/services/media/pdfPage';

const FRAME_STYLE = { flex: 1, border: 0 };
/** Stands in for the object that react-native-webview injects. */
const BRIDGE_SCRIPT = `<script>ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') }</script>`;

async function readViewerHtml(uri: string): Promise<string> {
  return `${await (await fetch(uri)).text()}${BRIDGE_SCRIPT}`;
}

/** Shows the same bundled page as the phone's WebView. */
export function BrowserPdfView(props: PdfViewProps): ReactElement | null {
  const { label, onEvent } = props;
  const frameRef = useRef<HTMLIFrameElement>(null);
  const html = usePdfPage(props, readViewerHtml);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<string>): void {
      if (source === frameRef.current?.contentWindow) onEvent(parsePdfEvent(data));
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onEvent]);

  if (html === null) return null;
  return (
    <iframe
      ref={frameRef}
      title={label}
      sandbox="allow-scripts"
      srcDoc={html}
      style={FRAME_STYLE}
    />
  );
}
