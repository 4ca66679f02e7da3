import {
  WRITE_POLICY_FIELDS,
  writePolicySchema,
  type Group,
  type WritePolicyField,
} from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { moderationApi } from '../../../api/moderation.api';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { InlineError } from '../../../components/common/InlineError';
import { RadioGroup } from '../../../components/common/RadioGroup';
import { GroupAdminScreen } from '../../../components/groups/GroupAdminScreen';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { ScreenProps } from '../../../types/navigation';
import { showToast } from '../../../utils/toast';

/** A choice is saved at once. */
function PolicyChoice({ group, field }: { group: Group; field: WritePolicyField }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [setPolicy, { isLoading, originalArgs, error }] =
    moderationApi.useSetGroupWritePolicyMutation();

  async function savePolicy(policy: Group[WritePolicyField]): Promise<void> {
    const result = await setPolicy({ groupId: group.id, field, policy });
    if (!result.error) showToast(t('moderation.writePolicy.saved'));
  }

  return (
    <>
      <RadioGroup
        label={t(`moderation.writePolicy.${field}.label`)}
        hint={isOnline ? undefined : t('common.requiresConnection')}
        options={writePolicySchema.options.map((value) => ({
          value,
          label: t(`moderation.writePolicy.labels.${value}`),
          description: t(`moderation.writePolicy.${field}.${value}`),
          icon: value === 'everyone' ? 'people-outline' : 'shield-checkmark-outline',
        }))}
        value={isLoading ? originalArgs?.policy : group[field]}
        disabled={isLoading || !isOnline}
        onChange={(policy) => void savePolicy(policy)}
      />
      <InlineError error={error} />
    </>
  );
}

export function GroupWritePolicyScreen({ route }: ScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <GroupAdminScreen groupId={route.params.groupId} title={t('moderation.writePolicy.title')}>
      {(group) => (
        <FormScrollView>
          {WRITE_POLICY_FIELDS.map((field) => (
            <PolicyChoice key={field} group={group} field={field} />
          ))}
        </FormScrollView>
      )}
    </GroupAdminScreen>
  );
}
