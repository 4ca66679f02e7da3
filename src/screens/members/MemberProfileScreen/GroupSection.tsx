import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { CardSection } from '../../../components/common/CardSection';
import { ListRow } from '../../../components/common/ListRow';
import { Skeleton } from '../../../components/common/Skeleton';
import { GroupAvatar } from '../../../components/groups/GroupAvatar';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatGroupSummary } from '../../../utils/groups/groupTexts';

const COLLAPSED_GROUP_COUNT = 4;

function ProfileGroupRow({
  groupId,
  isCommon,
}: {
  groupId: string;
  isCommon: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { value: group, isLoading } = useGroup(groupId);
  if (!group) return isLoading ? <Skeleton count={1} /> : null;
  return (
    <ListRow
      leading={<GroupAvatar group={group} />}
      title={group.name}
      subtitle={isCommon ? t('profiles.groups.common') : formatGroupSummary(group)}
      hasChevron
      onPress={() => navigation.navigate('Group', { groupId })}
    />
  );
}

export function GroupSection({
  groupIds,
  commonGroupIds,
}: Record<'groupIds' | 'commonGroupIds', string[]>): ReactElement | null {
  const { t } = useTranslation();
  const [maxCount, setMaxCount] = useState(COLLAPSED_GROUP_COUNT);
  if (groupIds.length === 0) return null;
  return (
    <CardSection title={t('profiles.groups.title')} isPadded={false}>
      {groupIds.slice(0, maxCount).map((groupId) => (
        <ProfileGroupRow
          key={groupId}
          groupId={groupId}
          isCommon={commonGroupIds.includes(groupId)}
        />
      ))}
      {groupIds.length > maxCount && (
        <Button
          label={t('profiles.groups.showAll', { count: groupIds.length })}
          variant="text"
          isCompact
          onPress={() => setMaxCount(Infinity)}
        />
      )}
    </CardSection>
  );
}
