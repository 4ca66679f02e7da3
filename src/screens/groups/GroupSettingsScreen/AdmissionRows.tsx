import type { Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '../../../components/common/NavigationRow';
import { useGroupInvitations } from '../../../hooks/groups/useGroupInvitations';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import { formatInvitationExpiry } from '../../../utils/groups/groupTexts';

export function AdmissionSettingsRow({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <NavigationRow
      icon="help-circle-outline"
      title={t('groups.admission.title')}
      subtitle={t('groups.admission.summary', {
        rules: t('groups.admission.rules.count', { count: group.rules.length }),
        questions: t('groups.admission.joinQuestions.count', { count: group.joinQuestions.length }),
      })}
      onPress={() => navigation.navigate('GroupAdmission', { groupId: group.id })}
    />
  );
}

export function InvitationsRow({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const { value: invitations = [] } = useGroupInvitations(groupId, nowMs);
  return (
    <NavigationRow
      icon="link-outline"
      title={t('groups.admission.invitations.title')}
      subtitle={t('groups.admission.invitations.summary', {
        count: invitations.length,
        expiry: invitations[0] ? formatInvitationExpiry(invitations[0], nowMs) : '',
      })}
      onPress={() => navigation.navigate('GroupInvitations', { groupId })}
    />
  );
}
