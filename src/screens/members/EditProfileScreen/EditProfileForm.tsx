import { hasRosterDate, toProfileFormValues, type Member } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { InlineError } from '../../../components/common/InlineError';
import { ProfileFields } from '../../../components/members/ProfileFields';
import { useProfileForm } from '../../../hooks/members/useProfileForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { showToast } from '../../../utils/toast';

export function EditProfileForm({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useProfileForm(toProfileFormValues(member));
  const allowLeaving = useDiscardPrompt(form.isDirty);

  function saveAndClose(): Promise<void> {
    return form.submit(() => {
      showToast(t('members.form.saved'));
      allowLeaving();
      navigation.goBack();
    });
  }

  return (
    <FormScrollView>
      <ProfileFields form={form} rosterJoinedAt={hasRosterDate(member) ? member.joinedAt : null} />
      <InlineError error={form.saveError} onRetry={saveAndClose} />
      <Button
        label={t('common.save')}
        disabled={!form.isDirty || form.isPhotoPending}
        isLoading={form.isSaving}
        requiresConnection
        onPress={saveAndClose}
      />
    </FormScrollView>
  );
}
