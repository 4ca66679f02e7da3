import { skipToken } from '@reduxjs/toolkit/query';
import { eventsApi } from '../../api/events.api';
import { useSubscription, type Subscription } from '../useSubscription';

export function useAreGroupEventsEnabled({ isSkipped = false } = {}): Subscription<boolean> {
  const settings = useSubscription(
    eventsApi.endpoints.getEventSettings,
    isSkipped ? skipToken : undefined,
  );
  return { ...settings, value: settings.value === null || settings.value?.areGroupEventsEnabled };
}
