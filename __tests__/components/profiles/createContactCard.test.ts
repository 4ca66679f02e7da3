import { DEFAULT_PROFILE_FIELDS, listFilledFields, NO_CONTACT_DETAILS } from '@clubroom/domain';
import { createContactCard } from '../../../src/utils/members/createContactCard';

const values = { jobTitle: ['Head; rivers'], company: ['Example Water'] };

it('holds the name, the shared details and the published fields, as text', () => {
  const fields = DEFAULT_PROFILE_FIELDS.map((field) =>
    field.id === 'company' ? { ...field, visibility: 'admins' as const } : field,
  );
  const card = createContactCard(
    { displayName: 'Ada M. Sample', badges: [] },
    listFilledFields(fields, values),
    {
      ...NO_CONTACT_DETAILS,
      phone: '020 7946 0123',
    },
  );
  expect(card.split('\r\n').slice(4)).toEqual([
    'FN:Ada M. Sample',
    'N:Sample;Ada M.;;;',
    'TITLE:Head\\; rivers',
    'TEL:020 7946 0123',
    'END:VCARD',
    '',
  ]);
});

it('makes a company account an organization without a personal name', () => {
  const company = { displayName: 'Riverside Café', badges: ['company' as const] };
  expect(createContactCard(company, [], NO_CONTACT_DETAILS)).toContain(
    'N:;;;;\r\nORG:Riverside Café',
  );
});
