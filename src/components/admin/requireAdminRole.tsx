import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

/** Unmounts `AdminScreen`, and the data that it shows, as soon as the member loses the role. */
export function requireAdminRole<TProps extends object>(
  AdminScreen: ComponentType<TProps>,
): (props: NoInfer<TProps>) => ReactElement {
  return function AdminRoleGuard(props: TProps): ReactElement {
    const { t } = useTranslation();
    const { isOrganizationAdmin } = useAccount();
    if (isOrganizationAdmin) return <AdminScreen {...props} />;
    return (
      <Screen title={t('admin.title')}>
        <EmptyState
          icon="lock-closed-outline"
          title={t('admin.roleRequired')}
          message={t('admin.roleRequiredHint')}
        />
      </Screen>
    );
  };
}
