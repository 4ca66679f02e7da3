import { createInitialLiveState } from '../../api/core/LiveController';
import {
  DIRECTORY_CONTROLLER_ID,
  DirectoryController,
} from '../../api/directory/DirectoryController';
import { directoryChanged } from '../../reducers/directory.reducer';
import { memberActivated, memberDeactivated } from '../../reducers/session.reducer';
import type { AppStartListening } from '../storeTypes';

export function registerMemberListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: memberActivated,
    effect: async ({ payload: { memberId } }, { dispatch, extra: services }) => {
      const controller = new DirectoryController(services, memberId, (state) => {
        dispatch(directoryChanged(state));
      });
      services.liveControllers.set(DIRECTORY_CONTROLLER_ID, controller);
      await controller.open();
    },
  });

  startListening({
    actionCreator: memberDeactivated,
    effect: (_action, { dispatch, extra: { liveControllers } }) => {
      liveControllers.get(DIRECTORY_CONTROLLER_ID)?.close();
      liveControllers.delete(DIRECTORY_CONTROLLER_ID);
      dispatch(directoryChanged(createInitialLiveState()));
    },
  });
}
