import { isGroupMember, type Group, type Post } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Tag } from '../../../components/common/Tag';
import { GroupCover } from '../../../components/groups/GroupCover';
import { AvatarStack } from '../../../components/members/AvatarStack';
import { HighlightedText } from '../../../components/search/HighlightedText';
import { useDisplayText } from '../../../hooks/content/useMentions';
import { useJoinOption } from '../../../hooks/groups/useJoinOption';
import { useLatestPost } from '../../../hooks/groups/useLatestPost';
import { usePendingRequestCount } from '../../../hooks/groups/usePendingRequestCount';
import { useRecentMemberIds } from '../../../hooks/groups/useRecentMemberIds';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsRouteSelected } from '../../../hooks/useIsRouteSelected';
import { useTheme } from '../../../theme';
import { getContentSummary } from '../../../utils/getContentSummary';
import { formatGroupSummary } from '../../../utils/groups/groupTexts';
import { getShortName } from '../../../utils/members/getShortName';
import { useStyles } from './styles';

export function OwnRequestTag({ group }: { group: Group }): ReactElement | null {
  const { t } = useTranslation();
  const { type } = useJoinOption(group);
  if (type === 'pending') return <Tag label={t('groups.list.pending')} tint="amber" />;
  return type === 'cooldown' ? <Tag label={t('groups.list.declined')} /> : null;
}

/** Shows the state of the member's own request, or counts those that await them as admin. */
function RequestTag({ group }: { group: Group }): ReactElement | null {
  const { t } = useTranslation();
  const count = usePendingRequestCount(group.id);
  const isMember = isGroupMember(useAccount(), group.id);
  if (group.visibility === 'request' && !isMember) return <OwnRequestTag group={group} />;
  return count > 0 ? <Tag label={t('groups.list.requestCount', { count })} tint="brand" /> : null;
}

function PostPreview({ post, isNew }: { post: Post; isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const name = getShortName(useMemberSummary(post.authorId));
  const text = useDisplayText(getContentSummary(post));
  return (
    <AppText variant="small" color={isNew ? 'text' : 'textSecondary'} numberOfLines={1}>
      {t('groups.list.latestPost', { name, text })}
    </AppText>
  );
}

/** Opens the group's page, and highlights the matches of `query`. */
export function GroupCard({ group, query }: { group: Group; query: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { isLargeText } = useTheme();
  const memberIds = useRecentMemberIds(group);
  const isDescriptionShort = isGroupMember(useAccount(), group.id) && query === '';
  const latestPost = useLatestPost(group.id);
  const hasPreview = latestPost !== null && query === '';
  const params = { groupId: group.id };
  return (
    <Card
      isSelected={useIsRouteSelected('Group', params)}
      onPress={() => navigation.navigate('Group', params)}
      style={styles.card}
    >
      <View style={styles.thumbnail}>
        <GroupCover group={group} />
      </View>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText weight="semibold" numberOfLines={1} style={styles.name}>
            <HighlightedText text={group.name} query={query} isFuzzy />
          </AppText>
          <View style={styles.tags}>
            {latestPost?.isNew && <Tag label={t('groups.list.newPosts')} tint="pink" />}
            <RequestTag group={group} />
          </View>
        </View>
        {hasPreview && <PostPreview {...latestPost} />}
        {!hasPreview && group.description !== '' && (
          <AppText variant="small" color="textSecondary" numberOfLines={isDescriptionShort ? 1 : 2}>
            <HighlightedText text={group.description} query={query} />
          </AppText>
        )}
        <View style={styles.members}>
          {!isLargeText && <AvatarStack memberIds={memberIds} />}
          <AppText variant="caption" color="textSecondary" style={styles.fill}>
            {formatGroupSummary(group)}
          </AppText>
        </View>
      </View>
    </Card>
  );
}
