import type { StoreServices } from '../api/StoreServices';

/** Deletes each of `pickedFileIds` that no record refers to, ignoring those of `memberId`. Never rejects. */
export async function deleteUnreferencedFiles(
  { durableStorage, files }: StoreServices,
  memberId: string | null,
  pickedFileIds: string[],
): Promise<void> {
  try {
    const otherRecords = await durableStorage.readOtherMembersJson(memberId);
    await files.deletePickedFiles(
      pickedFileIds.filter((fileId) => !otherRecords.some((json) => json.includes(fileId))),
    );
  } catch (error) {
    console.warn('Cannot delete the picked files', error);
  }
}

/** Never rejects, so that a file system error cannot keep a member's records on the device. */
export async function listPickedFileIds({ files }: StoreServices): Promise<string[]> {
  try {
    return await files.listPickedFileIds();
  } catch (error) {
    console.warn('Cannot list the picked files', error);
    return [];
  }
}

/**
 * Removes the records of `memberId`, and each of `pickedFileIds` (default: all) that no other member's
 * record refers to. Records are removed last, because they trigger the retry of an interrupted run.
 */
export async function clearDurableData(
  services: StoreServices,
  memberId: string,
  pickedFileIds?: string[],
): Promise<void> {
  const fileIds = pickedFileIds ?? (await listPickedFileIds(services));
  await deleteUnreferencedFiles(services, memberId, fileIds);
  await services.durableStorage.clear(memberId);
}
