import {
  accountSchema,
  callableContracts,
  collections,
  DomainError,
  isErrorCode,
  isSessionRevoked,
  RateLimitError,
  type AccessLevel,
  type Account,
  type CallableName,
  type ErrorCode,
} from '@clubroom/domain';
import {
  HttpsError,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type { z } from 'zod';
import type { CallableHandlers, CallableInvocation } from './CallableHandler';
import { parseDocument } from './documents';
import type { FunctionsContext } from './FunctionsContext';
import { getIpAddress } from './getIpAddress';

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
  auth: CallableRequest['auth'],
): Promise<Account | null> {
  if (access === 'public') return null;
  if (!auth) throw new DomainError('unauthenticated');
  const account = parseDocument(
    await firestore.doc(collections.accounts.getDocumentPath(auth.uid)).get(),
    accountSchema,
  );
  if (account && account.status !== 'suspended' && isSessionRevoked(account, auth.token)) {
    throw new DomainError('unauthenticated', `session revoked: memberId=${account.id}`);
  }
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

/** Runs the handler of the contract `name` under its access level, input schema and error codes. */
export async function dispatchCallable<TName extends CallableName>(
  context: FunctionsContext,
  handlers: Pick<CallableHandlers, TName>,
  name: TName,
  request: CallableRequest<unknown>,
): Promise<unknown> {
  const { access, input: inputSchema } = callableContracts[name];
  try {
    const caller = await authorizeCaller(context, access, request.auth);
    const input = parseInput(inputSchema, request.data);
    const invocation = { input, caller, ipAddress: getIpAddress(request.rawRequest) };
    const output: unknown = await handlers[name](context, invocation as CallableInvocation<TName>);
    return output ?? null;
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
    throw new HttpsError(status, error.message, {
      code: error.code,
      ...(error instanceof RateLimitError && { retryAfterMs: error.retryAfterMs }),
    });
  }
}
