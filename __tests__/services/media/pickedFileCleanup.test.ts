import { configureStore } from '@reduxjs/toolkit';
import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { isMemberDeleted } from '../../../src/api/session.api';
import type { StoreServices } from '../../../src/api/StoreServices';
import { rootReducer } from '../../../src/reducers';
import { memberChanged } from '../../../src/reducers/session.reducer';
import { deviceFileService } from '../../../src/services/device/media/deviceFileService';
import { DurableStorage } from '../../../src/services/storage/DurableStorage';
import { OfflineCache } from '../../../src/services/storage/OfflineCache';
import { clearDeletedMembers } from '../../../src/store/clearDeletedMembers';
import { signOut } from '../../../src/store/signOut';
import { buildAttachment } from '../../builders/attachment';
import { buildServices, createMemoryStorage } from '../../builders/services';

jest.mock('../../../src/api/session.api', () => ({
  endAuthSession: jest.fn(),
  isMemberDeleted: jest.fn(async (_services, memberId) => memberId === 'deleted'),
}));

function createPickedFile(directoryName: string, extension = 'jpg'): File {
  const file = new File(Paths.cache, directoryName, `${randomUUID()}.${extension}`);
  file.create({ intermediates: true });
  return file;
}

function createDevice(signedInId: string | null) {
  const storage = createMemoryStorage();
  const durableStorage = new DurableStorage(storage, deviceFileService);
  const extraArgument: StoreServices = {
    ...buildServices({ storage, files: deviceFileService }),
    durableStorage,
    offlineCache: new OfflineCache(storage),
  };
  const { dispatch } = configureStore({
    reducer: rootReducer,
    middleware: (getDefault) => getDefault({ thunk: { extraArgument } }),
  });
  dispatch(memberChanged(signedInId));

  async function attachFile(memberId: string, collection: string, file: File, localUri = file.uri) {
    const attachments = [{ ...buildAttachment(), localUri }];
    await durableStorage.write(memberId, collection, randomUUID(), { attachments });
    return file;
  }

  return { dispatch, storage, durableStorage, attachFile };
}

test.each([
  ['sign-out', 'member', 'member', signOut],
  ['deletion', 'deleted', 'other', clearDeletedMembers],
])(
  '%s removes the member’s files and keeps another’s',
  async (_cause, memberId, signedInId, clearData) => {
    const { dispatch, durableStorage, attachFile } = createDevice(signedInId);
    const ownFiles = [
      await attachFile(memberId, 'drafts', createPickedFile('ImagePicker')),
      await attachFile(memberId, 'outbox', createPickedFile('DocumentPicker')),
      createPickedFile('Camera'),
      createPickedFile('ImageManipulator'),
    ];
    const otherFiles = [
      await attachFile('other', 'drafts', createPickedFile('ImagePicker')),
      await attachFile('other', 'outbox', createPickedFile('Camera')),
    ];

    await dispatch(clearData());

    expect(ownFiles.map(({ exists }) => exists)).toEqual([false, false, false, false]);
    expect(otherFiles.map(({ exists }) => exists)).toEqual([true, true]);
    expect(await durableStorage.listMemberIds()).toEqual(['other']);
  },
);

test('keeps a file whose stored URI has another path prefix and encoding', async () => {
  const { dispatch, attachFile } = createDevice('member');
  const file = createPickedFile('DocumentPicker', 'c++');
  const localUri = `file:///private/var/DocumentPicker/${encodeURIComponent(file.name)}`;
  await attachFile('other', 'drafts', file, localUri);
  await dispatch(signOut());
  expect(file.exists).toBe(true);
});

test('keeps a file that the signed-in member creates during the deletion check', async () => {
  const { dispatch, attachFile } = createDevice('other');
  const files = [await attachFile('deleted', 'drafts', createPickedFile('ImagePicker'))];
  jest.mocked(isMemberDeleted).mockImplementationOnce(async () => {
    files.push(createPickedFile('ImageManipulator'));
    return true;
  });
  await dispatch(clearDeletedMembers());
  expect(files.map(({ exists }) => exists)).toEqual([false, true]);
});

test('removes the records but no file if another member’s record is unreadable', async () => {
  const { dispatch, storage, durableStorage, attachFile } = createDevice('member');
  await attachFile('member', 'drafts', createPickedFile('ImagePicker'));
  const otherFile = await attachFile('other', 'drafts', createPickedFile('ImagePicker'));
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('database is locked'));

  await dispatch(signOut());

  expect(otherFile.exists).toBe(true);
  expect(await durableStorage.listMemberIds()).toEqual(['other']);
});

test('removes the files of a member who was deleted without a record', async () => {
  const { dispatch, attachFile } = createDevice(null);
  const sentFile = createPickedFile('ImagePicker');
  const otherFile = await attachFile('other', 'drafts', createPickedFile('ImagePicker'));
  await dispatch(clearDeletedMembers());
  expect([sentFile.exists, otherFile.exists]).toEqual([false, true]);
});

test('removes a deleted member’s records if the files cannot be listed', async () => {
  const { dispatch, durableStorage, attachFile } = createDevice('other');
  await attachFile('deleted', 'drafts', createPickedFile('ImagePicker'));
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(deviceFileService, 'listPickedFileIds').mockRejectedValueOnce(new Error('I/O error'));
  await dispatch(clearDeletedMembers());
  expect(await durableStorage.listMemberIds()).toEqual([]);
});

test('a stored file URI from before an iOS update resolves to the file in the new container', () => {
  const file = createPickedFile('ImagePicker');
  const storedUri = `file:///var/mobile/Containers/Data/Application/OLD/Library/Caches/ImagePicker/${file.name}`;
  expect(deviceFileService.resolveStoredUri(storedUri)).toBe(file.uri);
  expect(deviceFileService.resolveStoredUri('content://media/Camera/1')).toBe(
    'content://media/Camera/1',
  );
});
