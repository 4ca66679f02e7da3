import { MAX_INBOX_ACTOR_COUNT, type InboxEntry } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { ListRow } from '../../../components/common/ListRow';
import { RowIcon } from '../../../components/common/RowIcon';
import { SentenceText } from '../../../components/common/SentenceText';
import { EventCover } from '../../../components/events/EventCover';
import { GroupAvatar } from '../../../components/groups/GroupAvatar';
import { MemberAvatar } from '../../../components/members/MemberAvatar';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useNow } from '../../../hooks/useNow';
import { i18n } from '../../../i18n';
import { createStyles, useTheme } from '../../../theme';
import { formatRelativeTime } from '../../../utils/formatDate';
import { useEntrySubject } from './useEntrySubject';

const ACTORS_MARKER = '<actors>';

function getSentence({ type, parameters, actorIds, target }: InboxEntry): string {
  const variant =
    parameters.field ?? parameters.sanctionType ?? parameters.contentType ?? target.type;
  const sentence = i18n.t(`inbox.sentences.${type}_${variant}`, i18n.t(`inbox.sentences.${type}`));
  if (parameters.scope === 'following') return i18n.t('inbox.followingDates', { sentence });
  if (actorIds.length <= 1) return sentence;
  const actors =
    actorIds.length >= MAX_INBOX_ACTOR_COUNT
      ? i18n.t('inbox.manyActors')
      : i18n.t('inbox.actors', { count: actorIds.length - 1 });
  return sentence.replace(ACTORS_MARKER, actors);
}

interface InboxRowProps {
  entry: InboxEntry;
  onPress: () => void;
}

export function InboxRow({ entry, onPress }: InboxRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const getMember = useMemberLookup();
  const { group, event, chatTitle, detail } = useEntrySubject(entry);
  const time = formatRelativeTime(entry.createdAt, useNow());
  const sentence = getSentence(entry);
  const actorId = entry.actorIds.at(-1);
  const names: Record<string, string> = {
    actors: actorId ? getMember(actorId).displayName : t('inbox.unknown.actors'),
    group: group?.name ?? chatTitle ?? t('inbox.unknown.group'),
    event: event?.title ?? t('inbox.unknown.event'),
  };

  function renderPicture(): ReactElement {
    if (actorId && sentence.includes(ACTORS_MARKER)) return <MemberAvatar memberId={actorId} />;
    if (event) {
      return (
        <Avatar id={event.id} name={event.title} shape="square">
          <EventCover event={event} />
        </Avatar>
      );
    }
    return group ? <GroupAvatar group={group} /> : <RowIcon name="notifications-outline" />;
  }

  return (
    <ListRow
      leading={renderPicture()}
      title={<SentenceText sentence={sentence} getName={(marker) => names[marker]} />}
      subtitle={
        <View style={!isLargeText && styles.line}>
          {!!detail && (
            <AppText variant="small" color="textSecondary" numberOfLines={1} style={styles.detail}>
              {detail}
            </AppText>
          )}
          <AppText variant="small" color="textSecondary">
            {detail && !isLargeText ? t('inbox.timeAfterDetail', { time }) : time}
          </AppText>
        </View>
      }
      onPress={onPress}
      style={!entry.isRead && styles.unread}
    />
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  unread: { backgroundColor: colors.primarySoft },
  line: { flexDirection: 'row', gap: spacing.xs },
  detail: { flexShrink: 1 },
}));
