import { z } from 'zod';

/** Converts the record `id` to the next format version. */
type MigrationStep = (record: unknown, id: string) => unknown;

const versionSchema = z.object({ formatVersion: z.number().default(1) });

const version1ContentSchema = z.looseObject({
  text: z.string().default(''),
  attachments: z.array(z.looseObject({ id: z.string() })).default([]),
});

/** Version 1 had no draft ids. This one is equal for a queued message and its source draft. */
function deriveDraftId({ text, attachments }: z.infer<typeof version1ContentSchema>): string {
  return `v1/${attachments[0]?.id ?? text.trim()}`;
}

function migrateDraftFromVersion1(record: unknown, key: string): unknown {
  const draft = version1ContentSchema.parse(record);
  const id = deriveDraftId(draft);
  // An edit held a copy of the public link's switch, which may be out of date.
  if (key.startsWith('edit/')) return { ...draft, id, editedFields: ['text', 'attachments'] };
  // Choosing news turned the switch on without the member's decision.
  const isPublicPreviewEnabled = draft.isPublicPreviewEnabled === true && draft.isNews !== true;
  return { ...draft, id, isPublicPreviewEnabled, attemptedContentId: draft.contentId };
}

function migrateMessageFromVersion1(record: unknown, id: string): unknown {
  const message = version1ContentSchema.parse(record);
  const { senderId, queuedAt, status, channelId, replyToId, ...content } = message;
  const destination = { kind: 'message', channelId, replyToId };
  return {
    id,
    memberId: senderId,
    operation: { type: 'createContent', payload: { ...content, destination } },
    queuedAt,
    status,
    sourceDraft: { key: channelId, id: deriveDraftId(message) },
  };
}

/**
 * The steps of each collection, starting from format version 1. To change a format, append a step.
 * Steps run in memory at each read, so neither a termination nor a full device can interrupt them.
 */
const MIGRATION_STEPS: Record<string, MigrationStep[]> = {
  drafts: [migrateDraftFromVersion1],
  outbox: [migrateMessageFromVersion1],
};

export function getFormatVersion(collection: string): number {
  return 1 + (MIGRATION_STEPS[collection]?.length ?? 0);
}

/** Returns `record` in the current format of `collection`. */
export function migrateRecord(collection: string, id: string, record: unknown): unknown {
  const { formatVersion } = versionSchema.parse(record);
  return (MIGRATION_STEPS[collection] ?? [])
    .slice(formatVersion - 1)
    .reduce((currentRecord, runStep) => runStep(currentRecord, id), record);
}
