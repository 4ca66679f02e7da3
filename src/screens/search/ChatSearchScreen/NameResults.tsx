import { getDirectChannelId } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { MemberRow } from '../../../components/members/MemberRow';
import { ResultSection } from '../../../components/search/ResultSection';
import { useMemberSearch } from '../../../hooks/members/useMemberSearch';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSelectedRouteParams } from '../../../hooks/useIsRouteSelected';
import { formatJoinDate } from '../../../utils/members/formatJoinDate';
import { ChatOptionRow } from '../../../components/chats/ChatOptionRow';
import { useChatOptions } from '../../../hooks/chats/useChatOptions';

/** Lists the chats whose title matches `query`, then the matching members who have no chat yet. */
export function NameResults({ query }: { query: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const memberId = useMemberId();
  const selectedParams = useSelectedRouteParams('Conversation');
  const chats = useChatOptions(query).value ?? [];
  const channelIds = new Set(chats.map(({ id }) => id));
  const members = useMemberSearch(query).filter(
    ({ id }) => id !== memberId && !channelIds.has(getDirectChannelId(memberId, id)),
  );
  if (chats.length === 0 && members.length === 0) return null;

  function getRowProps(channelId: string): { isSelected: boolean; onPress: () => void } {
    return {
      isSelected: selectedParams?.channelId === channelId && !selectedParams.messageId,
      onPress: () => navigation.navigate('Conversation', { channelId }),
    };
  }

  return (
    <>
      <ResultSection
        name="chats"
        items={chats}
        renderItem={(chat) => (
          <ChatOptionRow key={chat.id} option={chat} query={query} {...getRowProps(chat.id)} />
        )}
      />
      <ResultSection
        name="people"
        items={members}
        renderItem={(member) => (
          <MemberRow
            key={member.id}
            memberId={member.id}
            query={query}
            subtitle={formatJoinDate(member)}
            {...getRowProps(getDirectChannelId(memberId, member.id))}
          />
        )}
      />
      <SectionHeading title={t('search.sections.messages')} />
    </>
  );
}
