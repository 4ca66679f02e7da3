import { collections } from '@clubroom/domain';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectVoice, voicePaused } from '../../../reducers/voice.reducer';
import { useMessage } from './useMessage';

/** Stops a voice message of `channelId` that loses its controls: it is deleted or access ends. */
export function VoicePlaybackGuard({ channelId }: { channelId: string }): null {
  const dispatch = useAppDispatch();
  const track = useAppSelector((state) => selectVoice(state).activeTrack);
  const messageId =
    track?.documentPath?.split(`${collections.messages.getPath(channelId)}/`)[1] ?? null;
  const { message, isDenied } = useMessage(channelId, messageId);
  // A former participant still sees their own unsent recording.
  const isRemoved = Boolean(message?.deletedAt) || (isDenied && !track?.attachment.localUri);
  useEffect(() => {
    if (isRemoved) dispatch(voicePaused());
  }, [dispatch, isRemoved]);
  return null;
}
