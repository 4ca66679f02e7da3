import { compact } from 'es-toolkit/array/compact';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { moderationApi } from '../../api/moderation.api';
import { formatDateTime } from '../../utils/formatDate';
import { useAccount } from '../useAccount';
import { useDialogs } from '../useDialogs';

/** Shows the member's sanctions, latest first. One that is not acknowledged returns at each launch. */
export function useSanctionNotices(): void {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { sanctionNotices, groupPauses } = useAccount();
  const [acknowledgeSanction] = moderationApi.useAcknowledgeSanctionMutation();
  const notice = sanctionNotices.at(-1);

  const showNotice = useEffectEvent(async (signal: AbortSignal) => {
    if (notice === undefined) return;
    const { id: sanctionId, type, groupId, groupName, reason, isContentRemoved } = notice;
    const endsAt = groupPauses[groupId]?.endsAt ?? 0;
    const paragraphs = [
      t('moderation.notice.reason', { reason }),
      type === 'pause' &&
        endsAt > Date.now() &&
        t('moderation.notice.pauseEnd', { date: formatDateTime(endsAt) }),
      isContentRemoved && t('moderation.notice.contentRemoved'),
    ];
    const isAcknowledged = await confirm({
      title: t(`moderation.notice.titles.${type}`, { groupName }),
      message: compact(paragraphs).join('\n\n'),
      confirmLabel: t('moderation.notice.confirm'),
      cancelLabel: null,
      signal,
    });
    if (isAcknowledged) await acknowledgeSanction({ sanctionId });
  });

  useEffect(() => {
    const controller = new AbortController();
    void showNotice(controller.signal);
    return () => controller.abort();
  }, [notice?.id]);
}
