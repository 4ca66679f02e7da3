import { CommonActions } from '@react-navigation/native';
import { debounce } from 'es-toolkit/function/debounce';
import { useEffect, useMemo } from 'react';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

/** `onPressOut` can precede `onPress`, and does not distinguish a release from a cancellation. */
const PRESS_TIMEOUT_MS = 150;

export interface ConversationPreload {
  startPreload: (channelId: string) => void;
  /** Unmounts the preloaded conversation unless a press opens it first. */
  endPreload: () => void;
}

/** Mounts a conversation at press-in, so that the release only has to show it. */
export function useConversationPreload(): ConversationPreload {
  const navigation = useAppNavigation();
  const preload = useMemo(() => {
    const endPreload = debounce(() => {
      const state = navigation.getState();
      const nextState = { ...state, preloadedRoutes: [] };
      if (state.preloadedRoutes.length > 0) navigation.dispatch(CommonActions.reset(nextState));
    }, PRESS_TIMEOUT_MS);
    const startPreload = (channelId: string): void => {
      endPreload.cancel();
      navigation.preload('Conversation', { channelId });
    };
    return { startPreload, endPreload };
  }, [navigation]);
  useEffect(() => preload.endPreload.cancel, [preload]);
  return preload;
}
