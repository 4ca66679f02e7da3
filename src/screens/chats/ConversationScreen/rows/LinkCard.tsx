import type { ShareTarget } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../../../components/common/AppPressable';
import { AppText } from '../../../../components/common/AppText';
import { RowIcon } from '../../../../components/common/RowIcon';
import { EventDateTile } from '../../../../components/events/EventDateTile';
import { GroupAvatar } from '../../../../components/groups/GroupAvatar';
import { MemberAvatar } from '../../../../components/members/MemberAvatar';
import { useBlockedMemberIds } from '../../../../hooks/chats/useBlockedMemberIds';
import { useDisplayText } from '../../../../hooks/content/useMentions';
import { useEvent } from '../../../../hooks/events/useEvent';
import { usePost } from '../../../../hooks/feed/usePost';
import { useGroup } from '../../../../hooks/groups/useGroup';
import { hasProfile } from '../../../../hooks/members/memberSummaries';
import { selectMemberName } from '../../../../hooks/members/useMemberNames';
import { useMemberSummary } from '../../../../hooks/members/useMemberSummary';
import { useOpenShareTarget } from '../../../../hooks/sharing/useOpenShareTarget';
import { useAppSelector } from '../../../../hooks/useAppStore';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../../../theme';
import { formatZonedPeriod } from '../../../../utils/events/formatEventTime';
import { formatDateTime } from '../../../../utils/formatDate';
import { formatCount } from '../../../../utils/formatNumber';
import { getContentSummary } from '../../../../utils/getContentSummary';
import { formatJoinDate } from '../../../../utils/members/formatJoinDate';

interface LinkCardProps {
  target: ShareTarget;
  isOnPrimary: boolean;
  onLongPress: () => void;
}

interface CardFrameProps extends LinkCardProps {
  /** Undefined until the target has loaded. Null if it is missing, or hidden from the member. */
  content: { picture: ReactNode; title: string; subtitle: ReactNode } | null | undefined;
}

/** Has one size in every state, so the row keeps its height when the target loads. */
function CardFrame({ target, content, isOnPrimary, onLongPress }: CardFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openTarget = useOpenShareTarget();
  const { picture, title, subtitle } = content ?? {
    picture: <RowIcon name={content === null ? 'lock-closed-outline' : 'link-outline'} />,
    title: t(`messages.links.kinds.${target.collection}`),
    subtitle: t(content === null ? 'messages.links.unavailable' : 'messages.links.open'),
  };
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  return (
    <AppPressable
      role="link"
      onPress={() => openTarget?.(target)}
      onLongPress={onLongPress}
      style={[styles.card, isOnPrimary && styles.cardOnPrimary]}
    >
      <View aria-hidden style={styles.picture}>
        {picture}
      </View>
      <View style={styles.texts}>
        <AppText weight="semibold" color={isOnPrimary ? 'onPrimary' : 'text'} {...lineProps}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color={isOnPrimary ? 'onPrimarySecondary' : 'textSecondary'}
          {...lineProps}
        >
          {subtitle}
        </AppText>
      </View>
    </AppPressable>
  );
}

function PostLinkCard(props: LinkCardProps): ReactElement {
  const { t } = useTranslation();
  const post = usePost(props.target.id).value;
  const blockedMemberIds = useBlockedMemberIds();
  const name = useAppSelector((state) => (post ? selectMemberName(state, post.authorId) : ''));
  const title = useDisplayText(post ? getContentSummary(post) : '');
  if (!post) return <CardFrame {...props} content={post} />;
  const isShown = post.deletedAt === null && (post.isNews || !blockedMemberIds.has(post.authorId));
  const subtitle = t(post.isNews ? 'messages.links.newsBy' : 'messages.links.postBy', { name });
  const picture = <MemberAvatar memberId={post.authorId} />;
  return <CardFrame {...props} content={isShown ? { picture, title, subtitle } : null} />;
}

function EventLinkCard(props: LinkCardProps): ReactElement {
  const { t } = useTranslation();
  const event = useEvent(props.target.id).value;
  const content = event && {
    picture: <EventDateTile event={event} isMuted={event.cancelledAt !== null} />,
    title: event.title,
    subtitle:
      event.cancelledAt === null
        ? compact([
            event.isAllDay ? formatZonedPeriod(event) : formatDateTime(event.startsAt),
            event.location,
          ]).join(' · ')
        : t('messages.links.cancelled'),
  };
  return <CardFrame {...props} content={content} />;
}

function GroupLinkCard(props: LinkCardProps): ReactElement {
  const { t } = useTranslation();
  const group = useGroup(props.target.id).value;
  const content = group && {
    picture: <GroupAvatar group={group} />,
    title: group.name,
    subtitle: t('messages.memberCount', {
      count: group.memberCount,
      formattedCount: formatCount(group.memberCount),
    }),
  };
  return <CardFrame {...props} content={content} />;
}

function MemberLinkCard(props: LinkCardProps): ReactElement {
  const member = useMemberSummary(props.target.id);
  if (!hasProfile(member))
    return <CardFrame {...props} content={member.status === 'loading' ? undefined : null} />;
  const content = {
    picture: <MemberAvatar memberId={member.id} />,
    title: member.displayName,
    subtitle: formatJoinDate(member),
  };
  return <CardFrame {...props} content={content} />;
}

/** Loads nothing, because a preview would cost a call for each reader. */
function InvitationLinkCard(props: LinkCardProps): ReactElement {
  return <CardFrame {...props} content={undefined} />;
}

const CARDS = {
  posts: PostLinkCard,
  events: EventLinkCard,
  groups: GroupLinkCard,
  members: MemberLinkCard,
  invitations: InvitationLinkCard,
};

/** Each reader loads the target with their own access, so the message discloses nothing about it. */
export function LinkCard(props: LinkCardProps): ReactElement {
  const Card = CARDS[props.target.collection];
  return <Card {...props} />;
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row + 2 * spacing.sm,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.bubble - spacing.xs,
    backgroundColor: colors.field,
  },
  cardOnPrimary: { backgroundColor: colors.primaryInset },
  // A date tile is larger than an avatar, and with a year it also takes the card's padding.
  picture: { alignItems: 'center', minWidth: sizes.row, marginVertical: -spacing.sm },
  texts: { flexGrow: 1, flexShrink: 1, width: sizes.touchTarget * 4.5, gap: spacing.xxs },
}));
