import { MAX_FIELD_LABEL_LENGTH, profileFieldSchema, type ProfileField } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { profilesApi } from '../../../api/profiles.api';
import { Button } from '../../../components/common/Button';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { FormTextField } from '../../../components/common/FormTextField';
import { InlineError } from '../../../components/common/InlineError';
import { RadioGroup } from '../../../components/common/RadioGroup';
import { FIELD_TYPE_ICONS } from '../../../constants/icons';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { showErrorToast, showToast } from '../../../utils/toast';
import { OptionsInput } from './OptionsInput';
import { useFieldForm } from './useFieldForm';

const { shape } = profileFieldSchema;

export function FieldForm({
  storedField,
}: {
  storedField: ProfileField | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirm } = useDialogs();
  const [setRetired, { isLoading: isRetiring }] = profilesApi.useSetProfileFieldRetiredMutation();
  const { form, isDirty, error, submit } = useFieldForm(storedField);
  const { control } = form;
  const type = useController({ control, name: 'type' }).field;
  const editor = useController({ control, name: 'editor' }).field;
  const visibility = useController({ control, name: 'visibility' }).field;
  const allowLeaving = useDiscardPrompt(isDirty);

  function closeForm(message: string): void {
    showToast(message);
    allowLeaving();
    navigation.goBack();
  }

  async function retireField({ id, label }: ProfileField): Promise<void> {
    const isConfirmed = await confirm({
      title: t('profiles.fields.retire.title', { label }),
      message: t('profiles.fields.retire.message'),
      confirmLabel: t('profiles.fields.retire.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await setRetired({ fieldId: id, isRetired: true }).unwrap();
    closeForm(t('profiles.fields.retire.done'));
  }

  return (
    <FormScrollView>
      <FormTextField
        control={control}
        name="label"
        label={t('profiles.fields.label')}
        placeholder={t('profiles.fields.labelPlaceholder')}
        maxLength={MAX_FIELD_LABEL_LENGTH}
      />
      {!storedField && (
        <RadioGroup
          label={t('profiles.fields.type')}
          options={shape.type.options.map((value) => ({
            value,
            icon: FIELD_TYPE_ICONS[value],
            label: t(`profiles.fields.types.${value}.label`),
            description: t(`profiles.fields.types.${value}.description`),
          }))}
          value={type.value}
          onChange={type.onChange}
        />
      )}
      {type.value === 'choice' && <OptionsInput control={control} />}
      <RadioGroup
        label={t('profiles.fields.editor')}
        options={shape.editor.options.map((value) => ({
          value,
          label: t(`profiles.fields.editors.${value}`),
        }))}
        value={editor.value}
        onChange={editor.onChange}
      />
      <RadioGroup
        label={t('profiles.fields.visibility')}
        options={shape.visibility.options.map((value) => ({
          value,
          label: t(`profiles.fields.visibilities.${value}`),
        }))}
        value={visibility.value}
        onChange={visibility.onChange}
      />
      <InlineError error={error} />
      <Button
        label={t('common.save')}
        disabled={!isDirty}
        isLoading={form.formState.isSubmitting}
        requiresConnection
        onPress={() => submit(() => closeForm(t('profiles.fields.saved')))}
      />
      {storedField && (
        <Button
          label={t('profiles.fields.retire.action')}
          variant="dangerText"
          isLoading={isRetiring}
          requiresConnection
          onPress={() => retireField(storedField).catch(showErrorToast)}
        />
      )}
    </FormScrollView>
  );
}
