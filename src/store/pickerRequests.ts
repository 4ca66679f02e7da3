import { attachmentSchema, type AttachmentKind } from '@clubroom/domain';
import { z } from 'zod';
import { selectSession } from '../reducers/session.reducer';
import type { PickedFile } from '../services/media/LocalFile';
import type { AppThunk } from './storeTypes';

const COLLECTION = 'pickerRequests';
/** Only one picker is open at a time. */
const RECORD_ID = 'latest';

const pickerRequestSchema = z.object({ formKey: z.string(), kind: attachmentSchema.shape.kind });

function logStorageError(error: unknown): void {
  console.warn(`Cannot update ${COLLECTION}/${RECORD_ID}`, error);
}

/** Runs `pickFiles`, and keeps `request` on the device until it settles. */
export function runPicker(
  request: z.infer<typeof pickerRequestSchema>,
  pickFiles: () => Promise<PickedFile[]>,
): AppThunk<Promise<PickedFile[]>> {
  return async (_dispatch, getState, { durableStorage }) => {
    const { memberId } = selectSession(getState());
    if (memberId === null) return pickFiles();
    await durableStorage.write(memberId, COLLECTION, RECORD_ID, request).catch(logStorageError);
    try {
      return await pickFiles();
    } finally {
      durableStorage.remove(memberId, COLLECTION, RECORD_ID).catch(logStorageError);
    }
  };
}

/** Returns, once, the result of a `runPicker` call for `formKey` that never settled. */
export function takePendingPickerResult(
  formKey: string,
): AppThunk<Promise<{ kind: AttachmentKind; files: PickedFile[] } | null>> {
  return async (_dispatch, getState, { durableStorage, mediaPicker }) => {
    const files = await mediaPicker.getPendingFiles();
    const { memberId } = selectSession(getState());
    if (files.length === 0 || memberId === null) return null;
    const requests = await durableStorage.readAll(memberId, COLLECTION, pickerRequestSchema);
    const request = requests[RECORD_ID];
    if (request?.formKey !== formKey) return null;
    await durableStorage.remove(memberId, COLLECTION, RECORD_ID);
    return { kind: request.kind, files };
  };
}
