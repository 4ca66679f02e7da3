import {
  isPollClosed,
  isThreadParticipant,
  MINUTE_MS,
  SECOND_MS,
  toggleVoteOption,
  type Content,
  type Poll,
} from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { isDenied } from '../../../api/core/LiveController';
import { pollsApi } from '../../../api/polls.api';
import { useJoinedGroup } from '../../../hooks/groups/useMyGroups';
import { useWriteRestriction } from '../../../hooks/moderation/useWriteRestriction';
import { useEnqueueOperation } from '../../../hooks/outbox/useEnqueueOperation';
import { useAccount } from '../../../hooks/useAccount';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { useSubscription } from '../../../hooks/useSubscription';
import { isPublished, type LocalContent } from '../../../store/outbox/contentOverlay';
import { selectPendingPayloads } from '../../../store/outbox/pendingPayloads';
import { showToast } from '../../../utils/toast';

/** The server stores no result until shortly after the closing time, by its own clock. */
const RESULT_QUERY_OPTIONS = { pollingInterval: 5 * SECOND_MS };
/** The second tap of a double tap would withdraw the vote. */
const DOUBLE_TAP_MS = 400;

export interface PollSource {
  poll: Poll;
  content: LocalContent<Content>;
  documentPath: string;
  /** Null for news, and for a chat outside a group. */
  groupId: string | null;
}

interface PollState {
  ownIndexes: number[];
  isClosed: boolean;
  canVote: boolean;
  /** Explains a missing result, or why the member cannot vote. */
  note: string | null;
  toggleOption: (optionIndex: number) => void;
}

function useIsClosed({ poll, content: { pollTally } }: PollSource): boolean {
  const isClosing = Math.abs((poll.closesAt ?? Infinity) - useNow()) <= MINUTE_MS;
  return isPollClosed({ poll, pollTally }, useNow(isClosing ? SECOND_MS : MINUTE_MS));
}

/** Returns the member's chosen options, or undefined until they are known. */
function useOwnVote(
  { poll, content, documentPath }: PollSource,
  isClosed: boolean,
): number[] | undefined {
  // `isClosed` follows the device's clock. Only `updatedAt` shows that the server has passed `closesAt`.
  const votesChangedAt = isClosed
    ? Math.min(content.updatedAt, poll.closesAt ?? Infinity)
    : undefined;
  const subscription = useSubscription(
    pollsApi.endpoints.getOwnVote,
    isPublished(content) ? { documentPath, votesChangedAt } : skipToken,
  );
  const pendingVote = useAppSelector((state) =>
    selectPendingPayloads(state, 'setVote').findLast((vote) => vote.documentPath === documentPath),
  );
  // A moved account is denied its earlier vote, but not the one that replaces it.
  const { value, retry } = subscription;
  useEffect(retry, [retry, pendingVote]);
  const vote = pendingVote ?? (isDenied(subscription) ? null : value);
  return vote === null ? [] : vote?.optionIndexes;
}

export function usePoll(source: PollSource): PollState {
  const { poll, content, documentPath, groupId } = source;
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const { haptics } = useServices();
  const enqueueOperation = useEnqueueOperation();
  const isClosed = useIsClosed(source);
  const ownVote = useOwnVote(source, isClosed);
  const ownIndexes = ownVote ?? [];
  const isMember = isThreadParticipant(account, { groupId });
  const group = useJoinedGroup(groupId);
  const isRestricted = useWriteRestriction(group, 'reaction') !== null;

  const isResultDue = poll.isAnonymous && isClosed && !content.pollTally && isPublished(content);
  const { isError } = pollsApi.usePublishPollResultQuery(
    isResultDue && isOnline ? { documentPath } : skipToken,
    RESULT_QUERY_OPTIONS,
  );

  function getNote(): string | null {
    if (isResultDue)
      return t(`polls.notes.${isOnline && !isError ? 'counting' : 'resultUnavailable'}`);
    if (isClosed) return content.pollTally?.voterCount ? null : t('polls.notes.noVotes');
    if (!isMember) return t('polls.notes.nonMember');
    if (isRestricted) return t('polls.notes.restricted');
    if (!poll.isAnonymous) return null;
    return t(`polls.notes.${ownIndexes.length > 0 ? 'anonymousVoted' : 'anonymous'}`);
  }

  const lastPressRef = useRef({ optionIndex: -1, timeMs: 0 });
  function toggleOption(optionIndex: number): void {
    const [lastPress, timeMs] = [lastPressRef.current, performance.now()];
    if (lastPress.optionIndex === optionIndex && timeMs - lastPress.timeMs < DOUBLE_TAP_MS) return;
    lastPressRef.current = { optionIndex, timeMs };
    if (!isOnline) {
      showToast(t('common.requiresConnection'));
      return;
    }
    haptics.play('selection');
    enqueueOperation({
      type: 'setVote',
      payload: {
        documentPath,
        optionIndexes: toggleVoteOption(poll, ownIndexes, optionIndex),
        previousIndexes: ownIndexes,
        contentUpdatedAt: content.updatedAt,
      },
    });
  }

  // Offline, `ownVote` may never load, and a press only says that voting needs a connection.
  const isPressable = ownVote !== undefined || (!isOnline && isPublished(content));
  const canVote = isPressable && !isClosed && isMember && !isRestricted;
  return { ownIndexes, isClosed, canVote, note: getNote(), toggleOption };
}
