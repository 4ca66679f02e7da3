import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '../../../components/common/CountBadge';
import { IconButton } from '../../../components/common/IconButton';
import { useUnreadInboxEntries } from '../../../hooks/inbox/useInbox';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { createStyles } from '../../../theme';

const MAX_DISPLAYED_COUNT = 9;

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const count = useUnreadInboxEntries().length;
  const countLabel =
    count > MAX_DISPLAYED_COUNT
      ? t('inbox.openMany', { count: MAX_DISPLAYED_COUNT })
      : t('inbox.open', { count });
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={count === 0 ? t('inbox.title') : countLabel}
        color="onHeader"
        onPress={() => navigation.navigate('Inbox')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={count} maxCount={MAX_DISPLAYED_COUNT} />
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
}));
