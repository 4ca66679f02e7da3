import type { InvitationMailType, InvitationSummary } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationForm } from '../../../components/admin/invitations/InvitationForm';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { useInvitationSummary } from '../../../hooks/admin/useInvitations';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ScreenProps } from '../../../types/navigation';
import { showToast } from '../../../utils/toast';

export function InvitationFormScreen({
  route,
}: ScreenProps<{ type: InvitationMailType; entryIds?: string[] }>): ReactElement {
  const { type, entryIds } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const result = useInvitationSummary();

  function countRecipients({ counts, remindableCount }: InvitationSummary): number {
    return entryIds?.length ?? (type === 'invitation' ? counts.uninvited : remindableCount);
  }

  function closeForm(): void {
    navigation.goBack();
    if (entryIds) showToast(t('admin.invitations.entry.queued'));
    else navigation.navigate('Invitations');
  }

  return (
    <Screen title={t(`admin.invitations.${type}.title`)}>
      <AsyncContent
        result={result}
        isEmpty={(summary) => countRecipients(summary) === 0}
        empty={<EmptyState icon="checkmark" title={t(`admin.invitations.${type}.emptyTitle`)} />}
      >
        {(summary) => (
          <InvitationForm
            {...route.params}
            recipientCount={countRecipients(summary)}
            lastMessage={summary.lastMessage}
            onSent={closeForm}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
