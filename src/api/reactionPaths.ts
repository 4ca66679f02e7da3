import { collections, isDocumentOf } from '@clubroom/domain';

interface ReactionScope {
  collectionPath: string;
  /** The field of a reaction that holds `contentId`. */
  idField: 'postId' | 'commentId' | 'messageId';
  contentId: string;
  getDocumentPath: (memberId: string) => string;
}

/** Locates the reactions to the post, comment or message at `documentPath`. */
export function getReactionScope(documentPath: string): ReactionScope {
  const { comments, feedReactions, reactions } = collections;
  const [, id = '', , messageId] = documentPath.split('/');
  return messageId === undefined
    ? {
        collectionPath: feedReactions.getPath(),
        idField: isDocumentOf(comments, documentPath) ? 'commentId' : 'postId',
        contentId: id,
        getDocumentPath: (memberId) => feedReactions.getDocumentPath(id, memberId),
      }
    : {
        collectionPath: reactions.getPath(id),
        idField: 'messageId',
        contentId: messageId,
        getDocumentPath: (memberId) => reactions.getDocumentPath(id, messageId, memberId),
      };
}
