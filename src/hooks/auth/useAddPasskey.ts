import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useAddPasskeyMutation } from '../../api/auth.api';
import { showErrorToast, showToast } from '../../utils/toast';

/** `addPasskey` returns true if a passkey was added, and reports the outcome in a toast. */
export function useAddPasskey(): { addPasskey: () => Promise<boolean>; isAdding: boolean } {
  const { t } = useTranslation();
  const [registerPasskey, { isLoading }] = useAddPasskeyMutation();

  async function addPasskey(): Promise<boolean> {
    const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'other';
    const { data: isAdded = false, error } = await registerPasskey(platform);
    if (error) showErrorToast(error);
    if (isAdded) showToast(t('auth.passkeys.added'));
    return isAdded;
  }

  return { addPasskey, isAdding: isLoading };
}
