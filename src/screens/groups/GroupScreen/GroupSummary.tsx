import type { Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { AvatarStack } from '../../../components/members/AvatarStack';
import { useGroupLeaders } from '../../../hooks/groups/useGroupLeaders';
import { useRecentMemberIds } from '../../../hooks/groups/useRecentMemberIds';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectUnreadCount } from '../../../store/chats/channelSelectors';
import { useTheme } from '../../../theme';
import { formatGroupSummary, formatLeaderName } from '../../../utils/groups/groupTexts';
import { useStyles } from './styles';
import type { GroupShortcuts } from './useGroupPage';

interface GroupSummaryProps extends GroupShortcuts {
  group: Group;
  /** Disables the buttons, which are then out of view. */
  isCollapsed: boolean;
}

export function GroupSummary({
  group,
  chat,
  settings,
  invite,
  isCollapsed,
}: GroupSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const memberIds = useRecentMemberIds(group);
  const getMember = useMemberLookup();
  const leaders = useGroupLeaders(group.id).value ?? [];
  const unreadCount = useAppSelector((state) => selectUnreadCount(state, group.chatChannelId));
  const [admin] = leaders;
  const adminName = admin && formatLeaderName(getMember(admin.memberId).displayName, admin.title);

  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <AppText role="heading" variant="title" numberOfLines={3}>
          {group.name}
        </AppText>
        <View style={styles.members}>
          {!isLargeText && <AvatarStack memberIds={memberIds} />}
          <View style={styles.fill}>
            <AppText variant="small" color="textSecondary">
              {formatGroupSummary(group)}
            </AppText>
            {!!adminName && (
              <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                {t('groups.page.admins', { name: adminName, count: leaders.length })}
              </AppText>
            )}
          </View>
        </View>
      </View>
      {chat && (
        <View style={styles.shortcuts}>
          <Button
            icon="chatbubbles"
            label={t('groups.page.chat')}
            aria-label={
              unreadCount > 0 ? t('chats.unreadGroupChat', { count: unreadCount }) : chat.label
            }
            badgeCount={unreadCount}
            disabled={isCollapsed}
            onPress={chat.onPress}
            style={styles.shortcut}
          />
          {settings && (
            <Button
              {...settings}
              variant="secondary"
              label={t('groups.page.settings')}
              aria-label={settings.label}
              disabled={isCollapsed}
              style={styles.shortcut}
            />
          )}
          {invite && (
            <IconButton
              {...invite}
              size="md"
              color="primaryText"
              disabled={isCollapsed}
              style={styles.iconShortcut}
            />
          )}
        </View>
      )}
    </View>
  );
}
