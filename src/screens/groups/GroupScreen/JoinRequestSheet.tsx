import { joinRequestSchema, MAX_TEXT_LENGTH, type Group } from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { membershipsApi } from '../../../api/memberships.api';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { FormTextField } from '../../../components/common/FormTextField';
import { InlineError } from '../../../components/common/InlineError';

interface JoinRequestSheetProps {
  group: Group;
  isVisible: boolean;
  onClose: () => void;
}

/** Keeps the typed note while it is closed. */
export function JoinRequestSheet({
  group,
  isVisible,
  onClose,
}: JoinRequestSheetProps): ReactElement {
  const { t } = useTranslation();
  const [joinGroup, { isLoading, error }] = membershipsApi.useJoinGroupMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(joinRequestSchema),
    defaultValues: { requestNote: '' },
  });
  const sendRequest = handleSubmit(async ({ requestNote }) => {
    const result = await joinGroup({ groupId: group.id, requestNote });
    if (!result.error) onClose();
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('groups.join.sheetTitle', { name: group.name })}
      isPadded
    >
      <FormTextField
        control={control}
        name="requestNote"
        label={t('groups.join.noteLabel')}
        hint={t('groups.join.noteHint')}
        maxLength={MAX_TEXT_LENGTH}
        multiline
      />
      <InlineError error={error} />
      <Button
        label={t('groups.join.send')}
        isLoading={isLoading}
        requiresConnection
        onPress={sendRequest}
      />
    </BottomSheet>
  );
}
