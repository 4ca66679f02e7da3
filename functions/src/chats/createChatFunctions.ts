import { messageSchema, toEpochMs } from '@clubroom/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { parseDocument } from '../core/documents';
import type { FunctionExports } from '../core/FunctionExports';
import type { FunctionsContext } from '../core/FunctionsContext';
import { handleMessageWrite } from './handleMessageWrite';

export function createChatFunctions(context: FunctionsContext): FunctionExports {
  return {
    onMessageWritten: onDocumentWritten(
      { document: 'channels/{channelId}/messages/{messageId}', retry: true },
      async ({ data }) => {
        const updateTime = data?.after.updateTime ?? data?.before.updateTime;
        if (data === undefined || updateTime === undefined) return;
        await handleMessageWrite(context, {
          before: parseDocument(data.before, messageSchema),
          after: parseDocument(data.after, messageSchema),
          committedAt: toEpochMs(updateTime),
        });
      },
    ),
  };
}
