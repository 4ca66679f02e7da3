import { collections, DELETION_PERIOD_DAYS, deletionRequestSchema } from '@clubroom/domain';
import { parseDocument } from '../../core/documents';
import {
  OFFICIAL_POLICY,
  type NotificationCatalog,
  type NotificationContent,
  type RenderScope,
} from '../NotificationDefinition';

function formatQuantity(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

async function renderDeletionRequest(scope: RenderScope): Promise<NotificationContent | null> {
  if (scope.actorId === null) return null;
  const documentPath = collections.deletionRequests.getDocumentPath(scope.actorId);
  return (
    parseDocument(await scope.firestore.doc(documentPath).get(), deletionRequestSchema) && {
      title: 'Deletion request',
      body: `A member asked for their data to be deleted within ${DELETION_PERIOD_DAYS} days.`,
      target: { type: 'deletionRequests', id: '' },
    }
  );
}

export const deletionCatalog = {
  deletionRequested: {
    kind: 'administration',
    ignoresBlocks: true,
    render: (_, scope) => renderDeletionRequest(scope),
  },
  deletionReminder: {
    ...OFFICIAL_POLICY,
    kind: 'administration',
    render: ({ requestCount, dayCount }) => ({
      title: `${formatQuantity(requestCount, 'deletion request')} waiting`,
      body: `The next one is due in ${formatQuantity(dayCount, 'day')}.`,
      target: { type: 'deletionRequests', id: '' },
    }),
  },
} satisfies Partial<NotificationCatalog>;
