import { usePreventRemove } from '@react-navigation/native';
import { useAppNavigation } from './useAppNavigation';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `onBack` is defined, the back button and gesture call it and leave the screen open. */
export function useBackAction(onBack: (() => void) | undefined): void {
  const navigation = useAppNavigation();
  usePreventRemove(onBack !== undefined, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack?.();
    else navigation.dispatch(action);
  });
}
