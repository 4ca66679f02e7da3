import { getValueLabels, listEditableFields } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { ChipRow } from '../../../components/common/ChipGroup';
import { useMemberProfile } from '../../../hooks/members/useMemberProfile';
import { useOwnValues, useProfileFields } from '../../../hooks/members/useProfileFields';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { createStyles } from '../../../theme';

const MAX_SUGGESTION_COUNT = 6;

/** Offers the parts of the own profile that are still empty. */
export function ProfileSuggestions(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const member = useMemberProfile(useMemberId()).value;
  const fields = useProfileFields().value;
  const values = useOwnValues().value;
  if (!member || !fields || !values) return null;

  const emptyFields = listEditableFields(fields, 'member', { ...member, values }).filter(
    (field) => getValueLabels(field, values[field.id]).length === 0,
  );
  const suggestions = compact([
    member.photoUrl === null && {
      id: 'photoUrl',
      label: t(
        member.badges.includes('company')
          ? 'profiles.suggestions.logo'
          : 'profiles.suggestions.photo',
      ),
    },
    member.bio === '' && { id: 'bio', label: t('members.form.bio') },
    ...emptyFields,
  ]);
  if (suggestions.length === 0) return null;

  return (
    <Card style={styles.card}>
      <AppText role="heading" aria-level={2} variant="headline">
        {t('profiles.suggestions.title')}
      </AppText>
      <ChipRow>
        {suggestions.slice(0, MAX_SUGGESTION_COUNT).map(({ id, label }) => (
          <Chip
            key={id}
            label={label}
            aria-label={t('profiles.suggestions.fillIn', { label })}
            icon="add"
            onPress={() => navigation.navigate('EditProfile', { focusedInput: id })}
          />
        ))}
      </ChipRow>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: {
    gap: spacing.sm,
    paddingBottom: spacing.md,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primarySoft,
  },
}));
