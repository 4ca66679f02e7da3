import { MAX_DISPLAY_NAME_LENGTH, MAX_TEXT_LENGTH } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ProfileForm } from '../../hooks/members/useProfileForm';
import { useMemberId } from '../../hooks/useAccount';
import { useBrand } from '../../hooks/useBrand';
import { formatJoinDate } from '../../utils/members/formatJoinDate';
import { FormTextField } from '../common/FormTextField';
import { Notice } from '../common/Notice';
import { ProfilePhotoField } from '../media/ProfilePhotoField';

interface ProfileFieldsProps {
  form: ProfileForm;
  /** The roster's date (epoch ms), which replaces the join year. */
  rosterJoinedAt: number | null;
  isBioFocused?: boolean;
}

export function ProfileFields({
  form: { control, setIsPhotoPending },
  rosterJoinedAt,
  isBioFocused,
}: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const memberId = useMemberId();
  const organizationName = useBrand().name;
  const displayName = useWatch({ control, name: 'displayName' });
  const { field: photoField } = useController({ control, name: 'photoUrl' });

  return (
    <>
      <ProfilePhotoField
        memberId={memberId}
        displayName={displayName}
        value={photoField.value}
        onChange={photoField.onChange}
        onPendingChange={setIsPhotoPending}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('members.form.displayName')}
        hint={t('members.form.displayNameHint')}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="bio"
        label={t('members.form.bio')}
        placeholder={t('members.form.bioPlaceholder')}
        hint={t('members.form.bioHint')}
        maxLength={MAX_TEXT_LENGTH}
        autoFocus={isBioFocused}
        multiline
      />
      {rosterJoinedAt === null ? (
        <FormTextField
          control={control}
          name="joinYear"
          label={t('members.form.joinYear')}
          hint={t('members.form.joinYearHint', { organizationName })}
          inputMode="numeric"
        />
      ) : (
        <Notice
          icon="calendar-outline"
          message={t('members.form.rosterDate', {
            joinDate: formatJoinDate({ joinedAt: rosterJoinedAt, isJoinYearOnly: false }),
          })}
        />
      )}
    </>
  );
}
