import { getChannelKind, getOtherMemberId, type ClosedReason } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../../../components/common/Notice';
import { useBlockAction } from '../../../../hooks/chats/useBlockAction';
import { useMemberSummary } from '../../../../hooks/members/useMemberSummary';
import { useMemberId } from '../../../../hooks/useAccount';
import { useStyles } from './styles';

interface ClosedNoticeProps {
  channelId: string;
  reason: ClosedReason;
}

/** Replaces the composer. The draft stays stored in case the chat opens again. */
export function ClosedNotice({ channelId, reason }: ClosedNoticeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const memberId = useMemberId();
  const otherId = getOtherMemberId(channelId, memberId) ?? memberId;
  const { displayName } = useMemberSummary(otherId);
  const { onPress } = useBlockAction(otherId);
  return (
    <View style={styles.closedBar}>
      <Notice
        role="status"
        tint="neutral"
        icon="lock-closed-outline"
        message={
          getChannelKind(channelId) === 'multi'
            ? t('multiChats.notParticipant')
            : t(`messages.closed.${reason}`, { name: displayName })
        }
        action={reason === 'blocked' ? { label: t('messages.closed.unblock'), onPress } : undefined}
      />
    </View>
  );
}
