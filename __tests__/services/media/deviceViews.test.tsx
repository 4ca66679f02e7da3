import { MAX_FILE_SIZE_BYTES } from '@clubroom/domain';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { noop } from 'es-toolkit';
import { createRef } from 'react';
import { DeviceCameraPreview } from '../../../src/services/device/media/DeviceCameraPreview';
import { DevicePdfView } from '../../../src/services/device/media/DevicePdfView';
import type { CameraHandle } from '../../../src/services/media/MediaServices';

jest.mock('../../../assets/generated/pdf-viewer.html', () => 1);
jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));

const AUDIO_BITRATE = 256_000;

it('records 3 minutes within the file size limit', async () => {
  const file = new File(Paths.cache, 'recording.mov');
  file.write('1234');
  const recordAsync = jest
    .spyOn(CameraView.prototype, 'recordAsync')
    .mockResolvedValue({ uri: file.uri });
  const cameraRef = createRef<CameraHandle>();
  render(<DeviceCameraPreview ref={cameraRef} facing="front" onReady={noop} onError={noop} />);

  expect(await cameraRef.current?.recordVideo()).toMatchObject({
    uri: file.uri,
    fileName: 'video.mov',
    sizeBytes: 4,
  });
  const [options] = recordAsync.mock.lastCall ?? [];
  expect(options).toMatchObject({ maxDuration: 180, codec: 'avc1' });
  expect(options?.maxFileSize).toBeLessThan(MAX_FILE_SIZE_BYTES);
  const { props } = screen.UNSAFE_getByType(CameraView);
  expect(props).toMatchObject({ mode: 'video', facing: 'front' });
  expect(options?.maxFileSize).toBeGreaterThan(((props.videoBitrate + AUDIO_BITRATE) * 180) / 8);
});

it('opens a PDF in the bundled page, with no file access and no navigation', async () => {
  const page = new File(Paths.cache, 'pdf-viewer.html');
  page.write('<!doctype html>');
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue({ downloadAsync: async () => ({ localUri: page.uri }) } as Asset);
  const onEvent = jest.fn();
  render(
    <DevicePdfView
      downloadUrl="https://media.example.org/a?b=</script>"
      backgroundColor="black"
      label="Agenda.pdf"
      onEvent={onEvent}
    />,
  );

  const webView = await screen.findByLabelText('Agenda.pdf');
  const { source, allowFileAccess, onShouldStartLoadWithRequest } = webView.props;
  expect(source.baseUrl).toBe('https://media.example.org/');
  expect(source.html).toMatch(/^<!doctype html><script>openPdf\([^<]+\)<\/script>$/);
  expect(allowFileAccess).toBeUndefined();
  expect(onShouldStartLoadWithRequest({ url: source.baseUrl })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://media.example.org/page.html' })).toBe(false);

  const event = { type: 'page', pageNumber: 2, pageCount: 3 };
  fireEvent(webView, 'message', { nativeEvent: { data: JSON.stringify(event) } });
  fireEvent(webView, 'renderProcessGone');
  expect(onEvent.mock.calls).toMatchObject([[event], [{ type: 'error' }]]);
});
