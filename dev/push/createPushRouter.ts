import { json, Router } from 'express';
import type { PushNotification, PushResult } from '../../functions/src/services/PushSender';

/** An older notification arrived while the app was closed or had no permission to show it. */
const DELIVERY_WINDOW_MS = 10_000;

/** The memory of `FakePush`: every notification that the functions sent, oldest first. */
export function createPushRouter(): Router {
  const records: { notification: PushNotification; sentAt: number }[] = [];
  const deliveredCountByToken = new Map<string, number>();
  const failingTokens = new Set<string>();
  const findRecords = (token: string) =>
    records.filter(({ notification }) => notification.tokens.includes(token));

  return Router()
    .post('/notifications', json({ limit: '50mb' }), (request, response) => {
      const batch = request.body as PushNotification[];
      const failedTokens = batch.flatMap(({ tokens }) =>
        tokens.filter((token) => failingTokens.has(token)),
      );
      for (const notification of batch) {
        const tokens = notification.tokens.filter((token) => !failingTokens.has(token));
        records.push({ notification: { ...notification, tokens }, sentAt: Date.now() });
      }
      response.json({ failedTokens, invalidTokens: [] } satisfies PushResult);
    })
    .get('/notifications/:token', ({ params }, response) =>
      response.json(findRecords(params.token).map(({ notification }) => notification)),
    )
    .post('/deliveries/:token', ({ params: { token } }, response) => {
      const tokenRecords = findRecords(token);
      const newRecords = tokenRecords
        .slice(deliveredCountByToken.get(token))
        .filter(({ sentAt }) => Date.now() - sentAt < DELIVERY_WINDOW_MS);
      deliveredCountByToken.set(token, tokenRecords.length);
      response.json(newRecords.map(({ notification }) => notification));
    })
    .put('/failures/:token', ({ params }, response) => {
      failingTokens.add(params.token);
      response.sendStatus(204);
    })
    .delete('/failures/:token', ({ params }, response) => {
      failingTokens.delete(params.token);
      response.sendStatus(204);
    });
}
