import type { Group } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Button, type ButtonProps } from '../../../components/common/Button';
import { CardSection } from '../../../components/common/CardSection';
import { EmptyState } from '../../../components/common/EmptyState';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { NavigationRow } from '../../../components/common/NavigationRow';
import { GroupAdminScreen } from '../../../components/groups/GroupAdminScreen';
import { useGroupInvitations } from '../../../hooks/groups/useGroupInvitations';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../types/navigation';
import { formatInvitationExpiry } from '../../../utils/groups/groupTexts';
import { InvitationCard, InvitationUsage } from './InvitationCard';
import { NewInvitationSheet } from './NewInvitationSheet';

/** Shows the QR code of the selected invitation, by default the newest, above the others. */
function InvitationList({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { value: invitations = [], ...status } = useGroupInvitations(group.id, nowMs);
  const [selectedId, setSelectedId] = useState<string>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const createAction: ButtonProps = {
    label: t('groups.admission.invitations.create'),
    icon: 'add',
    requiresConnection: true,
    onPress: () => setIsSheetVisible(true),
  };

  return (
    <>
      <AsyncContent
        result={{
          ...status,
          value: invitations.find(({ id }) => id === selectedId) ?? invitations[0],
        }}
        empty={
          <EmptyState
            icon="qr-code-outline"
            title={t('groups.admission.invitations.emptyTitle')}
            message={t('groups.admission.invitations.emptyMessage')}
            action={createAction}
          />
        }
      >
        {(selected) => (
          // The key returns the scroll position to the QR code.
          <FormScrollView key={selected.id}>
            <InvitationCard group={group} invitation={selected} nowMs={nowMs} />
            <Button {...createAction} variant="secondary" />
            {invitations.length > 1 && (
              <CardSection title={t('groups.admission.invitations.others')} isPadded={false}>
                {invitations
                  .filter((invitation) => invitation !== selected)
                  .map((invitation) => (
                    <NavigationRow
                      key={invitation.id}
                      icon="qr-code-outline"
                      title={formatInvitationExpiry(invitation, nowMs)}
                      subtitle={<InvitationUsage invitation={invitation} />}
                      onPress={() => setSelectedId(invitation.id)}
                    />
                  ))}
              </CardSection>
            )}
          </FormScrollView>
        )}
      </AsyncContent>
      <NewInvitationSheet
        group={group}
        isVisible={isSheetVisible}
        onCreate={setSelectedId}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function GroupInvitationsScreen({ route }: ScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <GroupAdminScreen
      groupId={route.params.groupId}
      title={t('groups.admission.invitations.title')}
    >
      {(group) => <InvitationList group={group} />}
    </GroupAdminScreen>
  );
}
