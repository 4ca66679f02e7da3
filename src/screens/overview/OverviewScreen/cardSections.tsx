import { getEventPhase, isEventOpen, type Group } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { EventCover } from '../../../components/events/EventCover';
import { EventDateTile } from '../../../components/events/EventDateTile';
import { GroupCover } from '../../../components/groups/GroupCover';
import { useUpcomingEvents } from '../../../hooks/events/useUpcomingEvents';
import { useMyGroups } from '../../../hooks/groups/useMyGroups';
import { useSuggestedGroups } from '../../../hooks/groups/useSuggestedGroups';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import { formatEventStart } from '../../../utils/events/formatEventTime';
import { formatGroupSummary } from '../../../utils/groups/groupTexts';
import { OverviewSection, type SectionProps } from './OverviewSection';
import { useStyles } from './styles';

interface CoverCardProps {
  title: string;
  subtitle: string;
  onPress: () => void;
  /** The cover. */
  children: ReactNode;
}

function CoverCard({ title, subtitle, onPress, children }: CoverCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card isPadded={false} onPress={onPress} style={styles.card}>
      <View style={styles.cover}>{children}</View>
      <View style={styles.cardTexts}>
        <AppText weight="semibold" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
    </Card>
  );
}

export function NextEvents(props: SectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const { value = [] } = useUpcomingEvents(undefined, nowMs);
  const events = value.filter((event) => isEventOpen(getEventPhase(event, nowMs)));
  return (
    <OverviewSection
      title={t('events.list.upcoming')}
      items={events}
      {...props}
      renderItem={(event) => (
        <CoverCard
          title={event.title}
          subtitle={compact([formatEventStart(event), event.location]).join(' · ')}
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        >
          <EventCover event={event} />
          <EventDateTile event={event} isMuted={false} />
        </CoverCard>
      )}
    />
  );
}

interface GroupSectionProps extends SectionProps {
  title: string;
  items: Group[];
}

function GroupSection(props: GroupSectionProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <OverviewSection
      {...props}
      renderItem={(group) => (
        <CoverCard
          title={group.name}
          subtitle={formatGroupSummary(group)}
          onPress={() => navigation.navigate('Group', { groupId: group.id })}
        >
          <GroupCover group={group} />
        </CoverCard>
      )}
    />
  );
}

export function MyGroups(props: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { value = [] } = useMyGroups();
  return <GroupSection {...props} title={t('groups.list.tabs.mine')} items={value} />;
}

export function SuggestedGroups(props: SectionProps): ReactElement {
  const { t } = useTranslation();
  const groups = useSuggestedGroups();
  return <GroupSection {...props} title={t('groups.list.suggestions')} items={groups} />;
}
