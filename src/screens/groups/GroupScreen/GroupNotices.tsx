import { isRecentlyWidened, type Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { usePendingRequestCount } from '../../../hooks/groups/usePendingRequestCount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import { useStyles } from './styles';

/** Tells admins of waiting requests, and members that the group's audience has grown. */
export function GroupNotices({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const count = usePendingRequestCount(group.id);
  const isWidened = isRecentlyWidened(group, useNow());
  return (
    <>
      {count > 0 && (
        <Notice
          icon="person-add-outline"
          message={t('groups.page.requestsWaiting', { count })}
          action={{
            label: t('groups.page.reviewRequests'),
            onPress: () =>
              navigation.navigate('GroupSettings', { groupId: group.id, tab: 'requests' }),
          }}
          style={styles.notice}
        />
      )}
      {isWidened && group.visibility !== 'hidden' && (
        <Notice
          icon="eye-outline"
          tint="amber"
          message={t(`groups.page.widened.${group.visibility}`)}
          style={styles.notice}
        />
      )}
    </>
  );
}
