import { randomUUID } from 'node:crypto';
import {
  DomainError,
  emailCodeSchema,
  emailSchema,
  getDeletionDueAt,
  MAX_DELETION_CODES_PER_VISITOR,
  type Account,
} from '@clubroom/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/https';
import { z } from 'zod';
import { redeemCredential, type EmailCredential } from '../auth/emailCodes/redeemCredential';
import { sendEmailCode } from '../auth/emailCodes/sendEmailCode';
import { findLinkEmail } from '../auth/emailCodes/storedCodes';
import { findAccounts } from '../auth/findAccounts';
import { consumeRateLimit } from '../core/consumeRateLimit';
import type { FunctionsContext } from '../core/FunctionsContext';
import { getIpAddress, getVisitorIpAddress } from '../core/getIpAddress';
import { hashToDocumentId } from '../core/hashToDocumentId';
import type { Page } from '../sharing/renderPage';
import {
  createConfirmationPage,
  createEmailPage,
  createLinkSentPage,
  createResultPage,
  type DeletionForm,
} from './deletionPages';
import { requestDeletion } from './deletionRequests';

/** The first step has neither `code` nor `secret`. */
const formSchema = z.object({
  email: z.string().catch(''),
  code: z.string().optional().catch(''),
  secret: z.string().optional().catch(''),
  shouldDeleteContent: z.stringbool().catch(false),
  idempotencyKey: z.uuid().catch(() => randomUUID()),
}) satisfies z.ZodType<DeletionForm>;

async function findAccount(firestore: Firestore, email: string): Promise<Account | undefined> {
  const [account] = await firestore.runTransaction(
    (transaction) => findAccounts(firestore, transaction, [email]),
    { readOnly: true },
  );
  return account;
}

function parseEmail(form: DeletionForm): string {
  const email = emailSchema.safeParse(form.email).data;
  if (email === undefined) throw new DomainError('invalid_email');
  return email;
}

function parseCredential(form: DeletionForm): EmailCredential {
  if (form.secret !== undefined) return { secret: form.secret };
  const code = emailCodeSchema.safeParse(form.code).data;
  if (code === undefined) throw new DomainError('code_malformed');
  return { email: parseEmail(form), code };
}

async function sendCode(
  context: FunctionsContext,
  form: DeletionForm,
  request: Request,
): Promise<Page> {
  const email = parseEmail(form);
  // The visitor's address can be forged, so the much higher limit of the peer applies too.
  await consumeRateLimit(
    context,
    `deletionIp_${hashToDocumentId(getVisitorIpAddress(request))}`,
    MAX_DELETION_CODES_PER_VISITOR,
  );
  const { hasCode } = await sendEmailCode(context, {
    email,
    purpose: 'deletion',
    ipAddress: getIpAddress(request),
    isEligible: (await findAccount(context.firestore, email)) !== undefined,
  });
  return hasCode ? createConfirmationPage({ ...form, email }, null) : createLinkSentPage(email);
}

function confirmRequest(context: FunctionsContext, form: DeletionForm): Promise<Page> {
  const { idempotencyKey, shouldDeleteContent } = form;
  const redemption = { ...parseCredential(form), idempotencyKey };
  return redeemCredential(context.firestore, 'deletion', redemption, async (email) => {
    const account = await findAccount(context.firestore, email);
    if (account === undefined) throw new DomainError('not_found');
    const request = await requestDeletion(context, account.id, shouldDeleteContent);
    return createResultPage(account, shouldDeleteContent, getDeletionDueAt(request));
  });
}

/** Mail scanners fetch the link, so it leads only to a form. */
async function openPage({ firestore }: FunctionsContext, secret: unknown): Promise<Page> {
  if (typeof secret !== 'string') return createEmailPage('', null);
  const email = await findLinkEmail(firestore, 'deletion', secret);
  return email === null
    ? createEmailPage('', new DomainError('link_expired'))
    : createConfirmationPage(formSchema.parse({ email, secret }), null);
}

/** Handles a step of the public page. It accepts suspended members, who cannot use the app. */
export async function serveDeletionPage(
  context: FunctionsContext,
  request: Request,
): Promise<{ status: number; page: Page }> {
  if (request.method !== 'POST') {
    return { status: 200, page: await openPage(context, request.query.secret) };
  }
  const form = formSchema.safeParse(request.body).data ?? formSchema.parse({});
  const isEmailStep = form.code === undefined && form.secret === undefined;
  try {
    const step = isEmailStep ? sendCode(context, form, request) : confirmRequest(context, form);
    return { status: 200, page: await step };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    return {
      status: error.code === 'rate_limited' ? 429 : 400,
      page:
        isEmailStep || error.code === 'invalid_email' || error.code === 'link_expired'
          ? createEmailPage(form.email, error)
          : createConfirmationPage(form, error),
    };
  }
}
