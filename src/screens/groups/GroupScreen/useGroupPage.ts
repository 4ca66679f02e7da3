import {
  canReadGroupPosts,
  canModerateGroup,
  isGroupAdmin,
  isGroupArchived,
  isGroupMember,
  type Group,
} from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { IconAction } from '../../../components/common/IconButton';
import { useCreateEventAction } from '../../../components/events/useCreateEventAction';
import { useMemberSettings } from '../../../hooks/chats/useMemberSettings';
import { useDepartureActions } from '../../../hooks/groups/useDepartureActions';
import { useMarkPostsRead } from '../../../hooks/groups/useLatestPost';
import { useWriteRestriction } from '../../../hooks/moderation/useWriteRestriction';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';

export const GROUP_PAGE_TABS = ['posts', 'events', 'files', 'members', 'about'] as const;

/** In dp at the default text size. In a narrower window a third shortcut would wrap. */
const MIN_INVITE_SHORTCUT_WIDTH = 390;

type GroupPageTab = (typeof GROUP_PAGE_TABS)[number];

export type GroupShortcuts = Partial<Record<'chat' | 'settings' | 'invite', IconAction>>;

interface GroupPageState {
  isMember: boolean;
  /** False for a non-member of a request-only group, who sees only About. */
  hasTabs: boolean;
  tab: GroupPageTab;
  selectTab: (tab: GroupPageTab) => void;
  /** Buttons below the group's name. On a low screen they are among `headerActions` instead. */
  shortcuts: GroupShortcuts;
  headerActions: IconAction[];
  /** Shown until the cover collapses. The menu in `headerActions` has them too. */
  coverActions: IconAction[];
  primaryAction: IconAction | undefined;
}

/** Returns what the member's role lets them see and do on the page of `group`. */
export function useGroupPage(group: Group, openLevelSheet: () => void): GroupPageState {
  const { t } = useTranslation();
  const { showActionSheet } = useDialogs();
  const navigation = useAppNavigation();
  const account = useAccount();
  const isCompactHeight = useIsCompactHeight();
  const { width, fontScale } = useWindowDimensions();
  const { leave } = useDepartureActions(group);
  const [selectedTab, selectTab] = useState<GroupPageTab>('posts');
  const groupId = group.id;
  const isMember = isGroupMember(account, groupId);
  const canPost = useWriteRestriction(group, 'post') === null && isMember;
  const canInvite = isGroupAdmin(account, groupId) && !isGroupArchived(group);
  const areNotificationsDisabled =
    useMemberSettings().value?.groupNotificationLevels[groupId] === 'nothing';
  const hasTabs = canReadGroupPosts(account, group);
  const tab = hasTabs ? selectedTab : 'about';
  const createEventAction = useCreateEventAction(groupId);
  useMarkPostsRead(groupId, tab === 'posts');

  const chat: IconAction = {
    icon: 'chatbubbles-outline',
    label: t('groups.page.openChat'),
    onPress: () => navigation.navigate('Conversation', { channelId: group.chatChannelId }),
  };
  const settings: IconAction = {
    icon: 'settings-outline',
    label: t('groups.settings.title'),
    onPress: () => navigation.navigate('GroupSettings', { groupId }),
  };
  const invite: IconAction = {
    icon: 'person-add-outline',
    label: t('groups.admission.invitations.invite'),
    onPress: () => navigation.navigate('GroupInvitations', { groupId }),
  };
  const notifications: IconAction = {
    icon: areNotificationsDisabled ? 'notifications-off-outline' : 'notifications-outline',
    label: t('inbox.levels.title'),
    onPress: openLevelSheet,
  };
  const roleShortcuts = {
    ...(isMember && { chat }),
    ...(canModerateGroup(account, groupId) && { settings }),
  };
  const hasInviteShortcut = canInvite && width / fontScale >= MIN_INVITE_SHORTCUT_WIDTH;
  const shortcuts = isCompactHeight
    ? {}
    : { ...roleShortcuts, ...(hasInviteShortcut && { invite }) };
  const headerActions = compact<IconAction | false>([
    ...(isCompactHeight ? Object.values(roleShortcuts) : []),
    isMember && {
      icon: 'ellipsis-horizontal',
      label: t('common.moreOptions'),
      onPress: () =>
        showActionSheet({
          title: group.name,
          actions: compact([notifications, canInvite && invite, leave]),
        }),
    },
  ]);
  const coverActions = isMember && !isCompactHeight ? [notifications] : [];
  const composeAction: IconAction = {
    icon: 'create-outline',
    label: t('groups.page.newPost'),
    onPress: () => navigation.navigate('PostComposer', { groupId }),
  };
  const primaryActions: Partial<Record<GroupPageTab, IconAction>> = {
    posts: canPost ? composeAction : undefined,
    events: createEventAction,
  };
  const primaryAction = primaryActions[tab];

  return {
    isMember,
    hasTabs,
    tab,
    selectTab,
    shortcuts,
    headerActions,
    coverActions,
    primaryAction,
  };
}
