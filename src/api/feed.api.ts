import {
  commentSchema,
  MAX_IN_FILTER_SIZE,
  postSchema,
  type Comment,
  type ContentInput,
  type Post,
} from '@clubroom/domain';
import { chunk } from 'es-toolkit';
import { collection, doc, or, query, where, type Firestore, type Query } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createPaginatedList, type ListArgument } from './core/createPaginatedList';
import { createCallableMutation, createRequest } from './core/createRequest';
import { createSubscription } from './core/createSubscription';
import { observeDocument } from './core/observe';
import { createContent, deleteContent, editContent, updateContent } from './feed/writeContent';
import { resetConnection } from './network.api';
import type { MemberArgument } from './StoreServices';

const PAGE_SIZE = 20;

interface PostListArgument extends ListArgument {
  /** Null stands for news, which only the Feed lists. */
  groupIds: readonly (string | null)[];
}

interface SaveRequest<TContent> {
  id: string;
  isEdit: boolean;
  content: TContent;
}

type SavePostRequest = SaveRequest<ContentInput & Pick<Post, 'isPublicPreviewEnabled'>> &
  Pick<Post, 'authorId' | 'groupId'>;
type SaveCommentRequest = SaveRequest<ContentInput> & Pick<Comment, 'authorId' | 'postId'>;

function getPostSources(firestore: Firestore, { groupIds }: PostListArgument): Query[] {
  return chunk(groupIds, MAX_IN_FILTER_SIZE).map((chunkIds) => {
    // An `in` filter does not match null.
    const ids = chunkIds.filter((id) => id !== null);
    const newsFilters = ids.length < chunkIds.length ? [where('groupId', '==', null)] : [];
    const groupFilters = ids.length > 0 ? [where('groupId', 'in', ids)] : [];
    return query(collection(firestore, 'posts'), or(...newsFilters, ...groupFilters));
  });
}

export const feedApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPosts: build.query(
      createPaginatedList({
        schema: postSchema,
        pageSize: PAGE_SIZE,
        getSources: getPostSources,
        getCacheKey: ({ groupIds }) =>
          groupIds.includes(null) ? 'feed' : `groups/${groupIds.join()}/posts`,
      }),
    ),

    getPost: build.query(
      createSubscription({
        observe: (firestore, { postId }: MemberArgument & { postId: string }) =>
          observeDocument(doc(firestore, 'posts', postId), postSchema),
        cache: { getKey: ({ postId }) => `posts/${postId}`, schema: postSchema.nullable() },
      }),
    ),

    getComments: build.query(
      createPaginatedList({
        schema: commentSchema,
        pageSize: PAGE_SIZE,
        getSources: (
          firestore,
          { postId }: ListArgument & { postId: string; groupId: string | null },
        ) => [query(collection(firestore, 'comments'), where('postId', '==', postId))],
        // Losing a group removes the entries that contain its id.
        getCacheKey: ({ postId, groupId }) => `comments/${groupId ?? 'news'}/${postId}`,
      }),
    ),

    /** The lists are live, so only a stalled connection can leave them out of date. */
    refreshPosts: build.mutation(createRequest((services) => resetConnection(services, true))),

    savePost: build.mutation(
      createRequest(({ firebase }, { id, isEdit, content, authorId, groupId }: SavePostRequest) => {
        const reference = doc(firebase.firestore, 'posts', id);
        const fixedFields = { authorId, groupId, isNews: groupId === null, commentCount: 0 };
        return isEdit
          ? editContent(reference, content)
          : createContent(reference, content, fixedFields);
      }),
    ),

    saveComment: build.mutation(
      createRequest(({ firebase }, { id, isEdit, content, ...fixedFields }: SaveCommentRequest) => {
        const reference = doc(firebase.firestore, 'comments', id);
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
        ) => updateContent(doc(firebase.firestore, 'posts', id), { isPublicPreviewEnabled }),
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
