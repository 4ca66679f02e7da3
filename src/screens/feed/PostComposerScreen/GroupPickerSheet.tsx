import { createSearchIndex, type Group } from '@clubroom/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListRow } from '../../../components/common/ListRow';
import { SearchField } from '../../../components/common/SearchField';
import { GroupAvatar } from '../../../components/groups/GroupAvatar';
import { useMyGroups } from '../../../hooks/groups/useMyGroups';
import { useWriteRestriction } from '../../../hooks/moderation/useWriteRestriction';

const MIN_SEARCHABLE_GROUP_COUNT = 8;

interface GroupOptionProps {
  group: Group;
  isSelected: boolean;
  onPress: () => void;
}

function GroupOption({ group, ...rowProps }: GroupOptionProps): ReactElement {
  const { t } = useTranslation();
  const restriction = useWriteRestriction(group, 'post');
  return (
    <ListRow
      {...rowProps}
      leading={<GroupAvatar group={group} size="md" />}
      title={group.name}
      subtitle={
        restriction
          ? t(`moderation.restrictions.${restriction.type}`)
          : t(`feed.composer.audience.${group.visibility}`)
      }
      disabled={restriction !== null}
    />
  );
}

interface GroupPickerSheetProps {
  isVisible: boolean;
  selectedGroupId: string | undefined;
  onSelect: (groupId: string) => void;
  onClose: () => void;
}

export function GroupPickerSheet({
  isVisible,
  selectedGroupId,
  onSelect,
  onClose,
}: GroupPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const myGroups = useMyGroups();
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => createSearchIndex(myGroups.value ?? [], ({ name }) => name).filter(query),
    [myGroups.value, query],
  );

  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} title={t('feed.composer.destination')}>
      {(myGroups.value?.length ?? 0) >= MIN_SEARCHABLE_GROUP_COUNT && (
        <SearchField
          label={t('feed.composer.searchGroups')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <AsyncContent
        isInline
        result={{ ...myGroups, value: matches }}
        empty={<EmptyState icon="search" title={t('feed.composer.noMatchingGroup')} />}
      >
        {(groups) =>
          groups.map((group) => (
            <GroupOption
              key={group.id}
              group={group}
              isSelected={group.id === selectedGroupId}
              onPress={() => {
                onSelect(group.id);
                onClose();
              }}
            />
          ))
        }
      </AsyncContent>
    </BottomSheet>
  );
}
