import { getAdmissionSettings } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { GroupAdminScreen } from '../../../components/groups/GroupAdminScreen';
import { combineSubscriptions } from '../../../hooks/combineSubscriptions';
import { useGroupWelcome } from '../../../hooks/groups/useGroupWelcome';
import type { ScreenProps } from '../../../types/navigation';
import { AdmissionForm } from './AdmissionForm';

export function GroupAdmissionScreen({ route }: ScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const result = combineSubscriptions({
    welcome: useGroupWelcome(groupId),
  });
  return (
    <GroupAdminScreen groupId={groupId} title={t('groups.admission.title')}>
      {(group) => (
        <AsyncContent result={result}>
          {({ welcome }) => (
            <AdmissionForm groupId={groupId} settings={getAdmissionSettings(group, welcome)} />
          )}
        </AsyncContent>
      )}
    </GroupAdminScreen>
  );
}
