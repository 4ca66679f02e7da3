import { sum } from 'es-toolkit/math/sum';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { REACTION_PAGE_SIZE } from '../../api/reactions.api';
import { useReactionList, type ReactableContent } from '../../hooks/content/useReactions';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { Button } from '../common/Button';
import { Skeleton } from '../common/Skeleton';
import { MemberRow } from '../members/MemberRow';

/** Lists who reacted to `content`, and with which emoji. */
export function ReactionList({ content }: { content: ReactableContent }): ReactElement {
  const { t } = useTranslation();
  const list = useReactionList(content);
  const totalCount = sum(Object.values(content.reactionCounts ?? {}));
  return (
    <AsyncContent
      isInline
      result={list}
      skeleton={<Skeleton count={Math.min(totalCount, REACTION_PAGE_SIZE)} />}
    >
      {(reactions) => (
        <>
          {reactions.map(({ memberId, emoji }) => (
            <MemberRow
              key={memberId}
              memberId={memberId}
              trailing={
                <AppText variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                  {emoji}
                </AppText>
              }
            />
          ))}
          {reactions.length % REACTION_PAGE_SIZE === 0 && reactions.length < totalCount && (
            <Button
              variant="text"
              isCompact
              requiresConnection
              label={t('comments.reactions.showMore')}
              onPress={list.loadMore}
            />
          )}
        </>
      )}
    </AsyncContent>
  );
}
