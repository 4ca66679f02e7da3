import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectFailedEntries, selectUnreadableRecords } from '../../reducers/outbox.reducer';
import { createStyles } from '../../theme';
import { Notice } from '../common/Notice';

/** Links to the rejected operations, whose own list or chat may no longer be reachable. */
export function UnsentNotice(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const count = useAppSelector(
    (state) => selectFailedEntries(state).length + selectUnreadableRecords(state).length,
  );
  if (count === 0) return null;
  return (
    <Notice
      role="status"
      tint="red"
      icon="alert-circle-outline"
      message={t('outbox.notice', { count })}
      action={{ label: t('outbox.review'), onPress: () => navigation.navigate('Unsent') }}
      style={styles.notice}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  notice: { margin: spacing.md, marginBottom: spacing.xs },
}));
