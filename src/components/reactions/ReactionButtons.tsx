import {
  isThreadParticipant,
  REACTION_EMOJIS,
  type Comment,
  type Group,
  type Post,
} from '@clubroom/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sum } from 'es-toolkit/math/sum';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOwnReaction, useToggleReaction } from '../../hooks/content/useReactions';
import { useWriteRestriction } from '../../hooks/moderation/useWriteRestriction';
import { useAccount } from '../../hooks/useAccount';
import { useDialogs } from '../../hooks/useDialogs';
import { formatCount } from '../../utils/formatNumber';
import { IconButton } from '../common/IconButton';
import { FooterButton } from '../feed/FooterButton';
import { ReactionList } from './ReactionList';
import { ReactionPicker } from './ReactionPicker';
import { ReactionPill } from './ReactionPill';
import { useStyles } from './styles';

const [LIKE_EMOJI] = REACTION_EMOJIS;
const MAX_PILL_EMOJI_COUNT = 2;

interface ReactionButtonsProps {
  content: Post | Comment;
  groupId: string | null;
  group: Group | null | undefined;
}

/** Like, and the summary that opens the other emojis and the list of who reacted. */
export function ReactionButtons({ content, groupId, group }: ReactionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showActionSheet } = useDialogs();
  const toggleReaction = useToggleReaction();
  const { ownEmoji, canReact, isChanged } = useOwnReaction(content);
  const restriction = useWriteRestriction(group, 'reaction');
  const isAllowed = isThreadParticipant(useAccount(), { groupId }) && !restriction;
  const counts = content.reactionCounts ?? {};
  const count = sum(Object.values(counts));
  const emoji = sortBy(Object.entries(counts), [([, emojiCount]) => -emojiCount, ([name]) => name])
    .slice(0, MAX_PILL_EMOJI_COUNT)
    .map(([name]) => name)
    .join('');
  const isLiked = ownEmoji === LIKE_EMOJI;

  function openSheet(): void {
    showActionSheet({
      title: t('comments.reactions.title'),
      actions: [],
      header: (closeSheet) => (
        <>
          {isAllowed && (
            <View style={styles.sheetPicker}>
              <ReactionPicker
                content={content}
                onToggle={(...reaction) => {
                  toggleReaction(...reaction);
                  closeSheet();
                }}
              />
            </View>
          )}
          {count > 0 && <ReactionList content={content} />}
        </>
      ),
    });
  }

  return (
    <>
      {isAllowed && (
        <FooterButton
          icon={isLiked ? 'thumbs-up' : 'thumbs-up-outline'}
          label={t('comments.reactions.like')}
          aria-label={isLiked ? t('comments.reactions.unlike') : undefined}
          color={isLiked ? 'primaryText' : undefined}
          onPress={canReact ? () => toggleReaction(content, LIKE_EMOJI, ownEmoji) : openSheet}
          onLongPress={openSheet}
        />
      )}
      {count > 0 ? (
        <ReactionPill
          isLarge
          text={`${emoji} ${formatCount(count)}`}
          aria-label={t(`messages.reactions.${ownEmoji ? 'ownCount' : 'count'}`, { emoji, count })}
          isOwn={ownEmoji !== null}
          isAnimated={ownEmoji !== null && isChanged}
          onPress={openSheet}
        />
      ) : (
        isAllowed && (
          <IconButton
            icon="happy-outline"
            size="md"
            label={t('comments.reactions.choose')}
            onPress={openSheet}
          />
        )
      )}
    </>
  );
}
