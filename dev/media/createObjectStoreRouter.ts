import { json, Router, type Request, type Response } from 'express';
import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import { signObjectRequest } from './signObjectRequest';

interface StoredObject {
  mime: string;
  content: Buffer;
}

function sendObject(
  request: Request,
  response: Response,
  { mime, content }: StoredObject,
): Response {
  response.setHeader('content-type', mime).set({
    'content-disposition': 'attachment',
    'accept-ranges': 'bytes',
    // The sandboxed PDF frame has an opaque origin.
    'access-control-allow-origin': '*',
  });
  // A video player needs ranges to seek, and on iOS to play at all.
  const ranges = request.range(content.length);
  const range = typeof ranges === 'object' ? ranges[0] : undefined;
  if (range === undefined) return response.send(content);
  return response
    .status(206)
    .set('content-range', `bytes ${range.start}-${range.end}/${content.length}`)
    .send(content.subarray(range.start, range.end + 1));
}

/** An in-memory bucket that accepts only the requests that `fakeObjectStorage` signed. */
export function createObjectStoreRouter(): Router {
  const objects = new Map<string, StoredObject>();
  const failingMemberIds = new Set<string>();

  return Router()
    .put('/objects/*segments', async (request, response) => {
      const objectKey = request.params.segments.join('/');
      const headerValues = [request.get('content-type'), request.get('content-length')];
      const content = await buffer(request);
      if (request.query.signature !== signObjectRequest('PUT', objectKey, headerValues)) {
        return response.sendStatus(403);
      }
      if (request.params.segments.some((segment) => failingMemberIds.has(segment))) {
        return response.sendStatus(503);
      }
      if (objects.has(objectKey)) return response.sendStatus(412);
      objects.set(objectKey, { mime: z.string().parse(request.get('content-type')), content });
      return response.sendStatus(200);
    })
    .get('/objects/*segments', (request, response) => {
      const objectKey = request.params.segments.join('/');
      if (request.query.signature !== signObjectRequest('GET', objectKey)) {
        return response.sendStatus(403);
      }
      const object = objects.get(objectKey);
      if (!object) return response.sendStatus(404);
      return sendObject(request, response, object);
    })
    .get('/sizes/*segments', ({ params }, response) => {
      response.json(objects.get(params.segments.join('/'))?.content.length ?? null);
    })
    .post('/copies', json(), (request, response) => {
      const [sourceKey, objectKey] = z.tuple([z.string(), z.string()]).parse(request.body);
      const source = objects.get(sourceKey);
      if (!source) return response.sendStatus(404);
      if (objectKey.split('/').some((segment) => failingMemberIds.has(segment))) {
        return response.sendStatus(503);
      }
      objects.set(objectKey, source);
      return response.sendStatus(204);
    })
    .get('/keys', (request, response) => {
      const prefix = z.string().parse(request.query.prefix);
      response.json([...objects.keys()].filter((objectKey) => objectKey.startsWith(prefix)));
    })
    .post('/deletions', json({ limit: '10mb' }), (request, response) => {
      for (const objectKey of z.array(z.string()).parse(request.body)) objects.delete(objectKey);
      response.sendStatus(204);
    })
    .put('/failures/:memberId', ({ params }, response) => {
      failingMemberIds.add(params.memberId);
      response.sendStatus(204);
    })
    .delete('/failures/:memberId', ({ params }, response) => {
      failingMemberIds.delete(params.memberId);
      response.sendStatus(204);
    });
}
