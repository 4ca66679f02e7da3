import { act } from '@testing-library/react-native';
import { useEffect } from 'react';
import {
  useAttachmentSources,
  type AttachmentSources,
} from '../../../src/hooks/media/useAttachmentSources';
import { selectVoice, voicePlayRequested } from '../../../src/reducers/voice.reducer';
import { buildAttachment } from '../../builders/attachment';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('../../../src/hooks/media/useRecoverablePicker', () => ({
  useRecoverablePicker: () => (_kind: string, pickFiles: () => unknown) => pickFiles(),
}));

function Sources({ onRender }: { onRender: (sources: AttachmentSources) => void }) {
  const sources = useAttachmentSources({ ownerType: 'message', attachments: [] } as never);
  useEffect(() => onRender(sources));
  return null;
}

test('opening the video recorder pauses a voice message', async () => {
  const onRender = jest.fn<void, [AttachmentSources]>();
  const getSources = () => onRender.mock.lastCall?.[0];
  const { store } = renderWithProviders(<Sources onRender={onRender} />, {
    services: { mediaPicker: {}, permissions: { request: async () => 'granted' } } as never,
  });
  store.dispatch(voicePlayRequested({ attachment: buildAttachment({ kind: 'voice' }) }));

  await act(async () => {
    void getSources()
      ?.actions.find(({ name }) => name === 'recordVideo')
      ?.onPress();
  });

  expect(getSources()?.recorder).toBeTruthy();
  expect(selectVoice(store.getState()).activeTrack).toBeNull();
});
