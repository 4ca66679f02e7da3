import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandLogo } from '../../../components/brand/BrandLogo';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { InlineError } from '../../../components/common/InlineError';
import type { usePictureUpload } from '../../../hooks/media/usePictureUpload';
import type { DisplayedBrand } from '../../../hooks/useBrand';
import { useDialogs } from '../../../hooks/useDialogs';
import { useStyles } from './styles';

interface LogoFieldProps {
  brand: DisplayedBrand;
  upload: ReturnType<typeof usePictureUpload>;
}

export function LogoField({
  brand,
  upload: { hasPicture, pendingUpload, actions, retryUpload },
}: LogoFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showActionSheet } = useDialogs();
  const title = t('admin.appearance.logo');
  const error = pendingUpload?.status === 'failed' ? pendingUpload.error : null;
  return (
    <View style={styles.field}>
      <AppText variant="small" weight="semibold">
        {title}
      </AppText>
      <View style={styles.logoRow}>
        <View style={styles.logoFrame}>
          <BrandLogo brand={brand} size="md" />
        </View>
        <Button
          isCompact
          variant="secondary"
          icon="image-outline"
          label={t(hasPicture ? 'admin.appearance.changeLogo' : 'admin.appearance.addLogo')}
          isLoading={pendingUpload !== undefined && error === null}
          onPress={() => showActionSheet({ title, actions })}
        />
      </View>
      <InlineError error={error} onRetry={retryUpload} />
      <AppText variant="caption" color="textSecondary">
        {t('admin.appearance.publicHint')}
      </AppText>
    </View>
  );
}
