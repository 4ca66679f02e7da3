import { commentSchema, postSchema } from '@clubroom/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { removeContent } from '../content/removeContent';
import { createCallable } from '../core/createCallable';
import { parseDocument } from '../core/documents';
import type { FunctionExports } from '../core/FunctionExports';
import type { FunctionsContext } from '../core/FunctionsContext';
import { handleCommentWrite } from './handleCommentWrite';
import { handlePostWrite } from './handlePostWrite';

export function createFeedFunctions(context: FunctionsContext): FunctionExports {
  return {
    removeContent: createCallable(context, 'removeContent', removeContent),
    // News is pushed to the whole organization.
    onPostWritten: onDocumentWritten(
      { document: 'posts/{postId}', retry: true, timeoutSeconds: 300, memory: '1GiB' },
      ({ data }) =>
        handlePostWrite(
          context,
          parseDocument(data?.before, postSchema),
          parseDocument(data?.after, postSchema),
        ),
    ),
    onCommentWritten: onDocumentWritten(
      { document: 'comments/{commentId}', retry: true },
      ({ data }) =>
        handleCommentWrite(
          context,
          parseDocument(data?.before, commentSchema),
          parseDocument(data?.after, commentSchema),
        ),
    ),
  };
}
