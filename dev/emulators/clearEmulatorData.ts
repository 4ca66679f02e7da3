import { retry } from 'es-toolkit';
import { PROJECT_ID } from '../endpoints/endpoints';
import { endpoints } from '../endpoints/nodeEndpoints';
import { sendRequest } from '../server/sendRequest';

const PROJECT_PATH = `emulator/v1/projects/${PROJECT_ID}`;

/** Deletes every document and auth user. Call it inside `runWithoutTriggers`. */
export async function clearEmulatorData(): Promise<void> {
  const documentsUrl = `${endpoints.firestoreUrl}/${PROJECT_PATH}/databases/(default)/documents`;
  // The emulator returns 500 when it notifies a listener whose process has exited.
  await retry(() => sendRequest('DELETE', documentsUrl), 20);
  await sendRequest('DELETE', `${endpoints.authUrl}/${PROJECT_PATH}/accounts`);
}
