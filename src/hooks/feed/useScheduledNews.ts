import type { ScheduledNews } from '@clubroom/domain';
import { newsApi } from '../../api/news.api';
import { useSubscription, type Subscription } from '../useSubscription';

/** For organization admins. */
export function useScheduledNews(): Subscription<ScheduledNews[]> {
  return useSubscription(newsApi.endpoints.listScheduledNews, undefined);
}
