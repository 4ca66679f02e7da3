import { isSameGroupName } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyGroups } from '../../hooks/groups/useMyGroups';
import { useVisibleGroups } from '../../hooks/groups/useVisibleGroups';
import { Notice } from '../common/Notice';

interface DuplicateNameNoticeProps {
  name: string;
  /** The group that is being renamed. */
  groupId: string | undefined;
}

/** Warns if another group that the member can see is called `name`. */
export function DuplicateNameNotice({
  name,
  groupId,
}: DuplicateNameNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const ownGroups = useMyGroups().value ?? [];
  const visibleGroups = useVisibleGroups().value ?? [];
  const duplicate = [...ownGroups, ...visibleGroups].find(
    (group) => group.id !== groupId && isSameGroupName(group.name, name),
  );
  if (!duplicate) return null;
  return (
    <Notice
      role="status"
      icon="warning-outline"
      tint="amber"
      message={t('groups.form.duplicateName', { name: duplicate.name })}
    />
  );
}
