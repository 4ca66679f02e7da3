import type { PushResult, PushSender } from '../../functions/src/services/PushSender';
import { endpoints } from '../endpoints/nodeEndpoints';
import { sendRequest } from '../server/sendRequest';

export const fakePushSender: PushSender = {
  send: async (notifications) => {
    const response = await sendRequest(
      'POST',
      `${endpoints.devServerUrl}/push/notifications`,
      notifications,
    );
    return (await response.json()) as PushResult;
  },
};
