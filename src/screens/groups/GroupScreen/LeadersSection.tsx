import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { CardSection } from '../../../components/common/CardSection';
import { Skeleton } from '../../../components/common/Skeleton';
import { GroupMemberRow } from '../../../components/groups/GroupMemberRow';
import { useGroupLeaders } from '../../../hooks/groups/useGroupLeaders';

export function LeadersSection({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const leaders = useGroupLeaders(groupId);
  return (
    <AsyncContent result={leaders} skeleton={<Skeleton count={1} />} isInline>
      {(memberships) => (
        <CardSection title={t('groups.roles.aboutTitle')} isPadded={false}>
          {memberships.map((membership) => (
            <GroupMemberRow key={membership.id} membership={membership} />
          ))}
        </CardSection>
      )}
    </AsyncContent>
  );
}
