import {
  createValuesFormSchema,
  decodeDirectoryEntry,
  DEFAULT_PROFILE_FIELDS,
  encodeDirectoryEntry,
  getFieldValueSchema,
  getValueChanges,
  listEditableFields,
  MAX_FIELD_LABEL_LENGTH,
  MAX_FIELD_OPTION_COUNT,
  MAX_FIELD_TEXT_LENGTH,
  MAX_STORED_FIELD_COUNT,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MEMBERS_PER_FIELD_SHARD,
  profileFieldFormSchema,
  toFormValues,
} from '@clubroom/domain';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { getCanonicalSpelling, listSuggestions } from '../../../src/utils/members/valueSuggestions';
import { buildMember } from '../../builders/member';
import { buildProfileField } from '../../builders/profileField';

const buildOptions = (...labels: string[]) => labels.map((label) => ({ id: randomUUID(), label }));
const fields = {
  text: buildProfileField(),
  tags: buildProfileField({ type: 'tags' }),
  choice: buildProfileField({ type: 'choice', options: buildOptions('North', 'South') }),
};

describe('getFieldValueSchema', () => {
  it.each([
    ['text', [' New \n York\u202E '], ['New York']],
    ['text', ['\u200B '], []],
    ['text', ['a\uD800😀'], ['a😀']],
    ['tags', ['Rowing', '', 'rowing ', 'Café', 'cafe'], ['Rowing', 'Café']],
  ] as const)('cleans the %s %j', (type, values, expected) => {
    expect(getFieldValueSchema(fields[type]).parse(values)).toEqual(expected);
  });

  it.each([
    ['text', ['x'.repeat(MAX_FIELD_TEXT_LENGTH + 1)], 'too_long'],
    ['text', ['a', 'b'], 'invalid_input'],
    ['tags', ['x'.repeat(MAX_TAG_LENGTH + 1)], 'too_long'],
    ['tags', range(MAX_TAG_COUNT + 1).map(String), 'too_many_tags'],
    ['choice', ['North'], 'profile_field_changed'],
  ] as const)('rejects the %s %j', (type, values, code) => {
    expect(getFieldValueSchema(fields[type]).safeParse(values).error?.issues[0].message).toBe(code);
  });
});

describe('at the limits, in four-byte characters', () => {
  const tags = getFieldValueSchema(fields.tags).parse(
    range(MAX_TAG_COUNT).map((index) =>
      String.fromCodePoint(0x1f600 + index).repeat(MAX_TAG_LENGTH),
    ),
  );
  const buildTagsById = (count: number) =>
    Object.fromEntries(range(count).map(() => [randomUUID(), tags]));
  const options = buildOptions(
    ...range(MAX_FIELD_OPTION_COUNT).map(() => '😀'.repeat(MAX_FIELD_TEXT_LENGTH)),
  );
  const label = '😀'.repeat(MAX_FIELD_LABEL_LENGTH);

  it.each([
    ['a shard', buildTagsById(MEMBERS_PER_FIELD_SHARD)],
    ['the values of a member', buildTagsById(MAX_STORED_FIELD_COUNT)],
    [
      'the definitions',
      range(MAX_STORED_FIELD_COUNT).map(() => buildProfileField({ label, options })),
    ],
  ])('the document of %s is under 1 MB', (_name, data) => {
    expect(Buffer.byteLength(JSON.stringify(data))).toBeLessThan(990_000);
  });
});

describe('profileFieldFormSchema', () => {
  it.each([
    [['North', ' '], 'too_few_options'],
    [['North', 'north'], 'duplicate_option'],
    [['North', 'x'.repeat(MAX_FIELD_TEXT_LENGTH + 1)], 'too_long'],
  ])('rejects the options %j of a choice, and drops them for another type', (labels, code) => {
    const options = buildOptions(...labels);
    const { error } = profileFieldFormSchema.safeParse({ ...fields.choice, options });
    expect(error?.issues[0].message).toBe(code);
    expect(profileFieldFormSchema.parse({ ...fields.text, options }).options).toEqual([]);
  });
});

describe('the form of values', () => {
  const { text, tags, choice } = fields;
  const allFields = [text, tags, choice];

  it('saves only changed fields, including a tag that is still being typed', () => {
    const stored = {
      [text.id]: ['London'],
      [tags.id]: ['Rowing'],
      [choice.id]: ['removed option'],
    };
    const baseline = toFormValues(allFields, stored);
    const values = createValuesFormSchema(allFields).parse({
      ...baseline,
      [tags.id]: ['Rowing', 'Birds'],
    });
    expect(getValueChanges(values, baseline)).toEqual({ [tags.id]: ['Rowing', 'Birds'] });
  });

  it('asks a company for no job title or employer unless one is stored', () => {
    const member = { badges: ['company' as const], values: { company: ['Acme'] } };
    const fieldIds = listEditableFields(DEFAULT_PROFILE_FIELDS, 'member', member).map(
      ({ id }) => id,
    );
    expect(fieldIds).toEqual(['company', 'city', 'interests']);
  });

  it('suggests matching values that are not chosen yet', () => {
    expect(listSuggestions(['Rowing', 'Birds', 'Rock'], 'ro', ['rowing'])).toEqual(['Rock']);
    expect(listSuggestions(['Rowing', 'Birds'], '', [])).toEqual(['Rowing', 'Birds']);
  });

  it.each([
    ['london ', 'London'],
    ['LONDON', 'London'],
    ['zurich', 'Zürich'],
    ['McKay', 'McKay'],
    ['IBM', 'IBM'],
    ['york', 'york'],
  ])('spells %j as %j', (typedText, expected) => {
    expect(getCanonicalSpelling(['London', 'Zürich', 'Mckay', 'ibm'], typedText)).toBe(expected);
  });
});

it.each([true, false])('a directory entry keeps isUnlisted: %s', (isUnlisted) => {
  const member = buildMember({ isUnlisted });
  expect(decodeDirectoryEntry(member.id, encodeDirectoryEntry(member)).isUnlisted).toBe(isUnlisted);
});
