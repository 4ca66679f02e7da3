import { Share } from 'react-native';
import type { ShareService } from '../ShareService';

export function createShareService(): ShareService {
  return {
    // Android ignores `url`, so the link is part of the message.
    share: async ({ message, url }) => {
      await Share.share({ message: `${message}\n\n${url}`.trimStart() });
    },
  };
}
