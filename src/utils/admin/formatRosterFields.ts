import { formatEmail, type RosterError, type RosterFields } from '@clubroom/domain';
import moment from 'moment';
import { i18n } from '../../i18n';
import { formatDate } from '../formatDate';

/** Formats a `YYYY-MM-DD` date, which has no time zone, as "25 March 2019". */
export function formatRosterDate(date: string): string {
  return formatDate(moment(date).valueOf());
}

export function formatMembershipNumber(membershipNumber: string | null): string | null {
  return membershipNumber && i18n.t('admin.roster.shortNumber', { membershipNumber });
}

export function formatRosterField(fields: RosterFields, fieldName: keyof RosterFields): string {
  const value = fields[fieldName];
  if (value === null) return i18n.t('admin.roster.notSet');
  if (fieldName === 'email') return formatEmail(value);
  return fieldName === 'memberSince' || fieldName === 'memberUntil'
    ? formatRosterDate(value)
    : value;
}

export function formatRosterError({ code, rowNumber, value }: RosterError): string {
  return i18n.t(`admin.rosterImport.errors.${code}`, { rowNumber, value: value ?? '' });
}
