import type {
  Brand,
  Mailing,
  MailingParameters,
  MailingType,
  MailStatus,
  RosterEntry,
} from '@clubroom/domain';
import type { DocumentData } from 'firebase-admin/firestore';
import type { MailBlock } from '../brand/renderMail';
import type { FunctionsContext } from '../core/FunctionsContext';

export interface MailingContent {
  subject: string;
  blocks: MailBlock[];
}

export interface MailingInput<TType extends MailingType> {
  context: FunctionsContext;
  brand: Brand;
  parameters: MailingParameters<TType>;
  entry: RosterEntry;
}

/** The queue itself excludes an entry that `canMailRosterEntry` refuses. */
export interface MailingDefinition<TType extends MailingType> {
  /** Runs once per candidate, when the recipients are listed. */
  isRecipient: (entry: RosterEntry, mailing: Mailing) => boolean;
  /** Runs at send time, which can be days later. Null skips the recipient. */
  createContent: (
    input: MailingInput<TType>,
  ) => MailingContent | null | Promise<MailingContent | null>;
  /** Returns the update of `entry` that commits together with its delivery's new `status`. */
  createEntryUpdate?: (entry: RosterEntry, status: MailStatus) => DocumentData | null;
}
