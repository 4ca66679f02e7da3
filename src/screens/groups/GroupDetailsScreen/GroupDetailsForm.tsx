import { canDeleteGroup, type Group } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { InlineError } from '../../../components/common/InlineError';
import { ListRow } from '../../../components/common/ListRow';
import { ActionBar } from '../../../components/common/ActionBar';
import { GroupDetailsFields } from '../../../components/groups/GroupDetailsFields';
import { DeleteGroupSheet } from './DeleteGroupSheet';
import { useGroupDetailsForm } from './useGroupDetailsForm';

export function GroupDetailsForm({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const [isCoverPending, setIsCoverPending] = useState(false);
  const { form, isDirty, error, submit } = useGroupDetailsForm(group, isCoverPending);
  const [isDeletionVisible, setIsDeletionVisible] = useState(false);
  const isDeletable = canDeleteGroup(group);
  return (
    <>
      <FormScrollView>
        <FormProvider {...form}>
          <GroupDetailsFields groupId={group.id} onCoverPendingChange={setIsCoverPending} />
        </FormProvider>
        <Card isPadded={false}>
          <ListRow
            icon="trash-outline"
            title={t('groups.settings.deletion.action')}
            subtitle={t(`groups.settings.deletion.${isDeletable ? 'hint' : 'unavailableHint'}`)}
            isDestructive
            disabled={!isDeletable}
            onPress={() => setIsDeletionVisible(true)}
          />
          <DeleteGroupSheet
            group={group}
            isVisible={isDeletionVisible}
            onClose={() => setIsDeletionVisible(false)}
          />
        </Card>
      </FormScrollView>
      {(isDirty || error?.code === 'visibility_conflict') && (
        <ActionBar>
          <InlineError error={error} />
          <Button
            label={t('groups.settings.details.save')}
            disabled={!isDirty || isCoverPending}
            isLoading={form.formState.isSubmitting}
            requiresConnection
            onPress={() => submit()}
          />
        </ActionBar>
      )}
    </>
  );
}
