import { MAX_DECLINE_REASON_LENGTH, requestDeclineSchema } from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { FormTextField } from '../../../components/common/FormTextField';
import { InlineError } from '../../../components/common/InlineError';
import { useBulkMemberAction } from '../../../hooks/groups/useBulkMemberAction';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';

interface DeclineSheetProps {
  groupId: string;
  memberIds: string[];
  isVisible: boolean;
  onClose: () => void;
}

/** Declines the requests of `memberIds` with one optional reason. */
export function DeclineSheet({
  groupId,
  memberIds,
  ...sheetProps
}: DeclineSheetProps): ReactElement {
  const { t } = useTranslation();
  const getMember = useMemberLookup();
  const { progressText, runBulkAction } = useBulkMemberAction(groupId);
  const [error, setError] = useState<unknown>(null);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(requestDeclineSchema),
  });
  const declineRequests = handleSubmit(async (options) => {
    setError(null);
    await runBulkAction('decline', memberIds, options).then(sheetProps.onClose, setError);
  });
  const count = memberIds.length;
  const name = memberIds[0] ? getMember(memberIds[0]).displayName : '';

  return (
    <BottomSheet
      {...sheetProps}
      title={t('groups.settings.requests.decline.title', { count, name })}
      isPadded
    >
      <AppText color="textSecondary">{t('groups.settings.requests.decline.message')}</AppText>
      <FormTextField
        control={control}
        name="declineReason"
        label={t('groups.settings.requests.decline.reasonLabel')}
        hint={t('groups.settings.requests.decline.reasonHint')}
        maxLength={MAX_DECLINE_REASON_LENGTH}
        multiline
        isCompact
      />
      <InlineError error={error} />
      <Button
        label={(count > 1 && progressText) || t('groups.settings.memberActions.labels.decline')}
        variant="danger"
        isLoading={formState.isSubmitting}
        requiresConnection
        onPress={declineRequests}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={sheetProps.onClose} />
    </BottomSheet>
  );
}
