import {
  collections,
  commentSchema,
  MAX_IN_FILTER_SIZE,
  postSchema,
  type Comment,
  type ContentInput,
  type Post,
} from '@clubroom/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { doc, or, query, where, type Query } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createPaginatedList, type ListArgument } from './core/createPaginatedList';
import { createCallableMutation, createRequest } from './core/createRequest';
import { createDocumentSubscription } from './core/createSubscription';
import { createContent, deleteContent, editContent, updateContent } from './core/writeContent';
import { resetConnection } from './network.api';

const PAGE_SIZE = 20;

interface SaveRequest<TContent> {
  id: string;
  isEdit: boolean;
  content: TContent;
}

type SavePostRequest = SaveRequest<ContentInput & Pick<Post, 'isPublicPreviewEnabled'>> &
  Pick<Post, 'authorId' | 'groupId'>;
type SaveCommentRequest = SaveRequest<ContentInput> & Pick<Comment, 'authorId' | 'postId'>;

/** Null among `groupIds` stands for news. */
export function createPostQueries(posts: Query, groupIds: readonly (string | null)[]): Query[] {
  return chunk(groupIds, MAX_IN_FILTER_SIZE).map((chunkIds) => {
    // An `in` filter does not match null.
    const ids = chunkIds.filter((id) => id !== null);
    const newsFilters = ids.length < chunkIds.length ? [where('groupId', '==', null)] : [];
    const groupFilters = ids.length > 0 ? [where('groupId', 'in', ids)] : [];
    return query(posts, or(...newsFilters, ...groupFilters));
  });
}

export const feedApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** A null `groupId` selects the Feed: news and the posts of joined groups. */
    getPosts: build.query(
      createPaginatedList({
        schema: postSchema,
        pageSize: PAGE_SIZE,
        getPath: () => collections.posts.getPath(),
        getQueries: (posts, { groupId }: ListArgument & { groupId: string | null }, account) =>
          createPostQueries(posts, groupId === null ? [null, ...account.groupIds] : [groupId]),
        getCacheKey: ({ groupId }) => groupId ?? 'feed',
      }),
    ),

    getPost: build.query(
      createDocumentSubscription({
        schema: postSchema,
        getPath: ({ postId }: { postId: string }) => collections.posts.getDocumentPath(postId),
        isPersisted: true,
      }),
    ),

    getComments: build.query(
      createPaginatedList({
        schema: commentSchema,
        pageSize: PAGE_SIZE,
        getPath: () => collections.comments.getPath(),
        getQueries: (
          comments,
          { postId }: ListArgument & { postId: string; groupId: string | null },
        ) => [query(comments, where('postId', '==', postId))],
        // A comment has no group id, by which the loss of its group would remove it.
        getPartitionKey: ({ postId, groupId }) => `${groupId ?? 'news'}/${postId}`,
        getCacheKey: () => 'newest',
      }),
    ),

    /** The lists are live, so only a stalled connection can leave them out of date. */
    refreshPosts: build.mutation(createRequest((services) => resetConnection(services, true))),

    savePost: build.mutation(
      createRequest(({ firebase }, { id, isEdit, content, authorId, groupId }: SavePostRequest) => {
        const reference = doc(firebase.firestore, collections.posts.getDocumentPath(id));
        const fixedFields = { authorId, groupId, isNews: groupId === null, commentCount: 0 };
        return isEdit
          ? editContent(reference, content)
          : createContent(reference, content, fixedFields);
      }),
    ),

    saveComment: build.mutation(
      createRequest(({ firebase }, { id, isEdit, content, ...fixedFields }: SaveCommentRequest) => {
        const reference = doc(firebase.firestore, collections.comments.getDocumentPath(id));
        return isEdit
          ? editContent(reference, content)
          : createContent(reference, content, fixedFields);
      }),
    ),

    setPostPreview: build.mutation(
      createRequest(
        (
          { firebase },
          { id, isPublicPreviewEnabled }: Pick<Post, 'id' | 'isPublicPreviewEnabled'>,
        ) =>
          updateContent(doc(firebase.firestore, collections.posts.getDocumentPath(id)), {
            isPublicPreviewEnabled,
          }),
      ),
    ),

    deleteOwnContent: build.mutation(
      createRequest(({ firebase }, { documentPath }: { documentPath: string }) =>
        deleteContent(doc(firebase.firestore, documentPath)),
      ),
    ),

    removeContent: build.mutation(createCallableMutation('removeContent')),
  }),
});
