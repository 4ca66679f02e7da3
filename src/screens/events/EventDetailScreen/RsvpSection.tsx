import { RSVP_STATUSES, type OrganizationEvent } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { useOwnRsvpStatus } from '../../../hooks/events/useOwnRsvpStatus';
import { useEnqueueOperation } from '../../../hooks/outbox/useEnqueueOperation';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { RsvpOption } from './RsvpOption';
import { useStyles } from './styles';

interface RsvpSectionProps {
  event: OrganizationEvent;
  isOpen: boolean;
}

export function RsvpSection({
  event: { id: eventId, rsvpCounts },
  isOpen,
}: RsvpSectionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { isOrganizationAdmin } = useAccount();
  const isOnline = useIsOnline();
  const ownStatus = useOwnRsvpStatus(eventId);
  const enqueueOperation = useEnqueueOperation();
  const title = t(isOpen ? 'events.rsvp.question' : 'events.rsvp.listTitle');

  return (
    <View style={styles.section}>
      <SectionHeading title={title} isPadded={false} />
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {RSVP_STATUSES.map((status) => (
          <RsvpOption
            key={status}
            status={status}
            count={rsvpCounts[status]}
            isSelected={status === ownStatus}
            disabled={!isOpen || !isOnline}
            onPress={() => enqueueOperation({ type: 'setRsvp', payload: { eventId, status } })}
          />
        ))}
      </View>
      {isOpen && !isOnline && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('common.requiresConnection')}
        </AppText>
      )}
      {isOrganizationAdmin && (
        <Button
          label={t('events.rsvp.openList')}
          icon="people-outline"
          variant="text"
          onPress={() => navigation.navigate('RsvpList', { eventId })}
        />
      )}
    </View>
  );
}
