import { File } from 'expo-file-system';
import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { PdfViewProps } from '../../media/MediaServices';
import { parsePdfEvent } from '../../media/pdfPage';
import { usePdfPage } from './usePdfPage';

function readText(uri: string): Promise<string> {
  return new File(uri).text();
}

export function DevicePdfView(props: PdfViewProps): ReactElement | null {
  const { downloadUrl, backgroundColor, label, onEvent } = props;
  const html = usePdfPage(props, readText);
  if (html === null) return null;

  // With the storage server's origin, the page needs neither CORS nor access to the app's files.
  const baseUrl = `${new URL(downloadUrl).origin}/`;
  const reportError = (message: string): void => onEvent({ type: 'error', message });

  return (
    <WebView
      accessibilityLabel={label}
      style={{ backgroundColor }}
      source={{ html, baseUrl }}
      // A URL outside this list would be passed to Linking instead of the handler below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === baseUrl || url === 'about:blank'}
      onMessage={({ nativeEvent }) => onEvent(parsePdfEvent(nativeEvent.data))}
      onError={({ nativeEvent }) => reportError(nativeEvent.description)}
      onRenderProcessGone={() => reportError('The render process is gone')}
      onContentProcessDidTerminate={() => reportError('The content process terminated')}
      incognito
    />
  );
}
