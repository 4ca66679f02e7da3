import {
  DEFAULT_FIELD_IDS,
  getPublishedLabel,
  type ContactDetails,
  type FilledField,
} from '@clubroom/domain';
import VCard from 'vcard-creator';
import type { MemberSummary } from '../../types/MemberSummary';

/** Returns a vCard, which a phone imports without a permission for its contacts. */
export function createContactCard(
  { displayName, badges }: Pick<MemberSummary, 'displayName' | 'badges'>,
  filledFields: FilledField[],
  { phone, email, website }: ContactDetails,
): string {
  const card = new VCard().addFullName(displayName);
  if (badges.includes('company')) {
    card.addName().addCompany({ name: displayName });
  } else {
    const [, givenName = displayName, familyName] = /^(.+) (\S+)$/.exec(displayName) ?? [];
    const jobTitle = getPublishedLabel(filledFields, DEFAULT_FIELD_IDS.jobTitle);
    const company = getPublishedLabel(filledFields, DEFAULT_FIELD_IDS.company);
    card.addName({ givenName, familyName });
    if (jobTitle) card.addJobtitle(jobTitle);
    if (company) card.addCompany({ name: company });
  }
  if (phone) card.addPhoneNumber({ number: phone });
  if (email) card.addEmail({ address: email });
  if (website) card.addUrl({ url: website });
  return card.toString();
}
