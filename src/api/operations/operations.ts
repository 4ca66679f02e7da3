import type { ContentInput, DraftAttachment } from '@clubroom/domain';
import { doc, type Firestore } from 'firebase/firestore';
import { z } from 'zod';
import type { AppServices } from '../../services/AppServices';
import { contentOperations } from './contentOperations';
import { readStoredDocument, type OperationDefinition } from './defineOperation';
import { inboxOperations } from './inboxOperations';
import { preferenceOperations } from './preferenceOperations';

type Definitions = typeof contentOperations & typeof inboxOperations & typeof preferenceOperations;

export type OperationType = keyof Definitions;
export type OperationPayloads = { [TType in OperationType]: z.infer<Definitions[TType]['schema']> };
export type Operation<TTypes extends OperationType = OperationType> = {
  [TType in TTypes]: { type: TType; payload: OperationPayloads[TType] };
}[TTypes];

const definitions: { [TType in OperationType]: OperationDefinition<OperationPayloads[TType]> } = {
  ...contentOperations,
  ...inboxOperations,
  ...preferenceOperations,
};

export const operationSchema = z.union(
  Object.entries(definitions).map(([type, { schema }]) =>
    z.object({ type: z.literal(type), payload: schema }),
  ),
) as z.ZodType as z.ZodType<Operation>;

export function getOperationPath<TType extends OperationType>(
  { type, payload }: Operation<TType>,
  memberId: string,
): string {
  return definitions[type].getPath(payload, memberId);
}

export function getOperationTarget<TType extends OperationType>(
  { type, payload }: Operation<TType>,
  memberId: string,
): string {
  const { getTarget, getPath } = definitions[type];
  return getTarget?.(payload) ?? getPath(payload, memberId);
}

/** Returns the member's text and attachments in `operation`. Both are empty for a preference. */
export function getOperationContent({ payload }: Operation): ContentInput {
  return { text: '', attachments: [], ...payload };
}

/** Returns `operation` with `attachment` in place of the one that has its id. */
export function replaceAttachment(operation: Operation, attachment: DraftAttachment): Operation {
  const attachments = getOperationContent(operation).attachments.map((current) =>
    current.id === attachment.id ? attachment : current,
  );
  return operationSchema.parse({ ...operation, payload: { ...operation.payload, attachments } });
}

/** Returns true while an attachment is not uploaded or copied, so the write has not started. */
export function isAwaitingUpload(operation: Operation): boolean {
  const isAwaitingCopy =
    operation.type === 'createContent' && operation.payload.forwardSource?.copiedAt === null;
  return getOperationContent(operation).attachments.some(
    ({ url }) => isAwaitingCopy || url === null,
  );
}

export async function prepareOperation<TType extends OperationType>(
  services: AppServices,
  operation: Operation<TType>,
  memberId: string,
): Promise<Operation<TType>> {
  const { prepare } = definitions[operation.type];
  return prepare
    ? { ...operation, payload: await prepare(services, operation.payload, memberId) }
    : operation;
}

/** Settles when the server responds. Until then the SDK repeats the write on each new connection. */
export function writeOperation<TType extends OperationType>(
  firestore: Firestore,
  { type, payload }: Operation<TType>,
  memberId: string,
): Promise<void> {
  const { write, getPath } = definitions[type];
  return write(doc(firestore, getPath(payload, memberId)), payload, memberId);
}

/** Returns true if the server already holds the result of the operation. */
export async function isOperationApplied<TType extends OperationType>(
  firestore: Firestore,
  { type, payload }: Operation<TType>,
  memberId: string,
): Promise<boolean> {
  const { isApplied, getPath } = definitions[type];
  if (isApplied === undefined) return false;
  const document = await readStoredDocument(doc(firestore, getPath(payload, memberId)));
  return document !== null && isApplied(document, payload);
}
