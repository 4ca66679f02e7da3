import {
  BULK_TIMEOUT_SECONDS,
  getDispatcherName,
  SECOND_MS,
  type CallableInput,
  type CallableName,
  type CallableOutput,
} from '@clubroom/domain';
import { httpsCallable, type Functions, type HttpsCallableOptions } from 'firebase/functions';

/** Calls the callable `name` through its dispatcher, typed by its contract. */
export async function invokeCallable<TName extends CallableName>(
  { functions }: { functions: Functions },
  name: TName,
  input: CallableInput<TName>,
  options?: HttpsCallableOptions,
): Promise<CallableOutput<TName>> {
  const dispatcherName = getDispatcherName(name);
  const callable = httpsCallable<unknown, CallableOutput<TName>>(
    functions,
    `${dispatcherName}/${name}`,
    {
      timeout: dispatcherName === 'callBulk' ? BULK_TIMEOUT_SECONDS * SECOND_MS : undefined,
      ...options,
    },
  );
  return (await callable(input)).data;
}
