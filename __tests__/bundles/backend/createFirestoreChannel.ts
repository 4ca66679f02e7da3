import { mapValues } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import path from 'node:path';
import type { RequestHandler } from '../runtime/Device';

interface Target {
  targetId: number;
  documents?: { documents: string[] };
  query?: { parent: string; structuredQuery: { from: [{ collectionId: string }] } };
}

interface ListenRequest {
  database: string;
  addTarget?: Target;
  removeTarget?: number;
}

/** Builders hold a time as epoch ms in a field with such a name. */
const TIMESTAMP_FIELD_PATTERN = /(At|Until|After)$/;
const WEB_CHANNEL_VERSION = 8;

function encodeValue(value: unknown, fieldName = ''): object {
  if (value === null) return { nullValue: null };
  if (typeof value === 'string') return { stringValue: value };
  if (typeof value === 'boolean') return { booleanValue: value };
  if (typeof value === 'number') {
    return TIMESTAMP_FIELD_PATTERN.test(fieldName)
      ? { timestampValue: new Date(value).toISOString() }
      : { doubleValue: value };
  }
  if (Array.isArray(value))
    return { arrayValue: { values: value.map((item) => encodeValue(item)) } };
  return { mapValue: encodeFields(value as object) };
}

function encodeFields(data: object) {
  return { fields: mapValues(data as Record<string, unknown>, encodeValue) };
}

function encodeChunk(payload: unknown) {
  const json = JSON.stringify(payload);
  return `${json.length}\n${json}`;
}

function isInTarget(documentName: string, { documents, query }: Target) {
  if (query === undefined) return documents?.documents.includes(documentName);
  const [{ collectionId }] = query.structuredQuery.from;
  return path.posix.dirname(documentName) === `${query.parent}/${collectionId}`;
}

/**
 * Serves `documentsByPath` over WebChannel, Firestore's transport on a phone. A query receives its
 * whole collection, which the SDK then filters, sorts and limits. Writes are never acknowledged.
 */
export function createFirestoreChannel(documentsByPath: Record<string, object>): RequestHandler {
  const messagesBySessionId = new Map<string, unknown[]>();
  const messageEvents = new EventEmitter();
  const updateTime = new Date().toISOString();

  function createResponses({ database, addTarget, removeTarget }: ListenRequest): object[] {
    if (removeTarget)
      return [{ targetChange: { targetChangeType: 'REMOVE', targetIds: [removeTarget] } }];
    if (!addTarget) return [];
    const targetIds = [addTarget.targetId];
    const readTime = new Date().toISOString();
    const snapshot = { readTime, resumeToken: btoa(readTime) };
    const documents = Object.entries(documentsByPath)
      .map(([documentPath, data]) => ({
        name: `${database}/documents/${documentPath}`,
        updateTime,
        ...encodeFields(data),
      }))
      .filter(({ name }) => isInTarget(name, addTarget));
    return [
      { targetChange: { targetChangeType: 'ADD', targetIds } },
      ...documents.map((document) => ({ documentChange: { document, targetIds } })),
      { targetChange: { targetChangeType: 'CURRENT', targetIds, ...snapshot } },
      { targetChange: snapshot },
    ];
  }

  return async ({ method, url: { searchParams }, body }) => {
    const sessionId = searchParams.get('SID') ?? randomUUID();
    const messages = messagesBySessionId.get(sessionId) ?? [
      ['c', sessionId, '', WEB_CHANNEL_VERSION],
    ];
    messagesBySessionId.set(sessionId, messages);

    if (method === 'GET') {
      const acknowledgedCount = Number(searchParams.get('AID')) + 1;
      while (messages.length <= acknowledgedCount) await once(messageEvents, sessionId);
      return encodeChunk([...messages.entries()].slice(acknowledgedCount));
    }
    for (const [name, json] of new URLSearchParams(body)) {
      if (!name.endsWith('__data__')) continue;
      messages.push(...createResponses(JSON.parse(json)).map((response) => [response]));
    }
    messageEvents.emit(sessionId);
    // An acknowledgement is [has a back channel, last message index, outstanding bytes].
    return encodeChunk(searchParams.has('SID') ? [1, messages.length - 1, 0] : [[0, messages[0]]]);
  };
}
