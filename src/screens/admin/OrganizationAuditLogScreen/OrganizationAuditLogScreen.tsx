import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { AuditLog } from '../../../components/groups/AuditLog';

export function OrganizationAuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('admin.auditLog')} background="surface">
      <AuditLog groupId={null} />
    </Screen>
  );
}
