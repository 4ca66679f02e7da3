import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSection } from '../../../components/common/CardSection';
import { ListRow } from '../../../components/common/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { RosterPerson } from '../../../types/RosterPerson';
import { formatDate } from '../../../utils/formatDate';

export function InvitationSection({ person }: { person: RosterPerson }): ReactElement | null {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.invitations' });
  const navigation = useAppNavigation();
  const { id, memberId, endReason, invitationStatus, invitedAt } = person;
  if (memberId !== null || endReason !== null) return null;

  return (
    <CardSection title={t('entry.title')} isPadded={false}>
      {invitationStatus === 'queued' ? (
        <ListRow icon="paper-plane-outline" title={t('entry.queued')} />
      ) : (
        <ListRow
          icon="mail-outline"
          title={t(invitationStatus ? 'entry.inviteAgain' : 'entry.invite')}
          subtitle={
            invitedAt === undefined
              ? t(`joined.statuses.${invitationStatus ?? 'uninvited'}`)
              : t('entry.sentAt', { date: formatDate(invitedAt) })
          }
          hasChevron
          onPress={() =>
            navigation.navigate('InvitationForm', { type: 'invitation', entryIds: [id] })
          }
        />
      )}
    </CardSection>
  );
}
