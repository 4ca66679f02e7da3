import {
  BUILT_IN_COLUMN_USES,
  getProfileFieldUse,
  listActiveFields,
  type ColumnUse,
  type ProfileField,
  type RosterColumn,
} from '@clubroom/domain';
import { i18n } from '../../../i18n';

const SAMPLE_COUNT = 3;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export interface ColumnUseOption {
  value: ColumnUse;
  label: string;
  description?: string;
}

export function listColumnUseOptions(profileFields: ProfileField[]): ColumnUseOption[] {
  return [
    ...BUILT_IN_COLUMN_USES.map((use) => ({
      value: use,
      ...i18n.t(`admin.rosterImport.uses.${use}`, { returnObjects: true }),
    })),
    ...listActiveFields(profileFields).map(({ id, label, visibility }) => ({
      value: getProfileFieldUse(id),
      label,
      description: i18n.t(`admin.rosterImport.columns.profileField.${visibility}`),
    })),
  ];
}

/** Returns a spreadsheet's name of the column: A to Z, then AA. */
function getColumnLetters(columnIndex: number): string {
  if (columnIndex < 0) return '';
  const prefix = getColumnLetters(Math.floor(columnIndex / LETTERS.length) - 1);
  return prefix + LETTERS.charAt(columnIndex % LETTERS.length);
}

export function formatColumnHeading({ heading }: RosterColumn, columnIndex: number): string {
  return (
    heading ||
    i18n.t('admin.rosterImport.columns.unnamed', { letters: getColumnLetters(columnIndex) })
  );
}

/** "Ada, Ben, Mei", or "London, Leeds and 10 more" for a column of a few repeated values. */
export function formatColumnSamples({ values, distinctValueCount }: RosterColumn): string {
  const filledValues = values.filter(({ label }) => label !== '');
  const labels = filledValues.map(({ label }) => label.replace(/\s+/g, ' '));
  if (labels.length === 0) return i18n.t('admin.rosterImport.columns.empty');
  const isCategorical =
    values.length === distinctValueCount && filledValues.some(({ rowCount }) => rowCount > 1);
  if (!isCategorical || labels.length <= SAMPLE_COUNT)
    return labels.slice(0, SAMPLE_COUNT).join(', ');
  const samples = labels.slice(0, SAMPLE_COUNT - 1);
  return i18n.t('admin.rosterImport.columns.samplesAndMore', {
    samples: samples.join(', '),
    count: labels.length - samples.length,
  });
}
