import type { ShareService } from '../../src/services/ShareService';
import { showToast } from '../../src/utils/toast';

export const clipboardShare: ShareService = {
  share: async ({ message, url }) => {
    await navigator.clipboard.writeText(`${message}\n\n${url}`.trimStart());
    showToast('Copied to the clipboard');
  },
};
