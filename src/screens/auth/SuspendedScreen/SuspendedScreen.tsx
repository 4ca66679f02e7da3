import { getDeletionPageUrl } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../../../components/auth/AuthLayout';
import { Button } from '../../../components/common/Button';
import { LinkedText } from '../../../components/common/LinkedText';
import { useSignOut } from '../../../hooks/auth/useSignOut';
import { useAccount } from '../../../hooks/useAccount';
import { useBrand } from '../../../hooks/useBrand';
import { useServices } from '../../../hooks/useServices';
import { openUrl } from '../../../utils/openUrl';

export function SuspendedScreen(): ReactElement {
  const { t } = useTranslation();
  const organizationName = useBrand().name;
  const { supportEmail, linkBaseUrl } = useServices().config;
  const reason = useAccount().endReason ?? 'suspended';
  const signOut = useSignOut();
  return (
    <AuthLayout title={t(`auth.noAccess.${reason}.title`)}>
      <LinkedText
        color="textSecondary"
        shouldLinkEmails
        text={t(`auth.noAccess.${reason}.message`, { organizationName, supportEmail })}
      />
      <Button variant="secondary" label={t('auth.signOut')} onPress={signOut} />
      <Button
        variant="text"
        isCompact
        label={t('deletion.title')}
        onPress={() => openUrl(getDeletionPageUrl(linkBaseUrl))}
      />
    </AuthLayout>
  );
}
