import { MINUTE_MS } from '@clubroom/domain';
import { noop } from 'es-toolkit';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deviceFileService } from '../../../src/services/device/media/deviceFileService';
import { deviceUploadTransport } from '../../../src/services/device/media/deviceUploadTransport';
import { buildMediaUrl } from '../../builders/attachment';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: { getCachePathAsync: jest.fn(), clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.useFakeTimers();

const SIGNED_URL = 'https://media.example.org/object?signature=1';
const { signal } = new AbortController();
const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync');

function writeFile(file: File, content: string) {
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

function downloadFile(url: string, fileName: string) {
  return deviceFileService.downloadFile({
    url,
    fileName,
    signal,
    onProgress: noop,
    getDownloadUrl: async () => SIGNED_URL,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  downloadFileAsync.mockImplementation(async (_url, destination) =>
    writeFile(destination as File, 'complete'),
  );
});

describe('uploads', () => {
  it('stream from disk by a native PUT with the signed headers', async () => {
    const { uri } = writeFile(new File(Paths.cache, 'DocumentPicker', 'a.pdf'), '12345');
    const readBytes = jest.spyOn(File.prototype, 'bytes');
    const upload = jest
      .spyOn(File.prototype, 'upload')
      .mockImplementation(async (_url, options) => {
        options?.onProgress?.({ bytesSent: 2, totalBytes: 5 });
        return { status: 412, body: '', headers: {} };
      });
    const headers = { 'content-type': 'application/pdf' };
    const onProgress = jest.fn();

    expect(await deviceUploadTransport.getSizeBytes(uri)).toBe(5);
    expect(
      await deviceUploadTransport.putFile({
        uri,
        uploadUrl: SIGNED_URL,
        headers,
        onProgress,
        signal,
      }),
    ).toBe(412);
    expect(upload).toHaveBeenCalledWith(
      SIGNED_URL,
      expect.objectContaining({ httpMethod: 'PUT', headers, signal }),
    );
    expect(onProgress).toHaveBeenCalledWith(2);
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('report a file that the system has purged', async () => {
    await expect(async () =>
      deviceUploadTransport.getSizeBytes(`${Paths.cache.uri}missing`),
    ).rejects.toThrow('file_unreadable');
  });
});

describe('downloads', () => {
  it('stay in the object’s directory whatever the file name', async () => {
    const url = buildMediaUrl();
    const { parentDirectory } = new File(await downloadFile(url, 'notes.txt'));
    for (const fileName of [
      '../../../store.db',
      '/store.db',
      'file:///store.db',
      '..',
      '%2E%2E%2Fa',
    ]) {
      expect(new File(await downloadFile(url, fileName)).parentDirectory.uri).toBe(
        parentDirectory.uri,
      );
    }
  });

  it('reject a reference that is not an object key', async () => {
    await expect(downloadFile('fake://..', 'a.txt')).rejects.toThrow('not_found');
  });

  it('are cached by object, not by name', async () => {
    const url = buildMediaUrl();
    const uri = await downloadFile(url, 'notes.txt');
    expect(await downloadFile(url, 'notes.txt')).toBe(uri);
    expect(downloadFileAsync).toHaveBeenCalledTimes(1);
    expect(await downloadFile(buildMediaUrl(), 'notes.txt')).not.toBe(uri);
  });

  it('restart after an interruption instead of returning the partial file', async () => {
    const url = buildMediaUrl();
    downloadFileAsync.mockImplementationOnce(async (_url, destination) => {
      writeFile(destination as File, 'comp');
      throw new Error('connection reset');
    });
    await expect(downloadFile(url, 'notes.txt')).rejects.toThrow('download_failed');
    expect(await new File(await downloadFile(url, 'notes.txt')).text()).toBe('complete');
  });

  it('fail if the server stops sending', async () => {
    downloadFileAsync.mockReturnValueOnce(new Promise(noop));
    const onRejected = jest.fn();
    downloadFile(buildMediaUrl(), 'notes.txt').catch(onRejected);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'download_failed' }));
  });

  it('are cleared separately from the files of drafts', async () => {
    const downloaded = new File(await downloadFile(buildMediaUrl(), 'notes.txt'));
    const pickedFile = writeFile(new File(Paths.cache, 'ImagePicker', 'a.jpg'), 'photo');
    await deviceFileService.clearDownloads();
    expect([downloaded.exists, pickedFile.exists]).toEqual([false, true]);
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});

describe('openFile', () => {
  const file = { uri: 'file:///cache/a.doc', fileName: 'a.doc', mime: 'application/msword' };
  const contentUri = 'content://provider/a.doc';
  beforeAll(() => Object.defineProperty(File.prototype, 'contentUri', { get: () => contentUri }));

  it.each([
    ['application/msword', 'application/msword'],
    ['application/octet-stream', undefined],
  ])('opens %s by ACTION_VIEW on Android and in the share sheet on iOS', async (mime, type) => {
    await deviceFileService.openFile({ ...file, mime });
    const isAndroid = Platform.OS === 'android';
    expect(jest.mocked(startActivityAsync).mock.calls).toEqual(
      isAndroid ? [['android.intent.action.VIEW', { data: contentUri, type, flags: 1 }]] : [],
    );
    expect(shareAsync).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  });

  it('opens generated text, such as a contact card, in the same way', async () => {
    const mime = 'text/x-vcard';
    await deviceFileService.openTextFile({ fileName: 'Ada.vcf', mime, text: 'BEGIN:VCARD' });
    const isAndroid = Platform.OS === 'android';
    expect(await new File(Paths.cache, 'Downloads', 'exports', 'Ada.vcf').text()).toBe(
      'BEGIN:VCARD',
    );
    expect(isAndroid ? startActivityAsync : shareAsync).toHaveBeenCalledWith(
      expect.any(String),
      expect.objectContaining(isAndroid ? { type: mime } : { mimeType: mime }),
    );
  });

  it('shares a file that no installed app opens', async () => {
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found'));
    await deviceFileService.openFile(file);
    expect(shareAsync).toHaveBeenCalledWith(file.uri, expect.anything());
  });
});

it('shares generated text as a named file', async () => {
  await deviceFileService.shareTextFile({
    fileName: 'members.csv',
    mime: 'text/csv',
    text: 'Renée',
  });
  const [uri = '', options] = jest.mocked(shareAsync).mock.lastCall ?? [];
  expect(new File(uri).name).toBe('members.csv');
  expect(await new File(uri).text()).toBe('Renée');
  expect(options).toMatchObject({ mimeType: 'text/csv' });
});

it.each([
  ['/cache/images/1', 'file:///cache/images/1'],
  [null, null],
])('converts the image cache path %s to %s', async (path, expected) => {
  jest.mocked(Image.getCachePathAsync).mockResolvedValue(path);
  expect(await deviceFileService.findCachedImage(buildMediaUrl())).toBe(expected);
});
