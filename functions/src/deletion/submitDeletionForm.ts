import {
  collections,
  DomainError,
  emailCodeSchema,
  emailSchema,
  getDeletionDueAt,
} from '@clubroom/domain';
import { z } from 'zod';
import { consumeEmailCode, sendEmailCode } from '../auth/emailCodes';
import type { FunctionsContext } from '../core/FunctionsContext';
import type { Page } from '../sharing/renderPage';
import { createCodePage, createConfirmationPage, createEmailPage } from './deletionPages';
import { requestDeletion } from './deletionRequests';

/** The first step has no `code`. */
const formSchema = z
  .object({
    email: z.string(),
    code: z.string().optional(),
    shouldDeleteContent: z.stringbool().default(false),
  })
  .catch({ email: '', shouldDeleteContent: false });

async function runFormStep(
  context: FunctionsContext,
  form: z.infer<typeof formSchema>,
  ipAddress: string,
): Promise<Page> {
  const email = emailSchema.safeParse(form.email).data;
  if (email === undefined) throw new DomainError('invalid_email');
  const accountQuery = context.firestore
    .collection(collections.accounts.getPath())
    .where('email', '==', email);
  const [account] = (await accountQuery.limit(1).get()).docs;

  if (form.code === undefined) {
    const isEligible = account !== undefined;
    await sendEmailCode(context, { email, purpose: 'deletion', ipAddress, isEligible });
    return createCodePage({ ...form, email }, null);
  }
  const code = emailCodeSchema.safeParse(form.code).data;
  if (code === undefined) throw new DomainError('code_malformed');
  await consumeEmailCode(context, { email, purpose: 'deletion', code });
  if (account === undefined) throw new DomainError('not_found');
  const request = await requestDeletion(context, account.id, form.shouldDeleteContent);
  return createConfirmationPage(
    form,
    getDeletionDueAt(request),
    account.get('status') === 'active',
  );
}

/** Handles a step of the public page. It accepts suspended members, who cannot use the app. */
export async function submitDeletionForm(
  context: FunctionsContext,
  requestBody: unknown,
  ipAddress: string,
): Promise<{ status: number; page: Page }> {
  const form = formSchema.parse(requestBody);
  try {
    return { status: 200, page: await runFormStep(context, form, ipAddress) };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    const isEmailStep = form.code === undefined || error.code === 'invalid_email';
    return {
      status: error.code === 'rate_limited' ? 429 : 400,
      page: isEmailStep
        ? createEmailPage(form.email, error.code)
        : createCodePage(form, error.code),
    };
  }
}
