import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { participantStatesApi } from '../../../../api/participantStates.api';
import { useMemberId } from '../../../../hooks/useAccount';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import type { RootState } from '../../../../reducers';
import { selectDraft } from '../../../../reducers/drafts.reducer';
import { createTypingSignal } from './createTypingSignal';

const { sendTypingSignal } = participantStatesApi.endpoints;

/** While `isSharing`, reports each change of the draft's text to the other participant. */
export function useTypingSignal(channelId: string, isSharing: boolean): void {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const memberId = useMemberId();

  useEffect(() => {
    if (!isSharing) return undefined;
    const reportTyping = createTypingSignal((isTyping) => {
      // A denial is not shown: it would disclose that the other member has blocked this one.
      void dispatch(sendTypingSignal.initiate({ memberId, channelId, isTyping }, { track: false }));
    });
    let previousText = selectDraft(store.getState(), channelId).text;
    return store.subscribe(() => {
      const { text } = selectDraft(store.getState(), channelId);
      if (text === previousText) return;
      previousText = text;
      reportTyping(text !== '');
    });
  }, [store, dispatch, memberId, channelId, isSharing]);
}
