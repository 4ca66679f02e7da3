import { z } from 'zod';
import type { TableView } from '../../services/storage/DocumentTable';
import type { WithId } from './documents';
import type { LiveController } from './LiveController';
import type { LiveSource } from './LiveQuery';

const metadataSchema = z.object({ changedAt: z.number(), version: z.string() });

export interface ChangeTimeOption<TArgument> {
  /** Returns the time of the last change that matters, if another document reports it. */
  getChangeTime?: (argument: NoInfer<TArgument>) => number | undefined;
}

/** A source whose value is a result of its table. */
export interface TableSource<TValue, TFields> extends LiveSource<TValue, TFields> {
  readCache: (view: TableView<WithId<TFields>>) => TValue | undefined;
}

/**
 * Opens `source` only if its cached result has another `version` or may lack a change made up to
 * `changedAt`, and then only for one connection. Without `changedAt`, it returns `source`.
 */
export function skipWhileUnchanged<
  TValue extends WithId<TFields>[] | WithId<TFields> | null,
  TFields,
>(
  source: TableSource<TValue, TFields>,
  changedAt: number | undefined,
  version = '',
): LiveSource<TValue, TFields> {
  if (changedAt === undefined) return source;
  let isListening = false;
  return {
    ...source,
    // A query for another argument can store a later result under the same key.
    resolveValue: (view, value) =>
      source.resolveValue(view, isListening ? value : (source.readCache(view) ?? value)),
    open: (view, cachedValue, publishState) => {
      let controller: LiveController | undefined;

      const isCurrent = (): boolean => {
        const { data } = metadataSchema.safeParse(view.readMetadata());
        return data?.version === version && data.changedAt >= changedAt;
      };
      const publishCachedValue = (): void =>
        publishState({ value: source.readCache(view), isStale: false, error: null });
      const close = (): void => {
        controller?.close();
        controller = undefined;
        isListening = false;
      };

      isListening = cachedValue === undefined || !isCurrent();
      if (isListening) {
        controller = source.open(view, cachedValue, (state) => {
          const value: WithId<TFields>[] | WithId<TFields> = state.value ?? [];
          if (!state.isStale && !isCurrent())
            view.storeResult(Array.isArray(value) ? value : [value], { changedAt, version });
          publishState(state);
        });
      } else publishCachedValue();
      return {
        retry: () => controller?.retry(),
        reconnect: () => {
          if (!isCurrent()) return controller?.reconnect?.();
          close();
          publishCachedValue();
        },
        close,
      };
    },
  };
}
