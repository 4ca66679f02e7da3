import {
  createNameSchema,
  getFieldValueSchema,
  getProfileFieldUse,
  getValueKey,
  isGroupUse,
  MAX_TAG_COUNT,
  MAX_TITLE_LENGTH,
  normalizeGroupName,
  type ColumnUse,
  type FieldValues,
  type ProfileField,
  type RosterError,
} from '@clubroom/domain';
import { uniqBy } from 'es-toolkit';
import { isPlaceholderCell } from './csvCells';

export type OmissionReporter = (code: RosterError['code'], value: string) => unknown;

const LIST_SEPARATOR_PATTERN = /[;|\n]/;
/** Such as chapter `7` or team `B`, which names a group only together with its heading. */
const GROUP_CODE_PATTERN = /^(\d+|.)$/u;
const groupNameSchema = createNameSchema(MAX_TITLE_LENGTH);
/** Building a schema takes far longer than parsing a cell with it. */
const schemaByField = new WeakMap<ProfileField, ReturnType<typeof getFieldValueSchema>>();

/** A comma separates items only in a cell that has no other separator. */
function splitList(cell: string): string[] {
  return cell
    .split(LIST_SEPARATOR_PATTERN.test(cell) ? LIST_SEPARATOR_PATTERN : ',')
    .map((item) => item.trim())
    .filter(Boolean);
}

function parseFieldCell(
  field: ProfileField,
  cell: string,
  reportOmission: OmissionReporter,
): string[] {
  const option = field.options.find(({ label }) => getValueKey(label) === getValueKey(cell));
  if (option) return [option.id];
  if (isPlaceholderCell(cell)) return [];
  if (field.type === 'choice') {
    reportOmission('unknown_profile_option', cell);
    return [];
  }
  const schema = schemaByField.get(field) ?? getFieldValueSchema(field);
  schemaByField.set(field, schema);
  const values: string[] = [];
  const omittedItems: string[] = [];
  for (const item of field.type === 'tags' ? uniqBy(splitList(cell), getValueKey) : [cell]) {
    const { data } = schema.safeParse([item]);
    if (data && values.length < MAX_TAG_COUNT) values.push(...data);
    else omittedItems.push(item);
  }
  if (omittedItems.length > 0) reportOmission('invalid_profile_value', omittedItems.join(', '));
  return values;
}

/** Returns the values that `fields` accept. An invalid one is reported, and rejects no row. */
export function parseProfileValues(
  fields: ProfileField[],
  getCell: (use: ColumnUse) => string,
  reportOmission: OmissionReporter,
): FieldValues {
  const profileValues: FieldValues = {};
  for (const field of fields) {
    const cell = getCell(getProfileFieldUse(field.id));
    const values = cell ? parseFieldCell(field, cell.normalize(), reportOmission) : [];
    if (values.length > 0) profileValues[field.id] = values;
  }
  return profileValues;
}

/** Names with the same key, such as "St. Albans" and "st albans.", mean one group. */
export function getGroupKey(name: string): string {
  return normalizeGroupName(name.replace(/[.,:!]+(?=\s|$)/g, ''));
}

/** Returns the names in every group column. An invalid one is reported, and rejects no row. */
export function parseGroupNames(
  cells: string[],
  { columnUses, headings }: { columnUses: ColumnUse[]; headings: string[] },
  reportOmission: OmissionReporter,
): string[] {
  const groupNames: string[] = [];
  for (const [index, use] of columnUses.entries()) {
    const cell = cells[index] ?? '';
    if (!isGroupUse(use) || isPlaceholderCell(cell)) continue;
    for (const item of use === 'groups' ? splitList(cell) : [cell]) {
      const name = GROUP_CODE_PATTERN.test(item) ? `${headings[index] ?? ''} ${item}` : item;
      const { data } = groupNameSchema.safeParse(name.normalize());
      if (data) groupNames.push(data);
      else reportOmission('invalid_group_name', item);
    }
  }
  return uniqBy(groupNames, getGroupKey);
}
