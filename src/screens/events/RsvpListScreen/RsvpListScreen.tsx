import { RSVP_STATUSES, type RsvpStatus } from '@clubroom/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../../api/events.api';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { TopTabs } from '../../../components/common/TopTabs';
import { MemberPicker } from '../../../components/members/MemberPicker';
import { useEvent } from '../../../hooks/events/useEvent';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSubscription } from '../../../hooks/useSubscription';
import type { ScreenProps } from '../../../types/navigation';

export function RsvpListScreen({ route }: ScreenProps<{ eventId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { eventId } = route.params;
  const { value: event } = useEvent(eventId);
  const [status, setStatus] = useState<RsvpStatus>('going');
  const rsvps = useSubscription(eventsApi.endpoints.getEventRsvps, {
    eventId,
    status,
  });
  const memberIds = useMemo(() => rsvps.value?.map(({ memberId }) => memberId), [rsvps.value]);

  return (
    <Screen title={t('events.rsvp.listTitle')} subtitle={event?.title} background="surface">
      <TopTabs
        tabs={RSVP_STATUSES.map((key) => ({
          key,
          label: t(`events.rsvp.statuses.${key}`),
          count: event?.rsvpCounts[key],
        }))}
        selectedKey={status}
        onSelect={setStatus}
      />
      <AsyncContent
        result={rsvps}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('events.rsvp.emptyTitle')}
            message={t('events.rsvp.emptyMessage')}
          />
        }
      >
        {() => (
          <MemberPicker
            memberIds={memberIds}
            // `rsvpCounts` includes them, and their RSVP applies again once they are reinstated.
            shouldIncludeInactive
            onSelect={(memberId) => navigation.navigate('MemberProfile', { memberId })}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
