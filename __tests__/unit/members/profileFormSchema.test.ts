import { profileFormSchema } from '@clubroom/domain';

const VALID_VALUES = {
  displayName: 'Ada Sample',
  photoUrl: null,
  bio: '',
  joinYear: '',
  hasAcceptedTerms: true,
};

const parseForm = (overrides) => profileFormSchema.safeParse({ ...VALID_VALUES, ...overrides });

beforeAll(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 7) }));
afterAll(() => jest.useRealTimers());

describe('profileFormSchema', () => {
  it.each([
    ['displayName', '  Ada \n Sample ', 'Ada Sample'],
    ['displayName', 'Ada\u202E Sample', 'Ada Sample'],
    ['displayName', '王明', '王明'],
    ['displayName', '😀'.repeat(60), '😀'.repeat(60)],
    ['joinYear', '', null],
    ['joinYear', ' 1900 ', 1900],
    ['joinYear', '2027', 2027],
    ['joinYear', '١٩٩٨', 1998],
    ['joinYear', '۱۹۹۸', 1998],
    ['joinYear', '１９９８', 1998],
  ])('accepts %s %j', (field, value, expected) => {
    expect(parseForm({ [field]: value }).data[field]).toBe(expected);
  });

  it.each([
    ['displayName', 'A', 'too_short'],
    ['displayName', '    ', 'too_short'],
    ['displayName', '\u0000\u0007\u001B', 'too_short'],
    ['displayName', '\u200B\u200D\u2060', 'too_short'],
    ['displayName', '\u3164\u2800', 'too_short'],
    ['displayName', '😀'.repeat(61), 'too_long'],
    ['joinYear', '1899', 'invalid_join_year'],
    ['joinYear', '2028', 'invalid_join_year'],
    ['joinYear', '2e3', 'invalid_join_year'],
    ['joinYear', '1999.5', 'invalid_join_year'],
    ['hasAcceptedTerms', false, 'terms_not_accepted'],
  ])('rejects %s %j with %s', (field, value, expectedCode) => {
    expect(parseForm({ [field]: value }).error.issues).toMatchObject([
      { path: [field], message: expectedCode },
    ]);
  });
});
