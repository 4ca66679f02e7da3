import { BINARY_MIME, DomainError, parseMediaUrl, sanitizeFileName } from '@clubroom/domain';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileService, TextFile } from '../../media/FileService';
import { withStallTimeout } from '../../media/withStallTimeout';
import { getExistingFile } from './getExistingFile';
import { pickFiles } from './pickFiles';

const DOWNLOAD_DIRECTORY_NAME = 'Downloads';
/** The pickers, the recorders and the image encoder write to these cache directories. */
const PICKED_DIRECTORY_NAMES = [
  'Audio',
  'Camera',
  'DocumentPicker',
  'ExpoAudio',
  'ImageManipulator',
  'ImagePicker',
];
const PICKED_FILE_PATTERN = new RegExp(`^file:.*/((?:${PICKED_DIRECTORY_NAMES.join('|')})/.+)$`);
/** `sanitizeFileName` never returns a leading dot, so this name cannot collide. */
const PARTIAL_FILE_NAME = '.partial';
const FLAG_GRANT_READ_URI_PERMISSION = 1;

function createCacheFile(directoryName: string, fileName: string): File {
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME, directoryName);
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, sanitizeFileName(fileName));
}

function writeTextFile({ text, fileName, mime }: TextFile): Parameters<FileService['openFile']>[0] {
  const file = createCacheFile('exports', fileName);
  file.write(text);
  return { uri: file.uri, fileName, mime };
}

function listPickedFiles(): (File | Directory)[] {
  return PICKED_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
    .filter(({ exists }) => exists)
    .flatMap((directory) => directory.list());
}

/** Each library names its copy `<uuid>.<extension>`. The rest of a URI has no canonical form. */
function getPickedFileId({ name }: File | Directory): string {
  return name.replace(/\..*/, '');
}

const shareFile: FileService['shareFile'] = ({ uri, fileName, mime }) =>
  shareAsync(uri, { mimeType: mime, dialogTitle: fileName });

/** The share sheet of iOS lists the apps that open a file, but Android's only those that send it. */
const openFile: FileService['openFile'] = async (file) => {
  if (Platform.OS !== 'android') return shareFile(file);
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(file.uri).contentUri,
      // Without a type, the file provider derives one from the extension.
      type: file.mime === BINARY_MIME ? undefined : file.mime,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    // No installed app opens this type.
    await shareFile(file);
  }
};

export const deviceFileService: FileService = {
  pickFiles,
  openFile,
  shareFile,
  readBytes: async (uri) => getExistingFile(uri).bytes(),

  async downloadFile({ url, getDownloadUrl, fileName, onProgress, signal }) {
    const object = parseMediaUrl(url);
    if (object === null) throw new DomainError('not_found', `url ${url} is not a media reference`);
    const file = createCacheFile(object.objectKey.replaceAll('/', '_'), fileName);
    if (file.exists) return file.uri;

    // Android leaves an interrupted download at its destination, where it would pass as complete.
    const partialFile = new File(file.parentDirectory, PARTIAL_FILE_NAME);
    const downloadUrl = await getDownloadUrl();
    await withStallTimeout(
      (transferSignal, reportProgress) =>
        File.downloadFileAsync(downloadUrl, partialFile, {
          idempotent: true,
          signal: transferSignal,
          onProgress({ bytesWritten }) {
            reportProgress();
            onProgress(bytesWritten);
          },
        }),
      signal,
    ).catch((error: unknown) => {
      throw new DomainError('download_failed', String(error));
    });
    await partialFile.move(file);
    return file.uri;
  },

  openTextFile: async (file) => openFile(writeTextFile(file)),
  shareTextFile: async (file) => shareFile(writeTextFile(file)),

  async findCachedImage(url) {
    const path = await Image.getCachePathAsync(url);
    return path && `file://${path}`;
  },

  async clearDownloads() {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },

  // iOS moves the app's container at each update.
  resolveStoredUri(uri) {
    const relativePath = PICKED_FILE_PATTERN.exec(uri)?.[1];
    return relativePath ? `${Paths.cache.uri.replace(/\/$/, '')}/${relativePath}` : uri;
  },

  listPickedFileIds: () => Promise.resolve(listPickedFiles().map(getPickedFileId)),

  deletePickedFiles(fileIds) {
    for (const file of listPickedFiles()) {
      if (fileIds.includes(getPickedFileId(file))) file.delete();
    }
    return Promise.resolve();
  },
};
