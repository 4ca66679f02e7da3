import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useDialogs } from '../../../hooks/useDialogs';
import { selectIsOutboxRestored } from '../../../reducers/outbox.reducer';
import { discardUnreadableRecord } from '../../../store/outbox/outboxStorage';
import { showErrorToast } from '../../../utils/toast';
import { useStyles } from './styles';

export function UnreadableCard({ recordId }: { recordId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { confirm } = useDialogs();
  const isBlocking = !useAppSelector(selectIsOutboxRestored);

  async function discardRecord(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('outbox.unreadable.discardTitle'),
      message: t('outbox.discardFiles'),
      confirmLabel: t('outbox.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(discardUnreadableRecord(recordId)).catch(showErrorToast);
  }

  return (
    <View style={styles.cell}>
      <Card role="article" isPadded={false}>
        <View style={styles.body}>
          <AppText weight="semibold">{t('outbox.unreadable.title')}</AppText>
          <AppText variant="small" color="textSecondary">
            {t('outbox.unreadable.message')}
          </AppText>
          {isBlocking && (
            <AppText variant="small" color="textSecondary">
              {t('outbox.unreadable.blocking')}
            </AppText>
          )}
        </View>
        <View style={[styles.actions, styles.singleAction]}>
          <Button
            isCompact
            variant="dangerText"
            label={t('outbox.discard')}
            onPress={discardRecord}
          />
        </View>
      </Card>
    </View>
  );
}
