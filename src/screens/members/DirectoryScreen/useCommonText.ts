import {
  DEFAULT_FIELD_IDS,
  getValueKey,
  listFilledFields,
  MAX_SHARED_GROUP_LOOKUP_COUNT,
  type CommonValue,
  type IndexedMember,
} from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { profilesApi } from '../../../api/profiles.api';
import { useFieldIndex } from '../../../hooks/members/useFieldIndex';
import { useOwnValues } from '../../../hooks/members/useProfileFields';
import { useAccount, useMemberId } from '../../../hooks/useAccount';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useLastDefined } from '../../../hooks/useLastDefined';
import { i18n } from '../../../i18n';
import type { DirectoryListing } from './directoryItems';

function formatCommonValue({ field, value }: CommonValue): string {
  const defaultId = Object.values(DEFAULT_FIELD_IDS).find((id) => id === field.id);
  return i18n.t(`directory.inCommon.${defaultId ?? 'otherField'}`, { value });
}

/** Returns, by id, how many groups the first members in `items` share with the signed-in member. */
export function useSharedGroupCounts(
  items: DirectoryListing['items'],
  isEnabled: boolean,
): Partial<Record<string, number>> | undefined {
  const { id: ownId, groupIds } = useAccount();
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const memberIds = items
    .slice(0, MAX_SHARED_GROUP_LOOKUP_COUNT)
    .flatMap((item) => (typeof item === 'string' || item.entry.id === ownId ? [] : item.entry.id));
  const canShareGroups = groupIds.length > 0 && memberIds.length > 0;
  const { data } = profilesApi.useCountSharedGroupsQuery(
    isEnabled && isOnline && isVisible && canShareGroups ? { memberIds } : skipToken,
  );
  return useLastDefined(data);
}

/** Returns one thing that the signed-in member shares with another, or null. */
export function useCommonText(
  { entry: { id: memberId }, values }: IndexedMember,
  groupCount: number | undefined,
): string | null {
  const isOtherMember = memberId !== useMemberId();
  const ownValues = useOwnValues().value;
  const { index } = useFieldIndex();
  const commonValues =
    ownValues &&
    listFilledFields(index.fields, ownValues).flatMap(({ field, labels }) =>
      values
        .filter(({ fieldId, key }) => fieldId === field.id && labels.map(getValueKey).includes(key))
        .map(({ label }) => ({ field, value: label })),
    );

  // A shared interest starts a conversation better than a shared city.
  const commonValue = commonValues?.find(({ field }) => field.type === 'tags') ?? commonValues?.[0];
  if (isOtherMember && commonValue) return formatCommonValue(commonValue);
  return groupCount ? i18n.t('directory.inCommon.groups', { count: groupCount }) : null;
}
