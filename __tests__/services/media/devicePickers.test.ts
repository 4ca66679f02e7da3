import { requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { devicePermissionService } from '../../../src/services/device/media/devicePermissionService';
import { expoMediaPicker } from '../../../src/services/device/media/expoMediaPicker';
import { pickFiles } from '../../../src/services/device/media/pickFiles';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-calendar/legacy', () => ({ requestCalendarPermissionsAsync: jest.fn() }));
jest.mock('expo-camera', () => ({
  Camera: {
    requestCameraPermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const CANCELLATION = { canceled: true, assets: null } as const;

beforeEach(() => jest.resetAllMocks());

it('limits the library selection, and returns nothing after a cancellation', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(CANCELLATION);
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLATION);
  expect(await expoMediaPicker.pickPhotos('library', 3)).toEqual([]);
  expect(await pickFiles()).toEqual([]);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: 3,
    }),
  );
});

it('offers the square crop, and completes a capture that has no name, type or size', async () => {
  const file = new File(Paths.cache, 'capture');
  file.write('123');
  jest.mocked(launchCameraAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, width: 1, height: 1, fileName: null }],
  });
  expect(await expoMediaPicker.pickProfilePhoto('camera')).toEqual([
    { uri: file.uri, fileName: 'photo.jpg', mime: 'image/jpeg', sizeBytes: 3 },
  ]);
  expect(launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsEditing: true, aspect: [1, 1] }),
  );
});

it('keeps the result that outlived its activity until the next picker opens', async () => {
  jest
    .mocked(getPendingResultAsync)
    .mockResolvedValue(null)
    .mockResolvedValueOnce({
      canceled: false,
      assets: [{ uri: 'file:///a.jpg', width: 1, height: 1, fileSize: 3 }],
    });
  const { getPendingFiles, pickPhotos } = expoMediaPicker;
  const files = [{ uri: 'file:///a.jpg', fileName: 'photo.jpg', mime: 'image/jpeg', sizeBytes: 3 }];
  expect(await Promise.all([getPendingFiles(), getPendingFiles()])).toEqual([files, files]);

  jest.mocked(launchCameraAsync).mockResolvedValue(CANCELLATION);
  await pickPhotos('camera', 1);
  expect(await getPendingFiles()).toEqual([]);
});

it('requests a copy of a document, because its metadata is erased in place', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLATION);
  await pickFiles();
  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ copyToCacheDirectory: true }),
  );
});

it('deletes the copy of a document that iOS imports, and no other temporary file', async () => {
  const temporaryUri = Paths.join(Paths.cache, '..', '..', 'tmp');
  const importedFile = new File(temporaryUri, 'org.example.app-Inbox', 'members.csv');
  const otherFile = new File(temporaryUri, 'uploads', 'body');
  for (const file of [importedFile, otherFile]) file.create({ intermediates: true });
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a', name: 'members.csv', size: 7, lastModified: 0 }],
  });

  expect(await pickFiles()).toHaveLength(1);

  expect(importedFile.exists).toBe(Platform.OS !== 'ios');
  expect(otherFile.exists).toBe(true);
});

it('sanitizes the name and type of a picked document', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a', name: 'a/b.dat', size: 7, lastModified: 0 }],
  });
  expect(await pickFiles()).toEqual([
    { uri: 'file:///a', fileName: 'a_b.dat', mime: 'application/octet-stream', sizeBytes: 7 },
  ]);
});

it.each([
  ['camera', Camera.requestCameraPermissionsAsync],
  ['microphone', Camera.requestMicrophonePermissionsAsync],
  ['calendar', requestCalendarPermissionsAsync],
  ['notifications', requestPermissionsAsync],
] as const)('requests the %s permission from its module', async (kind, requestPermission) => {
  (requestPermission as jest.Mock)
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValueOnce({ granted: true });
  expect(await devicePermissionService.request(kind)).toBe('denied');
  expect(await devicePermissionService.request(kind)).toBe('granted');
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads %j as %s without a prompt', async (response, expected) => {
  (getPermissionsAsync as jest.Mock).mockResolvedValue(response);
  expect(await devicePermissionService.getStatus('notifications')).toBe(expected);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});
