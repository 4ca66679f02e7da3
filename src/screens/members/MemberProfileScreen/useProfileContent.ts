import {
  findCommonValues,
  isFieldPublished,
  listFilledFields,
  NO_CONTACT_DETAILS,
  type ContactDetails,
} from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { intersection } from 'es-toolkit/array/intersection';
import { union } from 'es-toolkit/array/union';
import { omit } from 'es-toolkit/object/omit';
import { membershipsApi } from '../../../api/memberships.api';
import type { FieldListProps } from '../../../components/profiles/FieldList';
import { hasProfile } from '../../../hooks/members/memberSummaries';
import { useContactDetails } from '../../../hooks/members/useContactDetails';
import { useDirectoryFieldValues } from '../../../hooks/members/useDirectoryFieldValues';
import { useMemberDetails } from '../../../hooks/members/useMemberDetails';
import { useOwnValues, useProfileFields } from '../../../hooks/members/useProfileFields';
import { useAccount } from '../../../hooks/useAccount';
import { useSubscription, type Subscription } from '../../../hooks/useSubscription';
import type { MemberSummary } from '../../../types/MemberSummary';

interface ProfileContent extends Required<FieldListProps> {
  contacts: ContactDetails;
  /** Those in common come first. */
  groupIds: string[];
  commonGroupIds: string[];
  /** The first part that failed to load although the device is online. */
  failedSubscription: Subscription<unknown> | undefined;
}

/** Returns what the viewer may see of `member`. Offline, it is what the device already holds. */
export function useProfileContent(member: MemberSummary): ProfileContent {
  const viewer = useAccount();
  const isOwnProfile = viewer.id === member.id;
  // A deep link can carry any text as the id.
  const memberId = hasProfile(member) ? member.id : null;
  const definitions = useProfileFields();
  const details = useMemberDetails(memberId);
  const contacts = useContactDetails(member.status === 'active' ? member.id : null);
  const directoryValues = useDirectoryFieldValues(member.id);
  const ownValues = useOwnValues().value ?? {};
  const sharedMemberships = useSubscription(
    membershipsApi.endpoints.getSharedMemberships,
    memberId === null ? skipToken : { otherMemberId: memberId },
  );

  const fields = definitions.value ?? [];
  const publishedFields = fields.filter(isFieldPublished);
  const serverValues = details.value?.values ?? {};
  // The directory's values are live, but it holds neither private fields nor an unlisted member's.
  const otherValues =
    directoryValues && !member.isUnlisted
      ? {
          ...omit(
            serverValues,
            publishedFields.map(({ id }) => id),
          ),
          ...directoryValues,
        }
      : serverValues;
  const groupIds = union(
    sharedMemberships.value?.map(({ groupId }) => groupId) ?? [],
    details.value?.groupIds ?? [],
  );

  return {
    filledFields: listFilledFields(
      isOwnProfile || viewer.isOrganizationAdmin ? fields : publishedFields,
      isOwnProfile ? ownValues : otherValues,
    ),
    commonValues: isOwnProfile ? [] : findCommonValues(publishedFields, ownValues, otherValues),
    contacts: contacts.value ?? NO_CONTACT_DETAILS,
    groupIds,
    commonGroupIds: isOwnProfile ? [] : intersection(groupIds, viewer.groupIds),
    failedSubscription: [definitions, details, contacts].find(
      ({ error }) => error && error.code !== 'offline',
    ),
  };
}
