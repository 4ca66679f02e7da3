import { DomainError } from '@clubroom/domain';
import { act } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import {
  useContentComposer,
  type ContentComposer,
} from '../../../src/hooks/feed/useContentComposer';
import { selectUpload } from '../../../src/reducers/uploads.reducer';
import { buildAttachment } from '../../builders/attachment';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('../../../src/hooks/useDiscardPrompt', () => ({ useDiscardPrompt: () => jest.fn() }));

const PHOTO = { ...buildAttachment(), localUri: 'file:///photo.jpg' };

async function sendRejectedDraft(error: DomainError) {
  const onRender = jest.fn<undefined, [ContentComposer]>();
  function Composer() {
    const saveContent = () => Promise.reject(error);
    onRender(
      useContentComposer({
        ownerType: 'post',
        draftKey: 'post/feed',
        original: null,
        saveContent,
        onSaved: noop,
      }),
    );
    return null;
  }
  const { store } = renderWithProviders(<Composer />, { services: { generateId: randomUUID } });
  const getComposer = () => onRender.mock.lastCall?.[0];
  await act(async () => getComposer()?.updateDraft({ attachments: [PHOTO] }));
  await act(async () => getComposer()?.sendDraft());
  return { draft: getComposer()?.draft, upload: selectUpload(store.getState(), PHOTO.id) };
}

test('a timed-out save keeps its id and its uploads for the retry', async () => {
  const { draft, upload } = await sendRejectedDraft(new DomainError('timeout'));
  expect(draft).toMatchObject({ contentId: expect.any(String), attachments: [PHOTO] });
  expect(upload).toBeUndefined();
});

test('a denied save shares neither its id nor its objects with the next one', async () => {
  const { draft, upload } = await sendRejectedDraft(new DomainError('permission_denied'));
  expect(draft).toMatchObject({ contentId: null, attachments: [{ url: null }] });
  expect(upload?.status).toBe('uploading');
});
