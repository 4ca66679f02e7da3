import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupAdminScreen } from '../../../components/groups/GroupAdminScreen';
import type { ScreenProps } from '../../../types/navigation';
import { GroupDetailsForm } from './GroupDetailsForm';

export function GroupDetailsScreen({ route }: ScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <GroupAdminScreen groupId={route.params.groupId} title={t('groups.settings.details.title')}>
      {(group) => <GroupDetailsForm group={group} />}
    </GroupAdminScreen>
  );
}
