import { z } from 'zod';
import {
  memberActivated,
  selectSession,
  welcomeDismissed,
  welcomeRestored,
} from '../../reducers/session.reducer';
import type { AppStartListening } from '../storeTypes';

const COLLECTION = 'prompts';
const RECORD_ID = 'welcome';

function logStorageError(error: unknown): void {
  console.warn(`Cannot access ${COLLECTION}/${RECORD_ID}`, error);
}

/** Keeps the welcome across restarts, from profile setup until the member closes it. */
export function registerWelcomeListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: memberActivated,
    effect: async ({ payload: { memberId } }, api) => {
      const { durableStorage } = api.extra;
      try {
        if (selectSession(api.getState()).isWelcomeShown)
          await durableStorage.write(memberId, COLLECTION, RECORD_ID, {});
        else if (await durableStorage.read(memberId, COLLECTION, RECORD_ID, z.object({})))
          api.dispatch(welcomeRestored());
      } catch (error) {
        logStorageError(error);
      }
    },
  });

  startListening({
    actionCreator: welcomeDismissed,
    effect: async (_action, api) => {
      const { durableStorage } = api.extra;
      const { memberId } = selectSession(api.getState());
      if (memberId !== null)
        await durableStorage.remove(memberId, COLLECTION, RECORD_ID).catch(logStorageError);
    },
  });
}
