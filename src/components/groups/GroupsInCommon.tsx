import type { Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { membershipsApi } from '../../api/memberships.api';
import { useMyGroups } from '../../hooks/groups/useMyGroups';
import { useSubscription, type Subscription } from '../../hooks/useSubscription';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { CardSection } from '../common/CardSection';
import { ListRow } from '../common/ListRow';
import { Skeleton } from '../common/Skeleton';
import { GroupRow } from './GroupRow';

/** Queries only the viewer's own groups, so it can disclose no other group. */
function useGroupsInCommon(otherMemberId: string): Subscription<Group[]> {
  const myGroups = useMyGroups();
  const sharedMemberships = useSubscription(membershipsApi.endpoints.getSharedMemberships, {
    otherMemberId,
  });
  if (sharedMemberships.value === undefined) return { ...sharedMemberships, value: undefined };
  const sharedGroupIds = new Set(sharedMemberships.value.map(({ groupId }) => groupId));
  return { ...myGroups, value: myGroups.value?.filter(({ id }) => sharedGroupIds.has(id)) };
}

/** A heading and a card, for a padded column. */
export function GroupsInCommon({ memberId }: { memberId: string }): ReactElement | null {
  const { t } = useTranslation();
  const result = useGroupsInCommon(memberId);
  // The section above already explains what is missing offline.
  if (result.value === undefined && result.error?.code === 'offline') return null;

  return (
    <CardSection title={t('groups.inCommon.title')} isPadded={false}>
      <AsyncContent
        result={result}
        isInline
        skeleton={<Skeleton count={1} />}
        empty={
          <ListRow title={<AppText color="textSecondary">{t('groups.inCommon.empty')}</AppText>} />
        }
      >
        {(groups) => groups.map((group) => <GroupRow key={group.id} group={group} />)}
      </AsyncContent>
    </CardSection>
  );
}
