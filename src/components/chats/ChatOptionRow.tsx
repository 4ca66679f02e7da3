import type { ComponentProps, ReactElement } from 'react';
import { ChannelAvatar } from './ChannelAvatar';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { HighlightedText } from '../search/HighlightedText';
import type { ChatOption } from '../../hooks/chats/useChatOptions';

interface ChatOptionRowProps extends Omit<ComponentProps<typeof ListRow>, 'title' | 'leading'> {
  option: ChatOption;
  query: string;
}

export function ChatOptionRow({
  option: { id, title },
  query,
  ...rowProps
}: ChatOptionRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={<ChannelAvatar channelId={id} title={title} />}
      title={
        <AppText weight="semibold" numberOfLines={1}>
          <HighlightedText text={title} query={query} isFuzzy />
        </AppText>
      }
    />
  );
}
