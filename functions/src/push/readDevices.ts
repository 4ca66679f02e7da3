import { collections, deviceTokenSchema, MAX_IN_FILTER_SIZE } from '@clubroom/domain';
import { chunk, difference } from 'es-toolkit';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { z } from 'zod';
import { parseDocuments } from '../core/documents';
import type { Recipients } from '../notifications/readRecipients';

const PAGE_SIZE = 2000;

const deviceSchema = deviceTokenSchema.omit({ updatedAt: true }).extend({ id: z.string() });

export type Device = z.infer<typeof deviceSchema>;

function createQueries(
  firestore: Firestore,
  { memberIds, groupIds: [groupId], excludedMemberIds }: Recipients,
): Query[] {
  const tokens = firestore.collection(collections.deviceTokens.getPath());
  if (memberIds !== null) {
    return chunk(difference(memberIds, excludedMemberIds), MAX_IN_FILTER_SIZE).map((ids) =>
      tokens.where('memberId', 'in', ids),
    );
  }
  return [groupId === undefined ? tokens : tokens.where('groupIds', 'array-contains', groupId)];
}

/** Reads in pages: a snapshot takes far more memory than its parsed fields. */
async function readQuery(query: Query): Promise<Device[]> {
  const devices: Device[] = [];
  let pageQuery = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await pageQuery.get();
    devices.push(...parseDocuments(docs, deviceSchema));
    if (docs.length < PAGE_SIZE) return devices;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

async function readByIds(firestore: Firestore, deviceIds: string[]): Promise<Device[]> {
  const references = deviceIds.map((id) =>
    firestore.doc(collections.deviceTokens.getDocumentPath(id)),
  );
  return parseDocuments(await firestore.getAll(...references), deviceSchema);
}

/** Returns the devices of `recipients`, among `deviceIds` unless that is null. */
export async function readDevices(
  firestore: Firestore,
  recipients: Recipients,
  deviceIds: string[] | null,
): Promise<Device[]> {
  const devices =
    deviceIds === null
      ? (await Promise.all(createQueries(firestore, recipients).map(readQuery))).flat()
      : await readByIds(firestore, deviceIds);
  const includedIds = recipients.memberIds && new Set(recipients.memberIds);
  const excludedIds = new Set(recipients.excludedMemberIds);
  return devices.filter(
    ({ memberId, groupIds }) =>
      (includedIds?.has(memberId) ?? true) &&
      !excludedIds.has(memberId) &&
      recipients.groupIds.every((groupId) => groupIds.includes(groupId)),
  );
}
