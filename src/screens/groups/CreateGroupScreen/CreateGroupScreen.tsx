import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { InlineError } from '../../../components/common/InlineError';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { FirstAdminsField } from '../../../components/groups/FirstAdminsField';
import { GroupDetailsFields } from '../../../components/groups/GroupDetailsFields';
import { useCreateGroupForm } from './useCreateGroupForm';

export function CreateGroupScreen(): ReactElement {
  const { t } = useTranslation();
  const [isCoverPending, setIsCoverPending] = useState(false);
  const { form, isHiddenFromCreator, error, createGroup } = useCreateGroupForm(isCoverPending);
  return (
    <Screen title={t('groups.create.title')} background="surface">
      <FormScrollView>
        <FormProvider {...form}>
          <GroupDetailsFields onCoverPendingChange={setIsCoverPending} />
          <FirstAdminsField
            label={t('groups.create.admins')}
            hint={t('groups.create.adminsHint')}
          />
        </FormProvider>
        {isHiddenFromCreator && (
          <Notice
            icon="eye-off-outline"
            tint="amber"
            message={t('groups.create.hiddenFromCreator')}
          />
        )}
        <InlineError error={error} />
        <Button
          label={t('groups.create.submit')}
          isLoading={form.formState.isSubmitting}
          disabled={isCoverPending}
          requiresConnection
          onPress={createGroup}
        />
      </FormScrollView>
    </Screen>
  );
}
