import { MAX_UNREAD_COUNT } from '@clubroom/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Notice } from '../../../../components/common/Notice';
import { useNow } from '../../../../hooks/useNow';
import { formatDaySeparator } from '../../../../utils/formatDate';
import { useStyles } from './styles';

export const DaySeparator = memo(function DaySeparator({
  dayStartMs,
  isHistoryStart,
}: {
  dayStartMs: number;
  isHistoryStart?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useNow();
  return (
    <>
      {isHistoryStart && (
        <Notice
          icon="eye-off-outline"
          message={t('messages.cutOffHistory.notice')}
          style={styles.historyNotice}
        />
      )}
      <AppText
        variant="caption"
        weight="semibold"
        color="textSecondary"
        isCentered
        style={styles.daySeparator}
      >
        {formatDaySeparator(dayStartMs, nowMs)}
      </AppText>
    </>
  );
});

export const UnreadSeparator = memo(function UnreadSeparator({
  count,
}: {
  count: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.unreadSeparator}>
      <View style={styles.unreadLine} />
      <AppText variant="caption" weight="semibold" color="accentText">
        {count >= MAX_UNREAD_COUNT
          ? t('messages.list.manyUnread')
          : t('messages.list.unreadCount', { count })}
      </AppText>
      <View style={styles.unreadLine} />
    </View>
  );
});
