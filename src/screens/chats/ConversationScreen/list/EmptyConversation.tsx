import { getChannelKind } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../components/common/EmptyState';
import { useIsHistoryCutOff } from '../../../../hooks/chats/useIsHistoryCutOff';

export function EmptyConversation({
  channelId,
  isClosed,
}: {
  channelId: string;
  isClosed: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const isHistoryCutOff = useIsHistoryCutOff(channelId);
  if (isClosed) return <EmptyState icon="lock-closed-outline" title={t('messages.empty.closed')} />;
  if (isHistoryCutOff) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('messages.cutOffHistory.title')}
        message={t('messages.cutOffHistory.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('messages.empty.title')}
      message={t(`messages.empty.${getChannelKind(channelId) === 'direct' ? 'direct' : 'group'}`)}
    />
  );
}
