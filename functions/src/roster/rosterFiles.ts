import {
  BUILT_IN_COLUMN_USES,
  DomainError,
  getProfileFieldUse,
  listActiveFields,
  type ColumnUse,
  type ProfileField,
  type RosterFile,
} from '@clubroom/domain';
import { difference } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallableHandler } from '../core/CallableHandler';
import { readProfileFields } from '../profiles/profileQueries';
import { parseRosterRows, type ParsedRoster } from './parseRosterCsv';
import { createFileError, readRosterTable } from './readRosterTable';
import { applySavedMapping, readSavedMapping } from './savedRosterMapping';
import { suggestColumnUses } from './suggestRosterMapping';

async function readActiveFields(firestore: Firestore): Promise<ProfileField[]> {
  return listActiveFields(await readProfileFields(firestore));
}

function listAvailableUses(profileFields: ProfileField[]): ColumnUse[] {
  return [...BUILT_IN_COLUMN_USES, ...profileFields.map(({ id }) => getProfileFieldUse(id))];
}

/** Returns the columns of a file with their saved or suggested uses. It stores nothing. */
export const describeRosterFile: CallableHandler<'describeRosterFile'> = async (
  { firestore },
  { input: { text } },
) => {
  const table = readRosterTable(text);
  if ('code' in table) return table;
  const [profileFields, saved] = await Promise.all([
    readActiveFields(firestore),
    readSavedMapping(firestore),
  ]);
  const suggestedUses = suggestColumnUses(table, profileFields);
  if (!suggestedUses.includes('email')) return createFileError('missing_email_column');
  const availableUses = listAvailableUses(profileFields);
  const columns = saved.columns.filter(({ use }) => availableUses.includes(use));
  return applySavedMapping(table, suggestedUses, { ...saved, columns });
};

/** Parses `file` with the organization's profile fields. */
export async function parseRosterFile(
  firestore: Firestore,
  file: RosterFile,
): Promise<ParsedRoster> {
  const profileFields = await readActiveFields(firestore);
  const [unknownUse] = difference(file.mapping?.columnUses ?? [], listAvailableUses(profileFields));
  if (unknownUse) {
    throw new DomainError('profile_field_changed', `mapping.columnUses contains ${unknownUse}`);
  }
  return parseRosterRows(file.text, { ...file, profileFields });
}
