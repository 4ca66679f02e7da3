import { admissionSettingsSchema, MAX_TEXT_LENGTH, type AdmissionSettings } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { admissionApi } from '../../../api/admission.api';
import { ActionBar } from '../../../components/common/ActionBar';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { FormTextField } from '../../../components/common/FormTextField';
import { InlineError } from '../../../components/common/InlineError';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useEditForm } from '../../../hooks/useEditForm';
import { showToast } from '../../../utils/toast';
import { LineListField } from './LineListField';
import { useStyles } from './styles';

interface AdmissionFormProps {
  groupId: string;
  settings: AdmissionSettings;
}

export function AdmissionForm({ groupId, settings }: AdmissionFormProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [saveSettings] = admissionApi.useSaveAdmissionSettingsMutation();
  const { form, isDirty, error, submit } = useEditForm({
    schema: admissionSettingsSchema,
    storedValues: settings,
    mode: 'onChange',
    save: async (edited, baseline) => {
      await saveSettings({ groupId, ...edited, baseline }).unwrap();
      showToast(t('groups.settings.details.saved'));
      return edited;
    },
  });
  useDiscardPrompt(isDirty);
  const { control } = form;
  const { field: chatField } = useController({ control, name: 'isEarlierChatHidden' });

  return (
    <>
      <FormScrollView>
        <LineListField control={control} name="rules" />
        <LineListField control={control} name="joinQuestions" />
        <View style={styles.section}>
          <AppText role="heading" aria-level={2} variant="headline">
            {t('groups.admission.newMembers')}
          </AppText>
          <FormTextField
            control={control}
            name="welcomeText"
            label={t('groups.admission.welcome.label')}
            hint={t('groups.admission.welcome.hint')}
            maxLength={MAX_TEXT_LENGTH}
            multiline
          />
        </View>
        <Card isPadded={false}>
          <SwitchRow
            label={t('groups.admission.earlierChat.label')}
            description={t(`groups.admission.earlierChat.${chatField.value ? 'hidden' : 'shown'}`)}
            value={!chatField.value}
            onValueChange={(isShown) => chatField.onChange(!isShown)}
          />
        </Card>
      </FormScrollView>
      {isDirty && (
        <ActionBar>
          <InlineError error={error} />
          <Button
            label={t('groups.settings.details.save')}
            isLoading={form.formState.isSubmitting}
            requiresConnection
            onPress={() => submit()}
          />
        </ActionBar>
      )}
    </>
  );
}
