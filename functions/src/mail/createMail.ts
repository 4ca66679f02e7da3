import {
  accountSchema,
  canMailRosterEntry,
  collections,
  memberSettingsSchema,
  type Brand,
  type Mailing,
  type MailingParameters,
  type MailingType,
  type RosterEntry,
} from '@clubroom/domain';
import { renderMail } from '../brand/renderMail';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import type { Mail } from '../services/MailSender';
import { mailingCatalog } from './mailingCatalog';
import type { MailingContent, MailingInput } from './MailingDefinition';
import { isMailEnabled } from './mailSettings';
import { createUnsubscribeLink, isSubscribed, isSubscriptionType } from './unsubscribe';

async function createContent<TType extends MailingType>(
  type: TType,
  input: MailingInput<TType>,
): Promise<MailingContent | null> {
  const isAllowed =
    !isSubscriptionType(type) ||
    (isSubscribed(input.settings.emailPreferences, type) &&
      (await isMailEnabled(input.context.firestore)));
  return isAllowed ? mailingCatalog[type].createContent(input) : null;
}

/** Renders `mailing` for `entry` from the current documents. Returns null if none is due any more. */
export async function createMail(
  context: FunctionsContext,
  brand: Brand,
  { type, parameters }: Pick<Mailing, 'type' | 'parameters'>,
  entry: RosterEntry,
): Promise<Mail | null> {
  const { firestore } = context;
  const [accountSnapshot, settingsSnapshot] = entry.memberId
    ? await firestore.getAll(
        firestore.doc(collections.accounts.getDocumentPath(entry.memberId)),
        firestore.doc(collections.memberSettings.getDocumentPath(entry.memberId)),
      )
    : [];
  const isSuspended = accountSnapshot?.get('status') === 'suspended';
  if (!canMailRosterEntry({ ...entry, isSuspended })) return null;
  const content = await createContent(type, {
    context,
    brand,
    parameters: parameters as MailingParameters<MailingType>,
    entry,
    account: parseDocument(accountSnapshot, accountSchema),
    settings:
      parseDocument(settingsSnapshot, memberSettingsSchema) ??
      memberSettingsSchema.parse({ emailPreferences: entry.emailPreferences }),
  });
  if (content === null) return null;
  const config = context.getConfig();
  const unsubscribeLink = isSubscriptionType(type)
    ? await createUnsubscribeLink(context, entry, type)
    : undefined;
  const mail = renderMail(config, brand, { ...content, to: entry.email, unsubscribeLink });
  return { ...mail, replyTo: config.supportEmail, attachments: content.attachments };
}
