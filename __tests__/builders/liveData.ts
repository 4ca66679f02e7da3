import { baseApi } from '../../src/api/baseApi';
import type { LiveState } from '../../src/api/core/LiveController';

/** Returns the action that gives a live `endpoint` a state, which defaults to a confirmed one. */
export function buildLiveDataAction(
  endpoint: { name: string },
  state: Partial<LiveState<unknown>>,
  argument?: unknown,
) {
  const value = { isStale: false, error: null, queryId: endpoint.name, ...state };
  return baseApi.util.upsertQueryEntries([
    { endpointName: endpoint.name, arg: argument, value } as never,
  ]);
}
