import { SHARED_KINDS, type SharedKind } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ParticipantScreen } from '../../../components/chats/ParticipantScreen';
import { TopTabs } from '../../../components/common/TopTabs';
import { useChannelTitle } from '../../../hooks/chats/useChannelTitle';
import type { ScreenProps } from '../../../types/navigation';
import { FileList, LinkList, MediaGrid } from './SharedLists';

const LIST_COMPONENTS = { media: MediaGrid, file: FileList, link: LinkList };

export function SharedContentScreen({
  route,
}: ScreenProps<{ channelId: string; kind: SharedKind }>): ReactElement {
  const { channelId } = route.params;
  const { t } = useTranslation();
  const channelTitle = useChannelTitle(channelId);
  const [kind, setKind] = useState(route.params.kind);
  const ListComponent = LIST_COMPONENTS[kind];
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
      <ListComponent channelId={channelId} />
    </ParticipantScreen>
  );
}
