import type {
  Account,
  callableContracts,
  CallableName,
  CallableOutput,
  ParsedCallableInput,
} from '@clubroom/domain';
import type { FunctionsContext } from './FunctionsContext';

export interface CallableInvocation<TName extends CallableName> {
  input: ParsedCallableInput<TName>;
  caller: (typeof callableContracts)[TName]['access'] extends 'public' ? null : Account;
  ipAddress: string;
}

/** Throws `DomainError` to return an error code. A callable without a result returns nothing. */
export type CallableHandler<TName extends CallableName> = (
  context: FunctionsContext,
  invocation: CallableInvocation<TName>,
) => CallableOutput<TName> extends null ? Promise<void> : Promise<CallableOutput<TName>>;

export type CallableHandlers = { [TName in CallableName]: CallableHandler<TName> };
