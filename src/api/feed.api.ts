import {
  collections,
  commentSchema,
  postSchema,
  type Comment,
  type ContentInput,
  type Post,
} from '@clubroom/domain';
import { collection, doc, query, where } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createPaginatedList, type ListArgument } from './core/createPaginatedList';
import { createCallableMutation, createRequest } from './core/createRequest';
import { createSubscription } from './core/createSubscription';
import { observeDocument } from './core/observe';
import { createContent, deleteContent, editContent, updateContent } from './core/writeContent';
import { getPostSources } from './feed/getPostSources';
import { resetConnection } from './network.api';
import type { MemberArgument } from './StoreServices';

const PAGE_SIZE = 20;

interface SaveRequest<TContent> {
  id: string;
  isEdit: boolean;
  content: TContent;
}

type SavePostRequest = SaveRequest<ContentInput & Pick<Post, 'isPublicPreviewEnabled'>> &
  Pick<Post, 'authorId' | 'groupId'>;
type SaveCommentRequest = SaveRequest<ContentInput> & Pick<Comment, 'authorId' | 'postId'>;

export const feedApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPosts: build.query({
      ...createPaginatedList({
        schema: postSchema,
        pageSize: PAGE_SIZE,
        getSources: getPostSources,
        getCacheKey: ({ groupIds }) =>
          groupIds.includes(null) ? 'feed' : `groups/${groupIds.join()}/posts`,
      }),
      // A Feed from before leaving a group would keep writing that group's posts to the cache.
      keepUnusedDataFor: 0,
    }),

    getPost: build.query(
      createSubscription({
        observe: (firestore, { postId }: MemberArgument & { postId: string }) =>
          observeDocument(doc(firestore, collections.posts.getDocumentPath(postId)), postSchema),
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
        ) => [
          query(
            collection(firestore, collections.comments.getPath()),
            where('postId', '==', postId),
          ),
        ],
        // Losing a group removes the entries that contain its id.
        getCacheKey: ({ postId, groupId }) => `comments/${groupId ?? 'news'}/${postId}`,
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
