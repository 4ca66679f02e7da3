import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { MessageComposer } from '../../../src/screens/chats/ConversationScreen/composer/MessageComposer';
import { useVoiceRecorder } from '../../../src/screens/chats/ConversationScreen/composer/useVoiceRecorder';
import { buildAccount } from '../../builders/account';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('@react-navigation/native', () => ({
  useNavigation: jest.fn(),
  usePreventRemove: jest.fn(),
}));
jest.mock('../../../src/components/media/AttachButton', () => ({ AttachButton: () => null }));
jest.mock('../../../src/components/media/AttachmentTray', () => ({ AttachmentTray: () => null }));
jest.mock('../../../src/hooks/media/useAttachmentSources', () => ({
  useAttachmentSources: () => ({ actions: [], recorder: null }),
}));
jest.mock('../../../src/screens/chats/ConversationScreen/composer/useVoiceRecorder', () => ({
  useVoiceRecorder: jest.fn(),
}));

test.each([
  { description: 'hides an idle composer', progress: null, isVisible: false },
  {
    description: 'keeps the controls of a recording visible',
    progress: { durationMs: 2000, levels: [] },
    isVisible: true,
  },
])('a message selection $description', ({ progress, isVisible }) => {
  jest
    .mocked(useVoiceRecorder)
    .mockReturnValue({ progress, startRecording: jest.fn(), stopRecording: noop });

  renderWithProviders(
    <MessageComposer ref={null} channelId="mp_chat" isSelecting onSent={noop} />,
    {
      account: buildAccount(),
    },
  );

  expect(screen.queryByRole('button', { name: 'Record a voice message' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Stop and listen' }) !== null).toBe(isVisible);
});
