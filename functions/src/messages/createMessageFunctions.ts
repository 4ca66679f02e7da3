import { reactionSchema } from '@clubroom/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { parseDocument } from '../core/documents';
import type { FunctionExports } from '../core/FunctionExports';
import type { FunctionsContext } from '../core/FunctionsContext';
import { updateReactionCounts } from './updateReactionCounts';

export function createMessageFunctions(context: FunctionsContext): FunctionExports {
  return {
    onReactionWritten: onDocumentWritten(
      { document: 'channels/{channelId}/reactions/{reactionId}', retry: true },
      async ({ data, params }) => {
        const reaction =
          parseDocument(data?.after, reactionSchema) ?? parseDocument(data?.before, reactionSchema);
        if (reaction) await updateReactionCounts(context, params.channelId, reaction.messageId);
      },
    ),
  };
}
