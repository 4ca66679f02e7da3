import {
  isFieldPublished,
  listFilledFields,
  NO_CONTACT_DETAILS,
  parseRosterDate,
  type CallableOutput,
  type ProfileField,
  type ProfileFormValues,
} from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { useProfileForm, type ProfileForm } from '../../../hooks/members/useProfileForm';
import { useMemberId } from '../../../hooks/useAccount';
import { useDialogs } from '../../../hooks/useDialogs';
import { formatJoinDate } from '../../../utils/members/formatJoinDate';
import { ProfilePreview } from './ProfilePreview';

const EMPTY_PROFILE: ProfileFormValues = {
  displayName: '',
  photoUrl: null,
  bio: '',
  joinYear: '',
  hasAcceptedTerms: false,
};

interface SetupFormState {
  form: ProfileForm;
  /** The member's own fields that an import has filled in. */
  prefilledFields: ProfileField[];
  rosterJoinedAt: number | null;
}

/** If the profile would publish imported values, the member confirms a preview of it first. */
export function useSetupForm(
  defaults: CallableOutput<'getProfileDefaults'> | undefined,
): SetupFormState {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const memberId = useMemberId();
  const { fields = [], values: importedValues = {} } = defaults?.prefill ?? {};
  const prefilledFields = fields.filter(({ editor }) => editor === 'member');
  const rosterJoinedAt = defaults?.memberSince ? parseRosterDate(defaults.memberSince) : null;
  const form = useProfileForm(
    { ...EMPTY_PROFILE, displayName: defaults?.name ?? '' },
    { fields: prefilledFields, values: importedValues, contacts: NO_CONTACT_DETAILS },
    (profile, values) => {
      const publishedFields = fields.filter(isFieldPublished);
      const filledFields = listFilledFields(publishedFields, { ...importedValues, ...values });
      if (filledFields.length === 0) return true;
      return confirm({
        title: t('assignments.setup.title'),
        content: (
          <ProfilePreview
            memberId={memberId}
            profile={profile}
            joinDate={formatJoinDate({ joinedAt: rosterJoinedAt, isJoinYearOnly: false })}
            filledFields={filledFields}
          />
        ),
        confirmLabel: t('assignments.setup.publish'),
        cancelLabel: t('common.discard.cancel'),
      });
    },
  );
  return { form, prefilledFields, rosterJoinedAt };
}
