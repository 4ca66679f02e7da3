import type { ReactElement } from 'react';
import { EmptyState } from '../components/common/EmptyState';
import { i18n } from '../i18n';
import type { IconName } from '../types/icon';

/** Returns the content of a detail pane in which nothing is selected. */
function createPrompt(icon: IconName, title: string, message?: string): () => ReactElement {
  return function SelectionPrompt(): ReactElement {
    return <EmptyState icon={icon} title={title} message={message} />;
  };
}

export const PostSelectionPrompt = createPrompt(
  'newspaper-outline',
  i18n.t('feed.emptyDetail.title'),
  i18n.t('feed.emptyDetail.message'),
);
export const InboxSelectionPrompt = createPrompt(
  'notifications-outline',
  i18n.t('inbox.emptyDetail.title'),
  i18n.t('inbox.emptyDetail.message'),
);
export const ResultSelectionPrompt = createPrompt(
  'albums-outline',
  i18n.t('search.all.emptyDetail'),
  i18n.t('search.all.emptyDetailHint'),
);
export const MemberSelectionPrompt = createPrompt(
  'people-outline',
  i18n.t('directory.emptyDetail'),
  i18n.t('directory.emptyDetailHint'),
);
export const SettingSelectionPrompt = createPrompt(
  'settings-outline',
  i18n.t('members.ownProfile.emptyDetail'),
);
export const GroupSelectionPrompt = createPrompt(
  'people-outline',
  i18n.t('groups.list.selectionTitle'),
  i18n.t('groups.list.selectionMessage'),
);
export const ChatSelectionPrompt = createPrompt(
  'chatbubbles-outline',
  i18n.t('chats.emptyDetail.title'),
  i18n.t('chats.emptyDetail.message'),
);
export const MessageSelectionPrompt = createPrompt(
  'chatbubbles-outline',
  i18n.t('search.emptyDetail'),
  i18n.t('search.emptyDetailHint'),
);
export const EventSelectionPrompt = createPrompt(
  'calendar-outline',
  i18n.t('events.list.selectTitle'),
  i18n.t('events.list.selectMessage'),
);
