import {
  DEFAULT_FIELD_IDS,
  getValueKey,
  listFilledFields,
  type CommonValue,
  type IndexedMember,
} from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { membershipsApi } from '../../../api/memberships.api';
import { useFieldIndex } from '../../../hooks/members/useFieldIndex';
import { useOwnValues } from '../../../hooks/members/useProfileFields';
import { useMemberId } from '../../../hooks/useAccount';
import { useSubscription } from '../../../hooks/useSubscription';
import { i18n } from '../../../i18n';

function formatCommonValue({ field, value }: CommonValue): string {
  const defaultId = Object.values(DEFAULT_FIELD_IDS).find((id) => id === field.id);
  return i18n.t(`directory.inCommon.${defaultId ?? 'otherField'}`, { value });
}

/**
 * Returns one thing that the signed-in member shares with another, or null. Groups cost a query,
 * so they are read only with `shouldReadGroups`, and only if no value is shared.
 */
export function useCommonText(
  { entry: { id: memberId }, values }: IndexedMember,
  shouldReadGroups: boolean,
): string | null {
  const isOtherMember = memberId !== useMemberId();
  const ownValues = useOwnValues().value;
  const { index, hasValues } = useFieldIndex();
  const commonValues =
    ownValues &&
    listFilledFields(index.fields, ownValues).flatMap(({ field, labels }) =>
      values
        .filter(({ fieldId, key }) => fieldId === field.id && labels.map(getValueKey).includes(key))
        .map(({ label }) => ({ field, value: label })),
    );
  const groupCount = useSubscription(
    membershipsApi.endpoints.getSharedMemberships,
    isOtherMember && shouldReadGroups && hasValues && commonValues?.length === 0
      ? { otherMemberId: memberId }
      : skipToken,
  ).value?.length;

  // A shared interest starts a conversation better than a shared city.
  const commonValue = commonValues?.find(({ field }) => field.type === 'tags') ?? commonValues?.[0];
  if (isOtherMember && commonValue) return formatCommonValue(commonValue);
  return groupCount ? i18n.t('directory.inCommon.groups', { count: groupCount }) : null;
}
