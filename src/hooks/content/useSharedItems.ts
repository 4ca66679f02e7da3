import {
  collections,
  createSearchIndex,
  getChannelKind,
  getSharedKind,
  listWebUrls,
  type Attachment,
  type Content,
  type Message,
  type Post,
  type SharedKind,
} from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { groupPostsApi } from '../../api/groupPosts.api';
import { messagesApi, SHARED_PAGE_SIZE } from '../../api/messages.api';
import { useBlockedMemberIds } from '../chats/useBlockedMemberIds';
import { useListScan, type ListScan } from '../search/useListScan';
import { usePaginatedList, type PaginatedList } from '../usePaginatedList';

/** A search pauses after it has read this many messages or posts. */
const SEARCH_BATCH_SIZE = 4 * SHARED_PAGE_SIZE;

/** The messages of a chat, or the posts of a group. A null `groupId` selects the Feed. */
export type SharedScope = { channelId: string } | { groupId: string | null };

export interface SharedItem<TContent> {
  key: string;
  source: Message | Post;
  authorId: string;
  documentPath: string;
  content: TContent;
}

interface SharedContents {
  media: Attachment;
  file: Attachment;
  /** A URL. */
  link: string;
}

export type SharedItemOfKind<TKind extends SharedKind> = SharedItem<SharedContents[TKind]>;

const CONTENT_SELECTORS: { [TKind in SharedKind]: (source: Content) => SharedContents[TKind][] } = {
  media: ({ attachments }) => attachments.filter((item) => getSharedKind(item) === 'media'),
  file: ({ attachments }) => attachments.filter((item) => getSharedKind(item) === 'file'),
  link: ({ text }) => listWebUrls(text),
};

function listItems<TKind extends SharedKind>(
  source: Message | Post,
  kind: TKind,
): SharedItemOfKind<TKind>[] {
  const [authorId, documentPath] =
    'channelId' in source
      ? [source.senderId, collections.messages.getDocumentPath(source.channelId, source.id)]
      : [source.authorId, collections.posts.getDocumentPath(source.id)];
  return CONTENT_SELECTORS[kind](source).map((content, index) => ({
    key: `${source.id}/${index}`,
    source,
    authorId,
    documentPath,
    content,
  }));
}

/** A camera gives a photo no meaningful name, so the text that it came with matches too. */
function getSearchText({ content, source }: SharedItem<Attachment | string>): string {
  if (typeof content === 'string') return content;
  return getSharedKind(content) === 'media'
    ? `${content.fileName} ${source.text}`
    : content.fileName;
}

/**
 * Lists what was shared in `scope` and matches `query`, newest first. Outside a direct chat and
 * news, it omits what blocked members shared.
 */
export function useSharedItems<TKind extends SharedKind>(
  scope: SharedScope,
  kind: TKind,
  query = '',
): PaginatedList<SharedItemOfKind<TKind>> & ListScan {
  const isChat = 'channelId' in scope;
  const messages = usePaginatedList(
    messagesApi.endpoints.listSharedMessages,
    isChat ? { ...scope, kind } : skipToken,
  );
  const posts = usePaginatedList(
    groupPostsApi.endpoints.listSharedPosts,
    isChat ? skipToken : { ...scope, kind },
  );
  const list: PaginatedList<Message | Post> = isChat ? messages : posts;
  const sources = list.items;
  const blockedMemberIds = useBlockedMemberIds();
  const isDirect = isChat && getChannelKind(scope.channelId) === 'direct';
  const searchIndex = useMemo(() => {
    const visibleItems = sources
      .flatMap((source) => listItems(source, kind))
      .filter(
        ({ source, authorId }) =>
          isDirect || ('isNews' in source && source.isNews) || !blockedMemberIds.has(authorId),
      );
    return createSearchIndex(visibleItems, getSearchText);
  }, [isDirect, kind, sources, blockedMemberIds]);
  const items = useMemo(() => searchIndex.filter(query), [searchIndex, query]);

  // Deletions and `query` shorten a page, and a list that is too short cannot scroll to its end.
  const scan = useListScan(list, {
    needsMatches: items.length < SHARED_PAGE_SIZE,
    batchSize: query.trim() === '' ? Infinity : SEARCH_BATCH_SIZE,
  });
  const isLoading =
    list.isLoading || (items.length === 0 && scan.isScanning && list.error === null);
  return { ...list, ...scan, items, value: list.value && items, isLoading };
}
