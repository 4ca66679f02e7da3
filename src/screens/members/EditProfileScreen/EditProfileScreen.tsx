import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Screen } from '../../../components/common/Screen';
import { useMemberProfile } from '../../../hooks/members/useMemberProfile';
import { useMemberId } from '../../../hooks/useAccount';
import { EditProfileForm } from './EditProfileForm';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useMemberProfile(useMemberId());
  return (
    <Screen title={t('members.form.editTitle')} background="surface">
      <AsyncContent result={profile}>
        {(member) => <EditProfileForm member={member} />}
      </AsyncContent>
    </Screen>
  );
}
