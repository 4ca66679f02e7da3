import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Screen } from '../../../components/common/Screen';
import { combineSubscriptions } from '../../../hooks/combineSubscriptions';
import { useContactDetails } from '../../../hooks/members/useContactDetails';
import { useMemberProfile } from '../../../hooks/members/useMemberProfile';
import { useOwnValues, useProfileFields } from '../../../hooks/members/useProfileFields';
import { useMemberId } from '../../../hooks/useAccount';
import type { ScreenProps } from '../../../types/navigation';
import { EditProfileForm } from './EditProfileForm';

export function EditProfileScreen({
  route,
}: ScreenProps<{ focusedInput: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const memberId = useMemberId();
  const result = combineSubscriptions({
    member: useMemberProfile(memberId),
    fields: useProfileFields(),
    values: useOwnValues(),
    contacts: useContactDetails(memberId),
  });
  return (
    <Screen title={t('members.form.editTitle')} background="surface">
      <AsyncContent result={result}>
        {({ member, ...details }) =>
          member && (
            <EditProfileForm
              member={member}
              {...details}
              focusedInput={route.params?.focusedInput}
            />
          )
        }
      </AsyncContent>
    </Screen>
  );
}
