import { listEditableFields, listFilledFields } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { CardSection } from '../../../components/common/CardSection';
import { ListRow } from '../../../components/common/ListRow';
import { Skeleton } from '../../../components/common/Skeleton';
import { FieldList } from '../../../components/profiles/FieldList';
import { useMemberDetails } from '../../../hooks/members/useMemberDetails';
import { useProfileFields } from '../../../hooks/members/useProfileFields';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { MemberSummary } from '../../../types/MemberSummary';

/** The fields that only admins edit or see. The others are on the member's profile. */
export function FieldSection({ profile }: { profile: MemberSummary }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const fields = (useProfileFields().value ?? []).filter(
    ({ editor, visibility, isRetired }) =>
      !isRetired && (editor === 'admins' || visibility === 'admins'),
  );
  const details = useMemberDetails(fields.length > 0 ? profile.id : null);
  if (fields.length === 0) return null;

  const values = details.value?.values ?? {};
  const filledFields = listFilledFields(fields, values);
  const editableFields = listEditableFields(fields, 'admins', { ...profile, values });
  return (
    <CardSection title={t('profiles.fields.title')} isPadded={false}>
      <AsyncContent
        result={details}
        skeleton={<Skeleton count={1} />}
        empty={<ListRow title={null} subtitle={t('profiles.fields.noValues')} />}
        isEmpty={() => filledFields.length === 0}
        isInline
      >
        {() => <FieldList filledFields={filledFields} />}
      </AsyncContent>
      {editableFields.length > 0 && (
        <ListRow
          icon="create-outline"
          title={t('profiles.fields.editValues')}
          subtitle={editableFields.map(({ label }) => label).join(', ')}
          hasChevron
          onPress={() => navigation.navigate('MemberValues', { memberId: profile.id })}
        />
      )}
    </CardSection>
  );
}
