import type { RosterListEntry } from '@clubroom/domain';
import type { MemberSummary } from './MemberSummary';

/** A roster entry joined with the directory. */
export interface RosterPerson extends RosterListEntry {
  /** The roster's name, else the display name, else the e-mail address. */
  label: string;
  /** Null until the member has set up a profile. */
  profile: MemberSummary | null;
}
