import { normalizeMime, sanitizeFileName } from '@clubroom/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileService } from '../../media/FileService';

/** iOS imports each document to `tmp/<bundle id>-Inbox`, which the library copies and leaves. */
function deleteImportedCopies(): void {
  if (Platform.OS !== 'ios') return;
  try {
    const temporaryDirectory = new Directory(Paths.join(Paths.cache, '..', '..', 'tmp'));
    if (!temporaryDirectory.exists) return;
    for (const entry of temporaryDirectory.list()) {
      if (entry instanceof Directory && entry.name.endsWith('-Inbox'))
        for (const file of entry.list()) file.delete();
    }
  } catch (error) {
    console.warn('Cannot delete the imported documents', error);
  }
}

export const pickFiles: FileService['pickFiles'] = async ({ mimeTypes, isMultiple } = {}) => {
  const { assets } = await getDocumentAsync({
    type: mimeTypes,
    multiple: isMultiple,
    base64: false,
    // Metadata is erased in place, so `uri` must never be the member's original.
    copyToCacheDirectory: true,
  });
  deleteImportedCopies();
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    fileName: sanitizeFileName(asset.name),
    mime: normalizeMime(asset.mimeType),
    sizeBytes: asset.size ?? new File(asset.uri).size,
  }));
};
