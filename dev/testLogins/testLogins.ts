/** A URL parameter that holds the id of the member to sign in as. */
export const SIGN_IN_PARAMETER = 'signInAs';
/** Tests and screenshots set this cookie to see the sign-in screen as a member does. */
export const HIDE_TEST_LOGINS_COOKIE = 'hideTestLogins';

interface TestLogin {
  id: string;
  role: string;
  displayName: string;
  email: string;
}

export const TEST_LOGINS = {
  member: {
    id: '1a000000-0000-4000-8000-000000000001',
    role: 'Member',
    displayName: 'Ben Sample',
    email: 'member@example.org',
  },
  groupAdmin: {
    id: '2b000000-0000-4000-8000-000000000002',
    role: 'Group admin',
    displayName: 'Mei Sample',
    email: 'group-admin@example.org',
  },
  organizationAdmin: {
    id: '3c000000-0000-4000-8000-000000000003',
    role: 'Organization admin',
    displayName: 'Noor Example',
    email: 'admin@example.org',
  },
  company: {
    id: '4d000000-0000-4000-8000-000000000004',
    role: 'Company',
    displayName: 'Example Print',
    email: 'company@example.org',
  },
} satisfies Record<string, TestLogin>;

export const TEST_LOGIN_IDS = Object.values(TEST_LOGINS).map(({ id }) => id);
