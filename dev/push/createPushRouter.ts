import { json, Router } from 'express';
import type { PushNotification } from '../../functions/src/services/PushSender';

/** The memory of `FakePush`: every notification that the functions sent, oldest first. */
export function createPushRouter(): Router {
  const notifications: PushNotification[] = [];
  const failingTokens = new Set<string>();

  return Router()
    .post('/notifications', json({ limit: '50mb' }), (request, response) => {
      const batch = request.body as PushNotification[];
      const shouldFail = batch.some(({ tokens }) =>
        tokens.some((token) => failingTokens.has(token)),
      );
      if (!shouldFail) notifications.push(...batch);
      response.sendStatus(shouldFail ? 503 : 204);
    })
    .get('/notifications/:token', ({ params }, response) =>
      response.json(notifications.filter(({ tokens }) => tokens.includes(params.token))),
    )
    .put('/failures/:token', ({ params }, response) => {
      failingTokens.add(params.token);
      response.sendStatus(204);
    })
    .delete('/failures/:token', ({ params }, response) => {
      failingTokens.delete(params.token);
      response.sendStatus(204);
    });
}
