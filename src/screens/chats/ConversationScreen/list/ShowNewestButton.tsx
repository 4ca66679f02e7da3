import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '../../../../components/common/AppPressable';
import { CountBadge } from '../../../../components/common/CountBadge';
import { Icon } from '../../../../components/common/Icon';
import { useStyles } from './styles';

interface ShowNewestButtonProps {
  unreadCount: number;
  onPress: () => void;
}

export function ShowNewestButton({ unreadCount, onPress }: ShowNewestButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label =
    unreadCount > 0
      ? t('messages.list.showNewestWithCount', { count: unreadCount })
      : t('messages.list.showNewest');
  return (
    <AppPressable aria-label={label} onPress={onPress} style={styles.newestButton}>
      <Icon name="chevron-down" color="primaryText" />
      <CountBadge count={unreadCount} style={styles.newestCount} />
    </AppPressable>
  );
}
