import type { ChatNotice } from '@clubroom/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { useMemberSummaries, useMemberSummary } from '../../../../hooks/members/useMemberSummary';
import { useMemberId } from '../../../../hooks/useAccount';
import { createStyles } from '../../../../theme';
import { formatNameList } from '../../../../utils/groups/formatNameList';

interface NoticeRowProps {
  actorId: string;
  notice: ChatNotice;
}

/** A join, a departure or a change of name, as one centred sentence. */
export const NoticeRow = memo(function NoticeRow({
  actorId,
  notice,
}: NoticeRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const memberId = useMemberId();
  const actor = useMemberSummary(actorId);
  const names = useMemberSummaries(notice.memberIds).map(({ id, displayName }) =>
    id === memberId ? t('multiChats.notices.ownName') : displayName,
  );
  const isOwnJoin = notice.type === 'added' && notice.memberIds.includes(memberId);
  return (
    <AppText variant="caption" color="textSecondary" isCentered style={styles.notice}>
      {t(`multiChats.notices.${notice.type}`, {
        actor: actorId === memberId ? t('multiChats.notices.ownActor') : actor.displayName,
        names: formatNameList(names),
      })}
      {isOwnJoin && `\n${t('messages.cutOffHistory.title')}`}
    </AppText>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  notice: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
}));
