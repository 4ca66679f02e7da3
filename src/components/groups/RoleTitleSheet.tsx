import { MAX_ROLE_TITLE_LENGTH, roleTitleSchema, type GroupMembership } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { membershipsApi } from '../../api/memberships.api';
import { useMemberLookup } from '../../hooks/members/useMemberLookup';
import { useEditForm } from '../../hooks/useEditForm';
import { useLastDefined } from '../../hooks/useLastDefined';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { InlineError } from '../common/InlineError';

interface RoleTitleSheetProps {
  /** The sheet is closed without it. */
  membership?: GroupMembership;
  onClose: () => void;
}

function RoleTitleForm({
  membership: { groupId, memberId, title },
  onClose,
}: Required<RoleTitleSheetProps>): ReactElement {
  const { t } = useTranslation();
  const [setRoleTitle] = membershipsApi.useSetRoleTitleMutation();
  const { form, error, submit } = useEditForm({
    schema: roleTitleSchema,
    storedValues: { title: title ?? '' },
    save: async (values) => {
      await setRoleTitle({ groupId, memberId, ...values }).unwrap();
      return values;
    },
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="title"
        label={t('groups.roles.titleForm.label')}
        hint={t('groups.roles.titleForm.hint')}
        maxLength={MAX_ROLE_TITLE_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={() => void submit(onClose)}
      />
      <InlineError error={error} />
      <Button
        label={t('groups.roles.titleForm.save')}
        isLoading={form.formState.isSubmitting}
        requiresConnection
        onPress={() => submit(onClose)}
      />
    </>
  );
}

export function RoleTitleSheet({ membership, onClose }: RoleTitleSheetProps): ReactElement {
  const { t } = useTranslation();
  const getMember = useMemberLookup();
  const lastMembership = useLastDefined(membership);
  const name = lastMembership ? getMember(lastMembership.memberId).displayName : '';
  return (
    <BottomSheet
      isVisible={membership !== undefined}
      onClose={onClose}
      title={t('groups.roles.titleForm.heading', { name })}
      isPadded
    >
      {lastMembership && <RoleTitleForm membership={lastMembership} onClose={onClose} />}
    </BottomSheet>
  );
}
