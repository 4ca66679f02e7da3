import { SHARED_KINDS, type SharedKind } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ParticipantScreen } from '../../../components/chats/ParticipantScreen';
import { EmptyState } from '../../../components/common/EmptyState';
import { TopTabs } from '../../../components/common/TopTabs';
import { SharedContentList } from '../../../components/content/shared/SharedContentList';
import { SHARED_KIND_ICONS } from '../../../constants/icons';
import { useChannelTitle } from '../../../hooks/chats/useChannelTitle';
import type { ScreenProps } from '../../../types/navigation';

export function SharedContentScreen({
  route,
}: ScreenProps<{ channelId: string; kind: SharedKind }>): ReactElement {
  const { channelId } = route.params;
  const { t } = useTranslation();
  const channelTitle = useChannelTitle(channelId);
  const [kind, setKind] = useState(route.params.kind);
  return (
    <ParticipantScreen
      channelId={channelId}
      title={t('chatInfo.shared.title')}
      subtitle={channelTitle}
      background="surface"
    >
      <TopTabs
        tabs={SHARED_KINDS.map((key) => ({ key, label: t(`chatInfo.shared.tabs.${key}`) }))}
        selectedKey={kind}
        onSelect={setKind}
      />
      <SharedContentList
        scope={{ channelId }}
        kind={kind}
        empty={
          <EmptyState
            icon={SHARED_KIND_ICONS[kind]}
            title={t(`chatInfo.shared.empty.${kind}`)}
            message={t('chatInfo.shared.emptyMessage')}
          />
        }
      />
    </ParticipantScreen>
  );
}
