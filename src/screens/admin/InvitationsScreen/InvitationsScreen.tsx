import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationOverview } from '../../../components/admin/invitations/InvitationOverview';
import { Screen } from '../../../components/common/Screen';
import { useInvitationSummary } from '../../../hooks/admin/useInvitations';

export function InvitationsScreen(): ReactElement {
  const { t } = useTranslation();
  const summary = useInvitationSummary();
  return (
    <Screen title={t('admin.invitations.title')}>
      <InvitationOverview summary={summary} />
    </Screen>
  );
}
