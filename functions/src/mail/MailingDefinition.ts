import type {
  Account,
  Brand,
  Mailing,
  MailingParameters,
  MailingType,
  MailStatus,
  MemberSettings,
  RosterEntry,
} from '@clubroom/domain';
import type { DocumentData, Firestore } from 'firebase-admin/firestore';
import type { MailBlock } from '../brand/renderMail';
import type { FunctionsContext } from '../core/FunctionsContext';
import type { Mail } from '../services/MailSender';

export interface MailingContent extends Pick<Mail, 'subject' | 'attachments'> {
  blocks: MailBlock[];
}

export interface MailingInput<TType extends MailingType> {
  context: FunctionsContext;
  brand: Brand;
  parameters: MailingParameters<TType>;
  entry: RosterEntry;
  /** Null until the person's first sign-in. */
  account: Account | null;
  settings: MemberSettings;
}

/** The queue itself excludes an entry that `canMailRosterEntry` refuses. */
export interface MailingDefinition<TType extends MailingType> {
  /** The sign-in codes that one mail is expected to cause. They count against the queue's limits. */
  expectedCodeCount?: number;
  /** Runs once per candidate, when the recipients are listed. */
  isRecipient: (entry: RosterEntry, mailing: Mailing) => boolean;
  /** Runs once for all pages of recipients. */
  readExcludedMemberIds?: (firestore: Firestore) => Promise<ReadonlySet<string | null>>;
  /** Narrows a page of recipients, for a condition that needs a query. */
  filterRecipients?: (
    firestore: Firestore,
    entries: RosterEntry[],
    mailing: Mailing,
  ) => Promise<RosterEntry[]>;
  /** Runs at send time, which can be days later. Null skips the recipient. */
  createContent: (
    input: MailingInput<TType>,
  ) => MailingContent | null | Promise<MailingContent | null>;
  /** Returns the update of `entry` that commits together with its delivery's new `status`. */
  createEntryUpdate?: (entry: RosterEntry, status: MailStatus) => DocumentData | null;
}
