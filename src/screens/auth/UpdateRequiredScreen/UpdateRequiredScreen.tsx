import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AuthLayout } from '../../../components/auth/AuthLayout';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useBrand } from '../../../hooks/useBrand';
import { selectPublicSettings } from '../../../reducers/publicSettings.reducer';
import { openUrl } from '../../../utils/openUrl';

export function UpdateRequiredScreen(): ReactElement {
  const { t } = useTranslation();
  const organizationName = useBrand().name;
  const storeUrls = useAppSelector(selectPublicSettings)?.storeUrls;
  const storeUrl = Platform.OS === 'ios' ? storeUrls?.ios : storeUrls?.android;
  return (
    <AuthLayout title={t('update.title')}>
      <AppText color="textSecondary">{t('update.message', { organizationName })}</AppText>
      <Notice icon="shield-checkmark-outline" message={t('update.unsentWork')} />
      {storeUrl ? (
        <Button label={t('update.openStore')} onPress={() => openUrl(storeUrl)} />
      ) : (
        <AppText>{t('update.storeHint')}</AppText>
      )}
    </AuthLayout>
  );
}
