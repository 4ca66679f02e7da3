import type { StoreServices } from '../api/StoreServices';

/**
 * Removes the records of `memberId`, and each of `pickedFileIds` (default: all) that no other member's
 * record refers to. Records are removed last, because they trigger the retry of an interrupted run.
 */
export async function clearDurableData(
  { durableStorage, files }: StoreServices,
  memberId: string,
  pickedFileIds?: string[],
): Promise<void> {
  try {
    const fileIds = pickedFileIds ?? (await files.listPickedFileIds());
    const otherRecords = await durableStorage.readOtherMembersJson(memberId);
    await files.deletePickedFiles(
      fileIds.filter((fileId) => !otherRecords.some((json) => json.includes(fileId))),
    );
  } catch (error) {
    console.warn('Cannot delete the picked files; they stay until the next sign-out', error);
  }
  await durableStorage.clear(memberId);
}
