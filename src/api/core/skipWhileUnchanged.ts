import { noop } from 'es-toolkit/function/noop';
import { z } from 'zod';
import type { WithId } from './documents';
import type { LiveSource } from './LiveQuery';

const metadataSchema = z.object({ changedAt: z.number(), accessKey: z.string() });

/**
 * Opens `source` only if its cached result may lack a change made up to `changedAt`, and then only
 * for one connection. For undefined, it returns `source`.
 */
export function skipWhileUnchanged<TFields>(
  changedAt: number | undefined,
  source: LiveSource<WithId<TFields>[], TFields>,
): LiveSource<WithId<TFields>[], TFields> {
  if (changedAt === undefined) return source;
  const { accessKey } = source;
  return {
    ...source,
    open: (view, cachedItems, publishState) => {
      const isCurrent = (): boolean => {
        const { data } = metadataSchema.safeParse(view.readMetadata());
        return data?.accessKey === accessKey && data.changedAt >= changedAt;
      };
      if (cachedItems && isCurrent()) {
        publishState({ value: view.readResult(), isStale: false, error: null });
        return { retry: noop, close: noop };
      }
      const controller = source.open(view, cachedItems, (state) => {
        if (state.value && !state.isStale && !isCurrent())
          view.storeResult(state.value, { changedAt, accessKey });
        publishState(state);
      });
      return {
        retry: () => controller.retry(),
        reconnect: () => (isCurrent() ? controller.close() : controller.reconnect?.()),
        close: () => controller.close(),
      };
    },
  };
}
