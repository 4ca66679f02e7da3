import { collections, deviceTokenSchema, MAX_IN_FILTER_SIZE } from '@clubroom/domain';
import { chunk, difference, omit } from 'es-toolkit';
import type { DocumentSnapshot, Firestore, Query } from 'firebase-admin/firestore';
import { z } from 'zod';
import { parseDocuments } from '../core/documents';
import type { Recipients } from '../notifications/readRecipients';

const PAGE_SIZE = 2000;

const deviceSchema = deviceTokenSchema.omit({ updatedAt: true }).extend({ id: z.string() });

export type Device = Omit<z.infer<typeof deviceSchema>, 'groupIds'>;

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

/** A snapshot takes far more memory than a `Device`, so a large audience is read in pages. */
async function readPages(
  query: Query,
  parsePage: (snapshots: DocumentSnapshot[]) => Device[],
): Promise<Device[]> {
  const devices: Device[] = [];
  let pageQuery = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await pageQuery.get();
    devices.push(...parsePage(docs));
    if (docs.length < PAGE_SIZE) return devices;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

/** Returns the devices of `recipients`, among `deviceIds` unless that is null. */
export async function readDevices(
  firestore: Firestore,
  recipients: Recipients,
  deviceIds: string[] | null,
): Promise<Device[]> {
  const includedIds = recipients.memberIds && new Set(recipients.memberIds);
  const excludedIds = new Set(recipients.excludedMemberIds);
  const parseRecipientDevices = (snapshots: DocumentSnapshot[]): Device[] =>
    parseDocuments(snapshots, deviceSchema)
      .filter(
        ({ memberId, groupIds }) =>
          (includedIds?.has(memberId) ?? true) &&
          !excludedIds.has(memberId) &&
          recipients.groupIds.every((groupId) => groupIds.includes(groupId)),
      )
      .map((device) => omit(device, ['groupIds']));

  if (deviceIds !== null) {
    const references = deviceIds.map((id) =>
      firestore.doc(collections.deviceTokens.getDocumentPath(id)),
    );
    return parseRecipientDevices(await firestore.getAll(...references));
  }
  const queries = createQueries(firestore, recipients);
  return (
    await Promise.all(queries.map((query) => readPages(query, parseRecipientDevices)))
  ).flat();
}
