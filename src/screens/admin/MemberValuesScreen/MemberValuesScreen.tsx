import {
  createValuesFormSchema,
  getValueChanges,
  listEditableFields,
  toFormValues,
  type FieldValues,
  type ProfileField,
} from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { profilesApi } from '../../../api/profiles.api';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Button } from '../../../components/common/Button';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { InlineError } from '../../../components/common/InlineError';
import { Screen } from '../../../components/common/Screen';
import { FieldValueInput } from '../../../components/profiles/FieldValueInput';
import { combineSubscriptions } from '../../../hooks/combineSubscriptions';
import { useMemberDetails } from '../../../hooks/members/useMemberDetails';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useProfileFields } from '../../../hooks/members/useProfileFields';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useEditForm } from '../../../hooks/useEditForm';
import type { ScreenProps } from '../../../types/navigation';
import { showToast } from '../../../utils/toast';

interface ValuesFormProps {
  memberId: string;
  fields: ProfileField[];
  storedValues: FieldValues;
}

function ValuesForm({ memberId, fields, storedValues }: ValuesFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [saveValues] = profilesApi.useSaveMemberValuesMutation();
  const { form, isDirty, error, submit } = useEditForm({
    schema: z.object({ values: createValuesFormSchema(fields) }),
    storedValues: { values: toFormValues(fields, storedValues) },
    mode: 'onTouched',
    save: async ({ values }, baseline) => {
      await saveValues({
        memberId,
        valueChanges: getValueChanges(values, baseline.values),
      }).unwrap();
      return { values: toFormValues(fields, values) };
    },
  });
  const allowLeaving = useDiscardPrompt(isDirty);

  function closeForm(): void {
    showToast(t('members.form.saved'));
    allowLeaving();
    navigation.goBack();
  }

  return (
    <FormScrollView>
      {fields.map((field) => (
        <FieldValueInput key={field.id} control={form.control} field={field} />
      ))}
      <InlineError error={error} />
      <Button
        label={t('common.save')}
        disabled={!isDirty}
        isLoading={form.formState.isSubmitting}
        requiresConnection
        onPress={() => submit(closeForm)}
      />
    </FormScrollView>
  );
}

/** Edits one member's values of the fields that only admins edit. */
export function MemberValuesScreen({ route }: ScreenProps<{ memberId: string }>): ReactElement {
  const { t } = useTranslation();
  const { id, displayName, badges } = useMemberSummary(route.params.memberId);
  const result = combineSubscriptions({
    fields: useProfileFields(),
    details: useMemberDetails(id),
  });
  return (
    <Screen title={t('profiles.fields.title')} subtitle={displayName} background="surface">
      <AsyncContent result={result}>
        {({ fields, details: { values } }) => (
          <ValuesForm
            memberId={id}
            fields={listEditableFields(fields, 'admins', { badges, values })}
            storedValues={values}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
