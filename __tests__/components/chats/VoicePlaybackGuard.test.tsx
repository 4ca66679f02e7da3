import { collections } from '@clubroom/domain';
import { act } from '@testing-library/react-native';
import { messagesApi } from '../../../src/api/messages.api';
import { selectVoice, voicePlayRequested } from '../../../src/reducers/voice.reducer';
import { VoicePlaybackGuard } from '../../../src/screens/chats/ConversationScreen/VoicePlaybackGuard';
import { buildAccount } from '../../builders/account';
import { buildAttachment, VOICE_FIELDS } from '../../builders/attachment';
import { buildLiveDataAction } from '../../builders/liveData';
import { renderWithProviders } from '../../support/renderWithProviders';

const [channelId, messageId] = ['mp_chat', 'message'];

test.each([
  { description: 'stops a stored voice message', localUri: null, isPlaying: false },
  { description: 'does not stop an unsent recording', localUri: 'file:///a.m4a', isPlaying: true },
])('the loss of access to a chat $description', async ({ localUri, isPlaying }) => {
  const { store } = renderWithProviders(<VoicePlaybackGuard channelId={channelId} />, {
    account: buildAccount(),
  });
  const attachment = { ...buildAttachment(VOICE_FIELDS), localUri };
  const documentPath = collections.messages.getDocumentPath(channelId, messageId);
  const denial = buildLiveDataAction(
    messagesApi.endpoints.getMessage,
    { error: { code: 'permission_denied' } },
    { channelId, messageId },
  );

  await act(async () => store.dispatch(voicePlayRequested({ attachment, documentPath })));
  await act(async () => store.dispatch(denial));

  expect(selectVoice(store.getState()).activeTrack !== null).toBe(isPlaying);
});
