import type { WriteRestriction } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import type { IconName } from '../../types/icon';
import { formatDateTime } from '../../utils/formatDate';
import { Notice } from '../common/Notice';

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
  if (restriction === null) return null;
  const isPaused = restriction.type === 'paused';
  return (
    <Notice
      role="status"
      tint={isPaused ? 'amber' : 'neutral'}
      icon={ICONS[restriction.type]}
      message={
        isPaused
          ? t('moderation.restrictions.pausedUntil', {
              date: formatDateTime(restriction.endsAt),
              reason: restriction.reason,
            })
          : t(`moderation.restrictions.${restriction.type}`)
      }
      style={style}
    />
  );
}
