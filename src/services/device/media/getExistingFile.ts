import { DomainError } from '@clubroom/domain';
import { File } from 'expo-file-system';

/** Throws `file_unreadable` if the system has purged `uri` from the cache since it was picked. */
export function getExistingFile(uri: string): File {
  const file = new File(uri);
  if (!file.exists) throw new DomainError('file_unreadable', `${uri} does not exist`);
  return file;
}
