import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAddPasskey } from '../../hooks/auth/useAddPasskey';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { passkeyOfferDismissed, selectSession } from '../../reducers/session.reducer';
import { createStyles, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

/** Offers a passkey from profile setup until the app restarts. Renders nothing at other times. */
export function PasskeyOffer(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const dispatch = useAppDispatch();
  const { passkeys } = useServices();
  const isOffered = useAppSelector((state) => selectSession(state).isPasskeyOffered);
  const { addPasskey, isAdding } = useAddPasskey();
  if (!isOffered || !passkeys.isSupported()) return null;

  async function acceptOffer(): Promise<void> {
    if (await addPasskey()) dispatch(passkeyOfferDismissed());
  }

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        {!isLargeText && <Icon name="key-outline" size="md" color="primaryText" />}
        <AppText weight="semibold" style={styles.title}>
          {t('auth.passkeys.offerTitle')}
        </AppText>
      </View>
      <AppText variant="small" color="textSecondary">
        {t('auth.passkeys.explanation')}
      </AppText>
      <View style={styles.row}>
        <Button
          isCompact
          label={t('auth.passkeys.add')}
          onPress={acceptOffer}
          isLoading={isAdding}
          requiresConnection
        />
        <Button
          isCompact
          variant="text"
          label={t('auth.passkeys.notNow')}
          onPress={() => dispatch(passkeyOfferDismissed())}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
}));
