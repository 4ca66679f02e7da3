import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountBadge } from '../../../components/common/CountBadge';
import { Tag } from '../../../components/common/Tag';
import { useOwnMemberships } from '../../../hooks/groups/useOwnMemberships';
import { usePendingRequestCount } from '../../../hooks/groups/usePendingRequestCount';

/** Marks the member's own pending request, or counts those that await them as admin. */
export function RequestIndicator({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const count = usePendingRequestCount(groupId);
  const membership = useOwnMemberships().value?.find((own) => own.groupId === groupId);
  return membership?.status === 'pending' ? (
    <Tag label={t('groups.list.pending')} tint="amber" />
  ) : (
    <CountBadge count={count} label={t('groups.list.requestCount', { count })} />
  );
}
