import { REACTION_EMOJIS } from '@clubroom/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { useReactionList } from '../../../../hooks/content/useReactions';
import { useMemberLookup } from '../../../../hooks/members/useMemberLookup';
import { useMemberId } from '../../../../hooks/useAccount';
import { formatCount } from '../../../../utils/formatNumber';
import type { DisplayMessage } from '../rows/ConversationRow';

/** Lists who reacted, one line per emoji. A line shows the count until its names are known. */
export function ReactionAuthors({ message }: { message: DisplayMessage }): ReactNode {
  const { t } = useTranslation();
  const memberId = useMemberId();
  const getMember = useMemberLookup();
  const { value: reactions = [] } = useReactionList(message);

  function describeAuthors(emoji: string, count: number): string {
    const authorNames = reactions
      .filter((reaction) => reaction.emoji === emoji)
      .map((reaction) =>
        reaction.memberId === memberId
          ? t('messages.you')
          : getMember(reaction.memberId).displayName,
      );
    if (authorNames.length === 0)
      return t('messages.memberCount', { count, formattedCount: formatCount(count) });
    const names = authorNames.join(', ');
    const otherCount = count - authorNames.length;
    return otherCount > 0
      ? t('messages.reactions.namesAndMore', { names, count: otherCount })
      : names;
  }

  return REACTION_EMOJIS.map((emoji) => {
    const count = message.reactionCounts[emoji];
    return (
      count !== undefined && (
        <AppText key={emoji} variant="small" color="textSecondary">
          {`${emoji}  ${describeAuthors(emoji, count)}`}
        </AppText>
      )
    );
  });
}
