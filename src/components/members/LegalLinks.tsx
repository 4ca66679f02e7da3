import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { createStyles } from '../../theme';
import { openUrl } from '../../utils/openUrl';
import { Button } from '../common/Button';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { termsUrl, privacyUrl } = useServices().config;
  return (
    <View style={styles.links}>
      <Button
        variant="text"
        isCompact
        label={t('members.terms')}
        onPress={() => openUrl(termsUrl)}
      />
      <Button
        variant="text"
        isCompact
        label={t('members.privacyPolicy')}
        onPress={() => openUrl(privacyUrl)}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
