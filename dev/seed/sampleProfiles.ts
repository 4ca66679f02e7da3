import type { TestMember } from './testMembers';

export interface SampleProfile extends Partial<TestMember> {
  displayName: string;
  joinedDaysAgo: number;
}

/** Other seeds refer to the first of these by position or name. */
export const FEATURED_PROFILES: SampleProfile[] = [
  {
    displayName: 'Ada Sample',
    joinedDaysAgo: 2,
    bio: 'Just moved here for work. Looking for people to run with on Saturdays, and for a good second-hand bookshop.',
  },
  {
    displayName: 'Tom Tester',
    joinedDaysAgo: 4,
    bio: 'Retired signal engineer. Happy to fix bicycles, radios and wobbly tables.',
  },
  {
    displayName: 'Renée Example',
    joinedDaysAgo: 27,
    bio: 'Illustrator and slow swimmer. My sketches of the summer walks are at https://example.org/renee/sketchbook',
  },
  {
    displayName: 'Søren Tester',
    joinedDaysAgo: 35,
    bio: 'From Aarhus. I sing bass, bake rye bread and never say no to a board game.',
  },
  {
    displayName: 'Kofi Example',
    joinedDaysAgo: 59,
    bio: 'Physics teacher. I bring the telescope on clear nights.',
  },
  {
    displayName: 'Aoife O’Brien',
    joinedDaysAgo: 4410,
    isOrganizationAdmin: true,
    bio: 'Treasurer. Expense forms are at https://example.org/expenses and I pay out on Fridays.',
  },
  {
    displayName: 'Jörg Straße',
    joinedDaysAgo: 6950,
    isOrganizationAdmin: true,
    bio: 'Chair of the committee. You will find me in the main hall most Thursday evenings.',
  },
  {
    displayName: 'Hilltop Outdoor Supplies',
    joinedDaysAgo: 20,
    badges: ['company'],
    bio: 'Boots, maps and waterproofs on Market Street. Show this app for 15% off. https://example.org/hilltop',
  },
  {
    displayName: 'Riverside Café',
    joinedDaysAgo: 1130,
    badges: ['company'],
    bio: 'Where the Saturday run ends. The back room is free for members’ meetings on weekday evenings.',
  },
  {
    displayName: 'Maria-Magdalena Fernández de Córdoba y Wojciechowska-Lindner',
    joinedDaysAgo: 830,
    bio: 'Everyone calls me Lena.',
  },
  {
    displayName: 'Δήμητρα Παπαδάκη',
    email: 'dimitra@example.org',
    joinedDaysAgo: 1520,
    bio: 'Dimitra. I run the Greek conversation table on first Mondays.',
  },
  {
    displayName: 'Юлія Коваль',
    email: 'yuliia@example.org',
    joinedDaysAgo: 73,
    bio: 'Yuliia. Nurse, gardener and beginner birdwatcher.',
  },
  {
    displayName: '王小明',
    email: 'xiaoming@example.org',
    joinedDaysAgo: 390,
    bio: 'Xiaoming. Studying accountancy and helping with 明年的预算表, next year’s budget.',
  },
];

export const GIVEN_NAMES =
  `Amara Anders Beatriz Bilal Camille Chidi Daniel Dilek Elif Emeka Farah Felix Grace
  Gustavo Hannah Hiroshi Imogen Isaac Jasmine José Keiko Liam Łukasz Margaret Mateo Nadia Niamh
  Oliver Omar Priya Quentin Rosa Samuel Siobhán Thandiwe Uma Victor Wanjiru Xavier Yusuf Zoë`.split(
    /\s+/,
  );

export const FAMILY_NAMES =
  `Okafor Lindqvist Patel García Müller Nguyễn Campbell Haddad Rossi Tanaka Kowalski
  Mensah Dubois Yılmaz Fraser Silva Novák Khan Jensen Adeyemi Murphy Chen Bianchi Whitfield Sharma
  Petrov Walsh Kim Lopez Hughes D’Souza Berg Osei Taylor Moreau Ahmed Evans`.split(/\s+/);

export const OCCUPATIONS = [
  { introduction: 'Primary school teacher.', jobTitle: 'Teacher', company: 'Valley School' },
  { introduction: 'Retired, and busier than ever.', jobTitle: 'Retired', company: '' },
  {
    introduction: 'I work in the library on Mill Lane.',
    jobTitle: 'Librarian',
    company: 'Mill Lane Library',
  },
  { introduction: 'Carpenter by trade.', jobTitle: 'Carpenter', company: '' },
  {
    introduction: 'Parent of two, so usually a little late.',
    jobTitle: 'Software engineer',
    company: 'Example Hydro',
  },
  { introduction: 'Studying part time.', jobTitle: 'Student', company: '' },
  {
    introduction: 'Bus driver on the valley route.',
    jobTitle: 'Bus driver',
    company: 'Valley Buses',
  },
  {
    introduction: 'I measure rivers for a living.',
    jobTitle: 'Hydrologist',
    company: 'Example Water',
  },
  { introduction: 'Often on night shifts.', jobTitle: 'Nurse', company: 'Northgate Hospital' },
  { introduction: 'I draw houses all week.', jobTitle: 'Architect', company: 'Studio North' },
  {
    introduction: 'I can fit your boots.',
    jobTitle: 'Shop manager',
    company: 'Hilltop Outdoor Supplies',
  },
  { introduction: 'Good with a spreadsheet.', jobTitle: 'Accountant', company: 'Marsh & Vale' },
  {
    introduction: 'I teach at the university.',
    jobTitle: 'Lecturer in hydrology',
    company: 'City University',
  },
];

export const INTRODUCTIONS = OCCUPATIONS.map(({ introduction }) => introduction);

export const INTERESTS = [
  'Most weekends you will find me on a hill.',
  'I read mostly crime novels and lend them freely.',
  'Keen photographer, always short of people to walk with at dawn.',
  'I help with the teas at most events.',
  'Ask me about allotments, at your own risk.',
  'Learning the fiddle. Apologies to the neighbours.',
  'Training for my first half marathon.',
  'I have a van and am happy to help with moving things.',
  'Always looking for a fourth at bridge.',
];
