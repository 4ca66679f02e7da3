import type { Post } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNoticeState } from '../../hooks/notices/useNoticeState';
import { useEnqueueOperation } from '../../hooks/outbox/useEnqueueOperation';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createStyles } from '../../theme';
import { showToast } from '../../utils/toast';
import { Button } from '../common/Button';
import { Tag } from '../common/Tag';

/** What an official notice adds to news: the member's confirmation, and the admin's report. */
export function NoticeActions({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { isOrganizationAdmin } = useAccount();
  const enqueueOperation = useEnqueueOperation();
  const state = useNoticeState([post])(post);
  const postId = post.id;

  return (
    <View style={styles.actions}>
      {state === 'unconfirmed' && (
        <Button
          isCompact
          icon="checkmark"
          label={t('notices.confirm')}
          requiresConnection
          onPress={() =>
            enqueueOperation({ type: 'confirmNotice', payload: { postId } }, () =>
              showToast(t('notices.thanks')),
            )
          }
          style={styles.button}
        />
      )}
      {state === 'confirmed' && (
        <View>
          <Tag label={t('notices.confirmed')} icon="checkmark" tint="green" />
        </View>
      )}
      {isOrganizationAdmin && (
        <Button
          isCompact
          variant="secondary"
          label={t('notices.showReport')}
          onPress={() => navigation.navigate('NoticeReport', { postId })}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
  },
  button: { flexGrow: 1, flexShrink: 1 },
}));
