import type { CallableInput } from '@clubroom/domain';
import { waitForPendingWrites } from 'firebase/firestore';
import type { AppServices } from '../services/AppServices';
import { callFunction } from './core/createRequest';

export async function deleteUploads(
  services: Pick<AppServices, 'firebase'>,
  input: CallableInput<'deleteUploads'>,
): Promise<void> {
  // A save that timed out is still queued in the SDK, and may yet publish these uploads.
  await waitForPendingWrites(services.firebase.firestore);
  await callFunction(services, 'deleteUploads', input);
}
