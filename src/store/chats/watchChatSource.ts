import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { LiveSource } from '../../api/core/createLiveEndpoint';
import {
  createInitialLiveState,
  type LiveController,
  type LiveState,
} from '../../api/core/LiveController';
import type { RootState } from '../../reducers';
import {
  chatSourceChanged,
  type ChatSourceName,
  type ChatSourceValues,
} from '../../reducers/chats.reducer';
import { retryLiveData } from '../liveControllers';
import type { AppListenerApi, AppThunk } from '../storeTypes';

function getControllerId(sourceName: string): string {
  return `chats/${sourceName}`;
}

/**
 * Mirrors `source` in the store until the listener is cancelled. It reopens the source when its
 * argument changes and keeps the value meanwhile, so that paging or joining a group blanks no row.
 */
export async function watchChatSource<TName extends ChatSourceName, TArgument>(
  api: AppListenerApi,
  name: TName,
  source: LiveSource<ChatSourceValues[TName], TArgument>,
  selectArgument: (state: RootState) => TArgument,
): Promise<never> {
  const services = api.extra;
  let value = await api.pause(source.readCache(services, selectArgument(api.getState())));
  let controller: LiveController | undefined;
  const publishState = (state: LiveState<ChatSourceValues[TName]>): void => {
    value = state.value;
    api.dispatch(chatSourceChanged({ [name]: state }));
  };

  try {
    for (;;) {
      publishState(createInitialLiveState(value));
      const argument = selectArgument(api.getState());
      // Opened before the previous one closes, so the SDK reads an unchanged query only once.
      const nextController = source.open(services, argument, value, publishState);
      controller?.close();
      controller = nextController;
      services.liveControllers.set(getControllerId(name), controller);
      await api.condition((_action, state) => !isEqual(selectArgument(state), argument));
    }
  } finally {
    services.liveControllers.delete(getControllerId(name));
    controller?.close();
  }
}

export function retryChatSources(): AppThunk {
  return (dispatch, getState) => {
    for (const name of Object.keys(getState().chats.sources)) {
      dispatch(retryLiveData(getControllerId(name)));
    }
  };
}
