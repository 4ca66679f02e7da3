import type { ReactElement } from 'react';
import { ChannelAvatar } from '../../../components/chats/ChannelAvatar';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { HighlightedText } from '../../../components/search/HighlightedText';
import type { ChatOption } from './useChatOptions';

interface ChatOptionRowProps {
  option: ChatOption;
  query: string;
  isSelected?: boolean;
  onPress: () => void;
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
