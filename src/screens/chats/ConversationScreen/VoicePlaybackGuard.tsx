import { collections } from '@clubroom/domain';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectVoice, voicePaused } from '../../../reducers/voice.reducer';
import { useMessage } from './useMessage';

/** Stops a voice message of `channelId` that is deleted while it plays, and so loses its controls. */
export function VoicePlaybackGuard({ channelId }: { channelId: string }): null {
  const dispatch = useAppDispatch();
  const documentPath = useAppSelector((state) => selectVoice(state).activeTrack?.documentPath);
  const messageId = documentPath?.split(`${collections.messages.getPath(channelId)}/`)[1] ?? null;
  const isDeleted = Boolean(useMessage(channelId, messageId).message?.deletedAt);
  useEffect(() => {
    if (isDeleted) dispatch(voicePaused());
  }, [dispatch, isDeleted]);
  return null;
}
