import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroup } from '../../hooks/groups/useGroup';
import { useWriteRestriction } from '../../hooks/moderation/useWriteRestriction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyState } from '../common/EmptyState';

export function EmptyGroupPosts({
  groupId,
  isMember,
}: {
  groupId: string;
  isMember: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const restriction = useWriteRestriction(useGroup(groupId).value, 'post');
  const prompt = t(isMember ? 'feed.emptyGroup.memberMessage' : 'feed.emptyGroup.visitorMessage');
  const action = {
    label: t('feed.emptyGroup.action'),
    variant: 'secondary' as const,
    onPress: () => navigation.navigate('PostComposer', { groupId }),
  };
  return (
    <EmptyState
      icon="newspaper-outline"
      title={t('feed.emptyGroup.title')}
      message={restriction ? undefined : prompt}
      action={isMember && !restriction ? action : undefined}
    />
  );
}
