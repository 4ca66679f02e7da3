import { PROJECT_ID } from '../endpoints/endpoints';
import { endpoints } from '../endpoints/nodeEndpoints';
import { sendRequest } from '../server/sendRequest';

const PROJECT_PATH = `emulator/v1/projects/${PROJECT_ID}`;

/** Deletes every document and auth user. Call it inside `runWithoutTriggers`. */
export async function clearEmulatorData(): Promise<void> {
  await Promise.all([
    sendRequest(
      'DELETE',
      `${endpoints.firestoreUrl}/${PROJECT_PATH}/databases/(default)/documents`,
    ),
    sendRequest('DELETE', `${endpoints.authUrl}/${PROJECT_PATH}/accounts`),
  ]);
}
