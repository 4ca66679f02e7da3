import type { CallableInput, CallableName, CallableOutput } from '@clubroom/domain';
import type { HttpsCallableOptions } from 'firebase/functions';
import { invokeCallable } from '../../services/firebase/invokeCallable';
import type { AppError } from '../../types/AppError';
import type { StoreServices } from '../StoreServices';
import { toAppError } from './toAppError';

interface RequestEndpoint<TResult, TArgument> {
  queryFn: (
    argument: TArgument,
    api: { extra: unknown },
  ) => Promise<{ data: TResult } | { error: AppError }>;
}

/** Defines a one-time query or a mutation. What `sendRequest` throws becomes an `AppError`. */
export function createRequest<TResult, TArgument>(
  sendRequest: (services: StoreServices, argument: TArgument) => Promise<TResult>,
): RequestEndpoint<TResult, TArgument> {
  return {
    queryFn: async (argument, { extra }) => {
      try {
        // RTK Query rejects `undefined` as data.
        return { data: ((await sendRequest(extra as StoreServices, argument)) ?? null) as TResult };
      } catch (error) {
        return { error: toAppError(error) };
      }
    },
  };
}

/** Defines a mutation that calls the function `name`, typed by its contract. */
export function createCallableMutation<TName extends CallableName>(
  name: TName,
  options?: HttpsCallableOptions,
): RequestEndpoint<CallableOutput<TName>, CallableInput<TName>> {
  return createRequest(({ firebase }, input) => invokeCallable(firebase, name, input, options));
}
