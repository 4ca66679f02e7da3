import type { Comment } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Button } from '../../../components/common/Button';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { Skeleton } from '../../../components/common/Skeleton';
import type { PaginatedList } from '../../../hooks/usePaginatedList';
import { useStyles } from './styles';

/** What precedes the comments: their heading, their loading state and the paging control. */
export function CommentListStatus({
  comments,
}: {
  comments: PaginatedList<Comment>;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.commentsSection}>
      <SectionHeading title={t('feed.comment.heading')} />
      <AsyncContent
        isInline
        result={comments}
        skeleton={<Skeleton count={2} />}
        empty={
          <AppText variant="small" color="textSecondary" isCentered style={styles.emptyComments}>
            {t('feed.comment.empty')}
          </AppText>
        }
      >
        {() =>
          comments.hasOlder && (
            <Button
              variant="text"
              isCompact
              requiresConnection
              label={t('feed.comment.showEarlier')}
              isLoading={comments.isLoadingOlder}
              onPress={comments.loadOlder}
            />
          )
        }
      </AsyncContent>
    </View>
  );
}
