import type { Group, GroupInvitationOptions } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { admissionApi } from '../../../api/admission.api';
import { AppText } from '../../../components/common/AppText';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { InlineError } from '../../../components/common/InlineError';
import { useServices } from '../../../hooks/useServices';
import { describeJoinHistory } from '../../../utils/groups/groupTexts';

const DEFAULT_OPTIONS: GroupInvitationOptions = { lifetimeDays: 7, maxUseCount: null };
const OPTION_CHOICES = [
  ['lifetimeDays', [1, 7, 30, 365]],
  ['maxUseCount', [1, 10, 50, null]],
] as const;

interface NewInvitationSheetProps {
  group: Group;
  isVisible: boolean;
  onCreate: (invitationId: string) => void;
  onClose: () => void;
}

export function NewInvitationSheet({
  group,
  onCreate,
  ...sheetProps
}: NewInvitationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const [idempotencyKey, setIdempotencyKey] = useState(generateId);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [sendCreation, { isLoading, error }] = admissionApi.useCreateGroupInvitationMutation();

  async function createInvitation(): Promise<void> {
    const { data } = await sendCreation({ groupId: group.id, idempotencyKey, ...options });
    if (!data) return;
    setIdempotencyKey(generateId());
    onCreate(data.invitationId);
    sheetProps.onClose();
  }

  return (
    <BottomSheet {...sheetProps} title={t('groups.admission.invitations.createTitle')} isPadded>
      <AppText color="textSecondary">
        {t('groups.admission.invitations.createMessage', { history: describeJoinHistory(group) })}
      </AppText>
      {OPTION_CHOICES.map(([name, values]) => {
        const label = t(`groups.admission.invitations.${name}.label`);
        return (
          <View key={name}>
            <AppText variant="small" weight="semibold">
              {label}
            </AppText>
            <ChipGroup<number | null>
              label={label}
              options={values}
              getOptionLabel={(count) =>
                count === null
                  ? t('groups.admission.invitations.unlimited')
                  : t(`groups.admission.invitations.${name}.value`, { count })
              }
              value={options[name]}
              onChange={(value) => setOptions({ ...options, [name]: value })}
            />
          </View>
        );
      })}
      <InlineError error={error} />
      <Button
        label={t('groups.admission.invitations.submit')}
        isLoading={isLoading}
        requiresConnection
        onPress={createInvitation}
      />
    </BottomSheet>
  );
}
