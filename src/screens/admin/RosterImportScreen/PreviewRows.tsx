import {
  formatEmail,
  getChangedRosterFields,
  listFilledFields,
  type AssignmentChanges,
  type ProfileField,
  type RosterError,
  type RosterFields,
  type RosterListEntry,
  type RosterNotice,
} from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RosterEntryRow } from '../../../components/admin/RosterEntryRow';
import { AppText } from '../../../components/common/AppText';
import { SelectionMark } from '../../../components/common/SelectionMark';
import { Tag } from '../../../components/common/Tag';
import { useRosterPersonLookup } from '../../../hooks/admin/useRoster';
import { useProfileFields } from '../../../hooks/members/useProfileFields';
import { i18n } from '../../../i18n';
import {
  formatMembershipNumber,
  formatRosterDate,
  formatRosterError,
  formatRosterField,
} from '../../../utils/admin/formatRosterFields';
import { useStyles } from './styles';

interface NumberedRowProps {
  rowNumber: number;
  title: string;
  lines: string[];
  isRejected?: boolean;
}

function NumberedRow({ rowNumber, title, lines, isRejected }: NumberedRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.numberedRow}>
      <View style={styles.rowHeading}>
        <AppText weight="semibold" numberOfLines={2} style={styles.rowTitle}>
          {title}
        </AppText>
        <Tag
          label={t('admin.rosterImport.rowNumber', { rowNumber })}
          tint={isRejected ? 'red' : 'neutral'}
        />
      </View>
      {lines.map((line) => (
        <AppText key={line} variant="small" color={isRejected ? 'danger' : 'textSecondary'}>
          {line}
        </AppText>
      ))}
    </View>
  );
}

interface AcceptedRowProps {
  rowNumber: number;
  /** Absent for a new entry. */
  before?: RosterFields;
  after: RosterFields;
  assignmentChanges: AssignmentChanges | null;
}

function formatAssignmentChanges(changes: AssignmentChanges, fields: ProfileField[]): string[] {
  const formatGroups = (key: 'addedGroupNames' | 'removedGroupNames'): string | false =>
    changes[key].length > 0 &&
    i18n.t(`assignments.changes.${key}`, { names: changes[key].join(', ') });
  const values = listFilledFields(fields, changes.profileValues).map(({ field, labels }) =>
    i18n.t('assignments.changes.value', { label: field.label, value: labels.join(', ') }),
  );
  return compact([
    values.join(' · '),
    formatGroups('addedGroupNames'),
    formatGroups('removedGroupNames'),
  ]);
}

export function AcceptedRow({
  rowNumber,
  before,
  after,
  assignmentChanges,
}: AcceptedRowProps): ReactElement {
  const { t } = useTranslation();
  const fields = useProfileFields().value ?? [];
  const { name, memberSince, memberUntil, membershipNumber } = after;
  const email = formatRosterField(after, 'email');
  const membership = compact([
    formatMembershipNumber(membershipNumber),
    memberSince && t('admin.roster.shortSince', { date: formatRosterDate(memberSince) }),
    memberUntil && t('admin.roster.shortUntil', { date: formatRosterField(after, 'memberUntil') }),
  ]);
  const lines = before
    ? getChangedRosterFields(before, after).map((fieldName) =>
        t('admin.rosterImport.change', {
          field: t(`admin.roster.fields.${fieldName}`),
          before: formatRosterField(before, fieldName),
          after: formatRosterField(after, fieldName),
        }),
      )
    : compact([name && email, membership.join(' · ')]);
  if (assignmentChanges) lines.push(...formatAssignmentChanges(assignmentChanges, fields));
  return <NumberedRow rowNumber={rowNumber} title={name ?? email} lines={lines} />;
}

interface ErrorRowProps {
  error: RosterError;
  /** False for an omission, which is titled by its person and not by the cell to correct. */
  isRejected: boolean;
}

export function ErrorRow({ error, isRejected }: ErrorRowProps): ReactElement {
  return (
    <NumberedRow
      rowNumber={error.rowNumber}
      title={isRejected ? (error.value ?? '') : formatEmail(error.email ?? '')}
      lines={[formatRosterError(error)]}
      isRejected={isRejected}
    />
  );
}

export function NoticeRow({ type, rowNumber, name, email }: RosterNotice): ReactElement {
  const { t } = useTranslation();
  const lines = [t(`admin.rosterImport.notices.${type}`)];
  return <NumberedRow rowNumber={rowNumber} title={name ?? formatEmail(email)} lines={lines} />;
}

interface AbsentEntryRowProps {
  entry: RosterListEntry;
  isChecked: boolean;
  onToggle: () => void;
}

export function AbsentEntryRow({ entry, isChecked, onToggle }: AbsentEntryRowProps): ReactElement {
  const getPerson = useRosterPersonLookup();
  return (
    <RosterEntryRow
      person={getPerson(entry)}
      role="checkbox"
      aria-checked={isChecked}
      trailing={
        <SelectionMark
          shape="square"
          isChecked={isChecked}
          color={isChecked ? 'danger' : undefined}
        />
      }
      onPress={onToggle}
    />
  );
}
