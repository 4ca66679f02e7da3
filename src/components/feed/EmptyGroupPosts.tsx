import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyState } from '../common/EmptyState';

export function EmptyGroupPosts({
  groupId,
  canPost,
}: {
  groupId: string;
  canPost: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const action = {
    label: t('feed.emptyGroup.action'),
    onPress: () => navigation.navigate('PostComposer', { groupId }),
  };
  return (
    <EmptyState
      icon="newspaper-outline"
      title={t('feed.emptyGroup.title')}
      message={t(canPost ? 'feed.emptyGroup.memberMessage' : 'feed.emptyGroup.visitorMessage')}
      action={canPost ? action : undefined}
    />
  );
}
