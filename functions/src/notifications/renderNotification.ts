import {
  collections,
  memberDocumentSchema,
  notificationParametersSchema,
  type NotificationParameters,
  type NotificationRecord,
  type NotificationType,
} from '@clubroom/domain';
import { omit } from 'es-toolkit';
import type { z } from 'zod';
import { readBrand } from '../brand/readBrand';
import { FORMER_MEMBER_NAME } from '../content/resolveMentionNames';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { hashToDocumentId } from '../core/hashToDocumentId';
import { readGroup } from '../groups/groupQueries';
import { notificationCatalog } from './catalog';
import type {
  NotificationContent,
  RenderedNotification,
  RenderScope,
} from './NotificationDefinition';

const parameterSchemas: { [TType in NotificationType]: z.ZodType<NotificationParameters[TType]> } =
  notificationParametersSchema.shape;

/** Returns the body that replaces one which must not be shown. */
export function getGenericBody({ message }: NotificationContent): string {
  return message ? 'New message' : 'There is something new for you';
}

async function renderContent<TType extends NotificationType>(
  type: TType,
  schema: (typeof parameterSchemas)[TType],
  parameters: unknown,
  scope: RenderScope,
): Promise<NotificationContent | null> {
  return notificationCatalog[type].render(schema.parse(parameters), scope);
}

/**
 * Renders a notification from the current documents, or returns null if it no longer applies. A
 * hidden group's text is generic.
 */
export async function renderNotification(
  context: FunctionsContext,
  { type, parameters, actorId, groupId }: NotificationRecord,
): Promise<RenderedNotification | null> {
  const { firestore } = context;
  const [actorSnapshot, group] = await Promise.all([
    actorId === null
      ? undefined
      : firestore.doc(collections.members.getDocumentPath(actorId)).get(),
    groupId === null ? null : readGroup(firestore, groupId),
  ]);
  if (groupId !== null && group === null) return null;
  const actor = parseDocument(actorSnapshot, memberDocumentSchema);
  const actorName = actor?.status === 'deleted' ? FORMER_MEMBER_NAME : (actor?.displayName ?? '');

  const scope = { ...context, actorId, actorName, group };
  const content = await renderContent(type, parameterSchemas[type], parameters, scope);
  return (
    content && {
      ...omit(notificationCatalog[type], ['render']),
      ...content,
      group,
      // Hashed, because the type would disclose to APNs what happened in a hidden group.
      collapseId: content.collapseId ?? hashToDocumentId(`${type}_${content.target.id}`),
      ...(group?.visibility === 'hidden' && {
        title: (await readBrand(context)).name,
        body: getGenericBody(content),
      }),
    }
  );
}
