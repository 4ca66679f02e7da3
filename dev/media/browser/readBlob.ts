import { DomainError } from '@clubroom/domain';

/** Throws `file_unreadable` for an object URL from before the page was reloaded. */
export async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri).catch((error: unknown) => {
    throw new DomainError('file_unreadable', String(error));
  });
  return response.blob();
}
