import { accountSchema, callableContracts, collections, DomainError, isErrorCode, type AccessLevel, type Account, type CallableName, type CallableOutput, type ErrorCode, type ParsedCallableInput } from '@clubroom/domain';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type { z } from 'zod';
import { parseDocument } from './documents';
import type { FunctionsContext } from './FunctionsContext';
import { getIpAddress } from './getIpAddress';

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

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  permission_denied: 'permission-denied',
  invalid_input: 'invalid-argument',
  invalid_email: 'invalid-argument',
  too_long: 'invalid-argument',
  too_short: 'invalid-argument',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  unavailable: 'unavailable',
};

async function authorizeCaller(
  { firestore }: FunctionsContext,
  access: AccessLevel,
  uid: string | undefined,
): Promise<Account | null> {
  if (access === 'public') return null;
  if (uid === undefined) throw new DomainError('unauthenticated');
  const account = parseDocument(await firestore.doc(collections.accounts.getDocumentPath(uid)).get(), accountSchema);
  const isActive = account?.status === 'active';
  const isAllowed = {
    onboarding: isActive || account?.status === 'onboarding',
    active: isActive,
    organizationAdmin: isActive && account.isOrganizationAdmin,
  }[access];
  if (!isAllowed) throw new DomainError('permission_denied', `access level ${access} is required`);
  return account;
}

function parseInput(schema: z.ZodType, data: unknown): unknown {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const { issues } = result.error;
  const code = issues.map((issue) => issue.message).find(isErrorCode) ?? 'invalid_input';
  const details = issues.slice(0, 5).map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new DomainError(code, details.join('; '));
}

/** Applies the access level, input schema and error codes of the contract `name` to `handler`. */
export function createCallable<TName extends CallableName>(
  context: FunctionsContext,
  name: TName,
  handler: CallableHandler<TName>,
  options: Pick<CallableOptions, 'timeoutSeconds' | 'memory' | 'concurrency'> = {},
): CallableFunction<unknown, Promise<unknown>> {
  const { access, input: inputSchema } = callableContracts[name];
  return onCall<unknown, Promise<unknown>>(options, async (request) => {
    try {
      const caller = await authorizeCaller(context, access, request.auth?.uid);
      const input = parseInput(inputSchema, request.data);
      const invocation = { input, caller, ipAddress: getIpAddress(request.rawRequest) };
      const output: unknown = await handler(context, invocation as CallableInvocation<TName>);
      return output ?? null;
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
      throw new HttpsError(status, error.message, { code: error.code });
    }
  });
}
