import {
  getChannelKind,
  getSharedKind,
  listWebUrls,
  type Attachment,
  type Message,
  type SharedKind,
} from '@clubroom/domain';
import { useEffect, useMemo } from 'react';
import { messagesApi, SHARED_PAGE_SIZE } from '../../api/messages.api';
import { usePaginatedList, type PaginatedList } from '../usePaginatedList';
import { useBlockedMemberIds } from './useBlockedMemberIds';

export interface SharedItem<TContent> {
  key: string;
  message: Message;
  content: TContent;
}

export type SharedItems<TContent> = PaginatedList<SharedItem<TContent>>;

interface SharedContents {
  media: Attachment;
  file: Attachment;
  /** A URL. */
  link: string;
}

const CONTENT_SELECTORS: { [TKind in SharedKind]: (message: Message) => SharedContents[TKind][] } =
  {
    media: ({ attachments }) => attachments.filter((item) => getSharedKind(item) === 'media'),
    file: ({ attachments }) => attachments.filter((item) => getSharedKind(item) === 'file'),
    link: ({ text }) => listWebUrls(text),
  };

/** Lists what was shared in `channelId`, newest first, without the messages that the conversation collapses. */
export function useSharedItems<TKind extends SharedKind>(
  channelId: string,
  kind: TKind,
): SharedItems<SharedContents[TKind]> {
  const list = usePaginatedList(messagesApi.endpoints.listSharedMessages, { channelId, kind });
  const blockedMemberIds = useBlockedMemberIds();
  const { items: messages, hasOlder, loadOlder } = list;
  const items = useMemo(() => {
    const isDirect = getChannelKind(channelId) === 'direct';
    return messages
      .filter(({ senderId }) => isDirect || !blockedMemberIds.has(senderId))
      .flatMap((message) =>
        CONTENT_SELECTORS[kind](message).map((content, index) => ({
          key: `${message.id}/${index}`,
          message,
          content,
        })),
      );
  }, [channelId, kind, messages, blockedMemberIds]);

  // Deleted messages still match the query, and a list that is too short cannot scroll to its end.
  const needsOlderPage = hasOlder && items.length < SHARED_PAGE_SIZE;
  useEffect(() => {
    if (needsOlderPage) loadOlder();
  }, [needsOlderPage, loadOlder, messages]);

  const isLoading = list.isLoading || (items.length === 0 && hasOlder && list.error === null);
  return { ...list, items, value: list.value && items, isLoading };
}
