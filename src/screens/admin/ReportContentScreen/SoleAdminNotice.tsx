import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useMemberSearch } from '../../../hooks/members/useMemberSearch';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useBrand } from '../../../hooks/useBrand';
import { useServices } from '../../../hooks/useServices';

/** Shown if `authorId` is the only active organization admin, so that nobody can read the report. */
export function SoleAdminNotice({ authorId }: { authorId: string }): ReactElement | null {
  const { t } = useTranslation();
  const organizationName = useBrand().name;
  const { supportEmail } = useServices().config;
  const { displayName } = useMemberSummary(authorId);
  const [admin, secondAdmin] = useMemberSearch('', { shouldIncludeUnlisted: true }).filter(
    ({ badges }) => badges.includes('admin'),
  );
  if (admin?.id !== authorId || secondAdmin) return null;

  return (
    <Notice
      role="alert"
      icon="alert-circle-outline"
      tint="amber"
      message={t('admin.reports.form.soleAdminNotice', {
        name: displayName,
        organizationName,
        supportEmail,
      })}
    />
  );
}
