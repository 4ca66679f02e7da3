import { truncateText, type WriteRestriction } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { useDialogs } from '../../hooks/useDialogs';
import type { IconName } from '../../types/icon';
import { formatDateTime } from '../../utils/formatDate';
import { Notice } from '../common/Notice';

/** In place of a composer, the notice does not scroll. */
const MAX_SHOWN_REASON_LENGTH = 80;

const ICONS: Record<WriteRestriction['type'], IconName> = {
  archived: 'archive-outline',
  paused: 'pause-circle-outline',
  postPolicy: 'megaphone-outline',
  chatPolicy: 'megaphone-outline',
};

interface WriteRestrictionNoticeProps extends Pick<ViewProps, 'style'> {
  /** Null renders nothing. */
  restriction: WriteRestriction | null;
}

export function WriteRestrictionNotice({
  restriction,
  style,
}: WriteRestrictionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  if (restriction === null) return null;
  const noticeProps = { role: 'status', icon: ICONS[restriction.type], style } as const;
  if (restriction.type !== 'paused') {
    const message = t(`moderation.restrictions.${restriction.type}`);
    return <Notice {...noticeProps} tint="neutral" message={message} />;
  }

  const reason = truncateText(restriction.reason, MAX_SHOWN_REASON_LENGTH);
  const showReason = (): Promise<boolean> =>
    confirm({
      title: t('moderation.sanction.reason'),
      message: restriction.reason,
      confirmLabel: t('moderation.notice.confirm'),
      cancelLabel: null,
    });
  return (
    <Notice
      {...noticeProps}
      tint="amber"
      message={t('moderation.restrictions.pausedUntil', {
        date: formatDateTime(restriction.endsAt),
        reason,
      })}
      action={
        reason === restriction.reason
          ? undefined
          : { label: t('moderation.restrictions.showReason'), onPress: showReason }
      }
    />
  );
}
