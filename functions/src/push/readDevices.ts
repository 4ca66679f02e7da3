import { collections, deviceTokenSchema } from '@clubroom/domain';
import { difference, intersectionBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { parseDocuments, readByFieldValues, readSnapshots } from '../core/documents';
import { MIN_CACHED_CHANGE_COUNT, readCachedQuery } from '../core/readCachedQuery';
import type { Recipients } from '../notifications/readRecipients';

const storedDeviceSchema = deviceTokenSchema
  .omit({ updatedAt: true, registeredAt: true })
  .extend({ id: z.string() });
const deviceSchema = storedDeviceSchema.omit({ groupIds: true });

export type Device = z.infer<typeof deviceSchema>;

/** Returns the devices of the members of `groupId`, or of all members if it is null. */
export function readAudienceDevices(
  firestore: Firestore,
  groupId: string | null,
): Promise<Device[]> {
  const tokens = firestore.collection(collections.deviceTokens.getPath());
  return readCachedQuery({
    cacheKey: `devices_${groupId ?? 'everyone'}`,
    groupId,
    query: groupId === null ? tokens : tokens.where('groupIds', 'array-contains', groupId),
    changeTimeField: 'updatedAt',
    schema: deviceSchema,
  });
}

/** Returns a superset of `readDevices` in which each device has all of `groupIds`. */
async function readCandidates(
  firestore: Firestore,
  { memberIds, groupIds, excludedMemberIds }: Recipients,
  deviceIds: string[] | null,
): Promise<Device[]> {
  if (memberIds === null && (deviceIds?.length ?? Infinity) >= MIN_CACHED_CHANGE_COUNT) {
    const audiences = await Promise.all(
      (groupIds.length > 0 ? groupIds : [null]).map((id) => readAudienceDevices(firestore, id)),
    );
    return audiences.reduce((devices, others) => intersectionBy(devices, others, ({ id }) => id));
  }
  const tokens = firestore.collection(collections.deviceTokens.getPath());
  const paths = deviceIds?.map((id) => collections.deviceTokens.getDocumentPath(id));
  const snapshots = paths
    ? await readSnapshots(firestore, paths)
    : await readByFieldValues(tokens, 'memberId', difference(memberIds ?? [], excludedMemberIds));
  return parseDocuments(snapshots, storedDeviceSchema).filter((device) =>
    groupIds.every((groupId) => device.groupIds.includes(groupId)),
  );
}

/** Returns the devices of `recipients`, among `deviceIds` unless that is null. */
export async function readDevices(
  firestore: Firestore,
  recipients: Recipients,
  deviceIds: string[] | null,
): Promise<Device[]> {
  const includedDeviceIds = deviceIds && new Set(deviceIds);
  const includedMemberIds = recipients.memberIds && new Set(recipients.memberIds);
  const excludedMemberIds = new Set(recipients.excludedMemberIds);
  return (await readCandidates(firestore, recipients, deviceIds)).filter(
    ({ id, memberId }) =>
      (includedDeviceIds?.has(id) ?? true) &&
      (includedMemberIds?.has(memberId) ?? true) &&
      !excludedMemberIds.has(memberId),
  );
}
