import { skipToken } from '@reduxjs/toolkit/query';
import { mailApi } from '../../api/mail.api';
import { useSubscription, type Subscription } from '../useSubscription';

export function useIsMailEnabled(shouldSubscribe = true): Subscription<boolean> {
  const result = useSubscription(
    mailApi.endpoints.getMailSettings,
    shouldSubscribe ? undefined : skipToken,
  );
  return { ...result, value: result.value === null ? false : result.value?.isEnabled };
}
