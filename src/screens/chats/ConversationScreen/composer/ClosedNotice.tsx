import {
  getChannelKind,
  getOtherMemberId,
  type ClosedReason,
  type WriteRestriction,
} from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../../../components/common/Notice';
import { WriteRestrictionNotice } from '../../../../components/moderation/WriteRestrictionNotice';
import { useBlockAction } from '../../../../hooks/chats/useBlockAction';
import { useMemberSummary } from '../../../../hooks/members/useMemberSummary';
import { useMemberId } from '../../../../hooks/useAccount';
import { useStyles } from './styles';

interface ClosedNoticeProps {
  channelId: string;
  /** Null if only `restriction` closes the chat. */
  reason: ClosedReason | null;
  restriction: WriteRestriction | null;
}

/** Replaces the composer. The draft stays stored in case the chat opens again. */
export function ClosedNotice({ channelId, reason, restriction }: ClosedNoticeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const memberId = useMemberId();
  const otherId = getOtherMemberId(channelId, memberId) ?? memberId;
  const { displayName } = useMemberSummary(otherId);
  const { onPress } = useBlockAction(otherId);
  return (
    <View style={styles.closedBar}>
      {reason === null ? (
        <WriteRestrictionNotice restriction={restriction} />
      ) : (
        <Notice
          role="status"
          tint="neutral"
          icon="lock-closed-outline"
          message={
            getChannelKind(channelId) === 'multi'
              ? t('multiChats.notParticipant')
              : t(`messages.closed.${reason}`, { name: displayName })
          }
          action={reason === 'blocked' ? { label: t('chats.blocks.unblock'), onPress } : undefined}
        />
      )}
    </View>
  );
}
