import {
  MAX_MEMBERSHIP_NUMBER_LENGTH,
  MAX_ROSTER_NAME_LENGTH,
  type RosterListEntry,
} from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { FormTextField } from '../../../components/common/FormTextField';
import { InlineError } from '../../../components/common/InlineError';
import { RosterDateField } from './RosterDateField';
import { useStyles } from './styles';
import { useRosterEntryForm } from './useRosterEntryForm';

export function RosterEntryForm({ entry }: { entry: RosterListEntry | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, submitForm, isSubmitting, error } = useRosterEntryForm(entry);
  const isEmailLocked = Boolean(entry?.memberId);

  return (
    <FormScrollView>
      <FormTextField
        control={control}
        name="email"
        label={t('admin.roster.fields.email')}
        hint={t(`admin.roster.form.${isEmailLocked ? 'emailLockedHint' : 'emailHint'}`)}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        readOnly={isEmailLocked}
        style={isEmailLocked && styles.lockedField}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('admin.roster.fields.name')}
        hint={t('admin.roster.form.nameHint')}
        maxLength={MAX_ROSTER_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="membershipNumber"
        label={t('admin.roster.fields.membershipNumber')}
        hint={t('admin.roster.form.numberHint')}
        maxLength={MAX_MEMBERSHIP_NUMBER_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RosterDateField control={control} name="memberSince" />
      <RosterDateField control={control} name="memberUntil" />
      <InlineError error={error} />
      <Button
        label={t(entry ? 'common.save' : 'admin.roster.form.submitAdd')}
        isLoading={isSubmitting}
        requiresConnection
        onPress={submitForm}
      />
    </FormScrollView>
  );
}
