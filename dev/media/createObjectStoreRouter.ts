import { json, Router } from 'express';
import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import { signObjectRequest } from './signObjectRequest';

/** An in-memory bucket that accepts only the requests that `fakeObjectStorage` signed. */
export function createObjectStoreRouter(): Router {
  const objects = new Map<string, { mime: string; content: Buffer }>();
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
      return response.setHeader('content-type', object.mime).send(object.content);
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
