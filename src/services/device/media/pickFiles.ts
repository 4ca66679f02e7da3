import { normalizeMime, sanitizeFileName } from '@clubroom/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FileService } from '../../media/FileService';

export const pickFiles: FileService['pickFiles'] = async ({ mimeTypes, isMultiple } = {}) => {
  const { assets } = await getDocumentAsync({
    type: mimeTypes,
    multiple: isMultiple,
    base64: false,
    // Metadata is erased in place, so `uri` must never be the member's original.
    copyToCacheDirectory: true,
  });
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    fileName: sanitizeFileName(asset.name),
    mime: normalizeMime(asset.mimeType),
    sizeBytes: asset.size ?? new File(asset.uri).size,
  }));
};
