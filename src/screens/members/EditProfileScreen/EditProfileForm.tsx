import {
  CONTACT_KINDS,
  hasRosterDate,
  listEditableFields,
  toProfileFormValues,
  type Member,
} from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionBar } from '../../../components/common/ActionBar';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { InlineError } from '../../../components/common/InlineError';
import { ProfileFields } from '../../../components/members/ProfileFields';
import { FieldValueInput } from '../../../components/profiles/FieldValueInput';
import { useProfileForm, type ProfileDetails } from '../../../hooks/members/useProfileForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { showToast } from '../../../utils/toast';
import { ContactInput } from './ContactInput';

interface EditProfileFormProps extends ProfileDetails {
  member: Member;
  /** `bio` or a field id. */
  focusedInput: string | undefined;
}

export function EditProfileForm({
  member,
  fields,
  values,
  contacts,
  focusedInput,
}: EditProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompactHeight = useIsCompactHeight();
  const ownFields = listEditableFields(fields, 'member', { ...member, values });
  const adminFields = listEditableFields(fields, 'admins', { ...member, values });
  const form = useProfileForm(toProfileFormValues(member), { fields: ownFields, values, contacts });
  const allowLeaving = useDiscardPrompt(form.isDirty);

  function saveAndClose(): Promise<void> {
    return form.submit(() => {
      showToast(t('members.form.saved'));
      allowLeaving();
      navigation.goBack();
    });
  }

  const footer = (
    <>
      <InlineError error={form.saveError} onRetry={saveAndClose} />
      <Button
        label={t('common.save')}
        disabled={!form.isDirty || form.isPhotoPending}
        isLoading={form.isSaving}
        requiresConnection
        onPress={saveAndClose}
      />
    </>
  );

  return (
    <>
      <FormScrollView>
        <ProfileFields
          form={form}
          rosterJoinedAt={hasRosterDate(member) ? member.joinedAt : null}
          isBioFocused={focusedInput === 'bio'}
        />
        {ownFields.map((field) => (
          <FieldValueInput
            key={field.id}
            control={form.control}
            field={field}
            autoFocus={focusedInput === field.id}
          />
        ))}
        {adminFields.length > 0 && (
          <AppText variant="small" color="textSecondary">
            {t('profiles.form.adminFields', {
              labels: adminFields.map(({ label }) => label).join(', '),
            })}
          </AppText>
        )}
        <View>
          <AppText role="heading" aria-level={2} variant="headline">
            {t('profiles.contacts.title')}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {t('profiles.contacts.hint')}
          </AppText>
        </View>
        <Card isPadded={false}>
          {CONTACT_KINDS.map((kind) => (
            <ContactInput key={kind} control={form.control} kind={kind} />
          ))}
        </Card>
        {isCompactHeight && footer}
      </FormScrollView>
      {!isCompactHeight && <ActionBar>{footer}</ActionBar>}
    </>
  );
}
