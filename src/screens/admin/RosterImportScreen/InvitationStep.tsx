import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationForm } from '../../../components/admin/invitations/InvitationForm';
import { InvitationOverview } from '../../../components/admin/invitations/InvitationOverview';
import { ActionBar } from '../../../components/common/ActionBar';
import { Button } from '../../../components/common/Button';
import { useInvitationSummary } from '../../../hooks/admin/useInvitations';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

/** The content of the import's last step, with its own action bar. `header` is the import's result. */
export function InvitationStep({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summary = useInvitationSummary();
  const [isSent, setIsSent] = useState(false);

  if (!isSent && summary.value && summary.value.counts.uninvited > 0) {
    return (
      <InvitationForm
        type="invitation"
        recipientCount={summary.value.counts.uninvited}
        lastMessage={summary.value.lastMessage}
        header={header}
        onSent={() => setIsSent(true)}
        onSkip={() => navigation.goBack()}
      />
    );
  }
  // The cached summary predates the import.
  const isCounting = !isSent && summary.isStale;
  return (
    <>
      <InvitationOverview summary={summary} header={header} />
      <ActionBar>
        <Button
          label={t('admin.invitations.done')}
          isLoading={isCounting}
          onPress={() => navigation.goBack()}
        />
      </ActionBar>
    </>
  );
}
