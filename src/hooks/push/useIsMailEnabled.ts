import { mailApi } from '../../api/mail.api';
import { useSubscription, type Subscription } from '../useSubscription';

export function useIsMailEnabled(): Subscription<boolean> {
  const result = useSubscription(mailApi.endpoints.getMailSettings, undefined);
  return { ...result, value: result.value === null ? false : result.value?.isEnabled };
}
