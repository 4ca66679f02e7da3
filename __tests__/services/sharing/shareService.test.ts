import { Share } from 'react-native';
import { createShareService } from '../../../src/services/device/createShareService';

test.each([
  ['Annual meeting', 'Annual meeting\n\nhttps://club.example.org/posts/1'],
  ['', 'https://club.example.org/posts/1'],
])(
  'puts the link into the message %j, because Android ignores url',
  async (message, expectedMessage) => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await createShareService().share({ message, url: 'https://club.example.org/posts/1' });
    expect(share).toHaveBeenLastCalledWith({ message: expectedMessage });
  },
);
