import {
  appendPollOptions,
  createExcerpt,
  getEventSearchText,
  type Group,
  type IndexedMember,
  type OrganizationEvent,
  type Post,
  type ProfileField,
} from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { RowIcon } from '../../../components/common/RowIcon';
import { GroupAvatar } from '../../../components/groups/GroupAvatar';
import { MemberAvatar } from '../../../components/members/MemberAvatar';
import { MemberRow } from '../../../components/members/MemberRow';
import { DetailText } from '../../../components/profiles/DetailText';
import { HighlightedText } from '../../../components/search/HighlightedText';
import { useDisplayText } from '../../../hooks/content/useMentions';
import { useJoinedGroup } from '../../../hooks/groups/useMyGroups';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsRouteSelected } from '../../../hooks/useIsRouteSelected';
import { formatEventDateAndStart } from '../../../utils/events/formatEventTime';
import { formatDate } from '../../../utils/formatDate';
import { formatGroupSummary } from '../../../utils/groups/groupTexts';
import { formatJoinDate } from '../../../utils/members/formatJoinDate';
import { describeMember } from '../../members/DirectoryScreen/describeMember';

interface ResultProps<TItem> {
  item: TItem;
  query: string;
}

interface ResultRowProps extends ComponentProps<typeof ListRow> {
  title: string;
  /** Highlighted in `title`, as a name is. */
  titleQuery: string;
  captions: (string | false | undefined)[];
  /** Shown from just before its first match of `query`. */
  text: string;
  query: string;
}

function ResultRow({
  title,
  titleQuery,
  captions,
  text,
  query,
  ...rowProps
}: ResultRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      title={
        <AppText weight="semibold" numberOfLines={2}>
          <HighlightedText text={title} query={titleQuery} isFuzzy />
        </AppText>
      }
      subtitle={
        <>
          <AppText variant="caption" color="textSecondary">
            {compact(captions).join(' · ')}
          </AppText>
          {text !== '' && (
            <AppText variant="small" numberOfLines={2}>
              <HighlightedText text={createExcerpt(text, query)} query={query} />
            </AppText>
          )}
        </>
      }
    />
  );
}

export function PersonResultRow({
  item: member,
  fields,
  query,
}: ResultProps<IndexedMember> & { fields: ProfileField[] }): ReactElement {
  const navigation = useAppNavigation();
  const params = { memberId: member.entry.id };
  const { nameQuery, details } = describeMember(member, fields, query);
  return (
    <MemberRow
      {...params}
      query={nameQuery}
      subtitle={
        <AppText variant="small" color="textSecondary" numberOfLines={1}>
          {details.length > 0 ? <DetailText details={details} /> : formatJoinDate(member.entry)}
        </AppText>
      }
      isSelected={useIsRouteSelected('MemberProfile', params)}
      onPress={() => navigation.navigate('MemberProfile', params)}
    />
  );
}

export function GroupResultRow({ item: group, query }: ResultProps<Group>): ReactElement {
  const navigation = useAppNavigation();
  const params = { groupId: group.id };
  return (
    <ResultRow
      leading={<GroupAvatar group={group} />}
      title={group.name}
      titleQuery={query}
      captions={[formatGroupSummary(group)]}
      text={group.description}
      query={query}
      isSelected={useIsRouteSelected('Group', params)}
      onPress={() => navigation.navigate('Group', params)}
    />
  );
}

export function EventResultRow({
  item: event,
  query,
}: ResultProps<OrganizationEvent>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const groupName = useJoinedGroup(event.groupId)?.name;
  const params = { eventId: event.id };
  return (
    <ResultRow
      leading={<RowIcon name="calendar" />}
      title={event.title}
      titleQuery={query}
      captions={[
        event.cancelledAt !== null && t('search.all.cancelled'),
        formatEventDateAndStart(event),
        groupName,
      ]}
      text={getEventSearchText(event)}
      query={query}
      isSelected={useIsRouteSelected('EventDetail', params)}
      onPress={() => navigation.navigate('EventDetail', params)}
    />
  );
}

export function PostResultRow({ item: post, query }: ResultProps<Post>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const groupName = useJoinedGroup(post.groupId)?.name;
  const { displayName } = useMemberSummary(post.authorId);
  const { headline = '' } = post;
  const params = { postId: post.id };
  return (
    <ResultRow
      leading={
        post.isNews ? <RowIcon name="megaphone" /> : <MemberAvatar memberId={post.authorId} />
      }
      title={headline || displayName}
      titleQuery={headline && query}
      captions={[post.isNews ? t('feed.news') : groupName, formatDate(post.createdAt)]}
      text={useDisplayText(appendPollOptions(post))}
      query={query}
      isSelected={useIsRouteSelected('PostDetail', params)}
      onPress={() => navigation.navigate('PostDetail', params)}
    />
  );
}
