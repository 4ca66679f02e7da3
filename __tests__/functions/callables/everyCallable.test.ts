import {
  callableContracts,
  MAX_BULK_MEMBER_COUNT,
  MAX_MEMBER_COUNT,
  MAX_ROSTER_FILE_SIZE_BYTES,
  MAX_TEXT_LENGTH,
  type CallableName,
} from '@clubroom/domain';
import { isPlainObject } from 'es-toolkit';
import { httpsCallable } from 'firebase/functions';
import { z } from 'zod';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { createFunctions } from '../../../functions/src/createFunctions';
import { buildPost } from '../../builders/post';
import { adminFirestore, createTestGroup, functionsContext } from '../../support/admin';
import { createTestClient, type TestClient } from '../../support/client';
import { createAdmin, createCaller } from '../admin/adminHelpers';
import { CALLABLE_CASES, GROUP_ID, GROUP_NAME, POST_ID } from './callableCases';

const CALLABLE_NAMES = Object.keys(CALLABLE_CASES) as CallableName[];
/** The fields whose limit is above `MAX_TEXT_LENGTH` or `MAX_BULK_MEMBER_COUNT`. */
const MAX_LENGTH_BY_FIELD_PATH: Record<string, number> = {
  '.text': MAX_ROSTER_FILE_SIZE_BYTES,
  '.base64': 4 * Math.ceil(MAX_ROSTER_FILE_SIZE_BYTES / 3),
  '.suspendedIds': MAX_MEMBER_COUNT,
  '.entryIds': MAX_MEMBER_COUNT,
  '.groupOptions.rowAdmins': MAX_MEMBER_COUNT,
  '.responseJson': 20_000,
};
const VALIDATION_CODE_PATTERN = /^invalid_|too_(long|large|many)|_(malformed|required)$/;

const rejectionSchema = z.object({ details: z.object({ code: z.string() }) });

let clients: Record<
  'signedOut' | 'suspended' | 'revoked' | 'onboarding' | 'member' | 'groupAdmin' | 'admin',
  TestClient
>;

beforeAll(async () => {
  const [suspended, revoked, onboarding, member, groupAdmin, admin] = await Promise.all([
    createAdmin(),
    createAdmin(),
    createCaller({ status: 'onboarding' }),
    createCaller(),
    createCaller(),
    createAdmin(),
  ]);
  await createTestGroup({
    id: GROUP_ID,
    name: GROUP_NAME,
    admins: [suspended, revoked, groupAdmin, admin],
    members: [member],
  });
  await storeFeedContent([buildPost({ id: POST_ID, groupId: GROUP_ID, authorId: groupAdmin.id })]);
  await adminFirestore.doc(`accounts/${suspended.id}`).update({ status: 'suspended' });
  await revoked.call('revokeOwnSessions', { shouldRemovePasskeys: false });
  clients = {
    signedOut: await createTestClient(),
    suspended,
    revoked,
    onboarding,
    member,
    groupAdmin,
    admin,
  };
});

function getErrorCode(client: TestClient, name: CallableName, input: unknown) {
  return client.call(name, input).then(
    () => 'accepted',
    (error: unknown) => rejectionSchema.safeParse(error).data?.details.code ?? String(error),
  );
}

/** Returns copies of `value` in which one field, at any depth, has the wrong type or is over-long. */
function createInvalidInputs(value: unknown, path = ''): [description: string, input: unknown][] {
  const wrongType: [string, unknown] = [
    `${path} has the wrong type`,
    isPlainObject(value) ? 'text' : { key: 1 },
  ];
  if (typeof value === 'string') {
    const maxLength = MAX_LENGTH_BY_FIELD_PATH[path] ?? MAX_TEXT_LENGTH;
    return [wrongType, [`${path} is over-long`, 'x'.repeat(maxLength + 1)]];
  }
  if (Array.isArray(value)) {
    const maxLength = MAX_LENGTH_BY_FIELD_PATH[path] ?? MAX_BULK_MEMBER_COUNT;
    return [
      wrongType,
      [`${path} is over-long`, Array.from({ length: maxLength + 1 }).fill(value[0])],
      ...createInvalidInputs(value[0], `${path}[0]`).map(
        ([description, item]): [string, unknown] => [description, [item]],
      ),
    ];
  }
  if (!isPlainObject(value)) return [wrongType];
  return [
    wrongType,
    ...Object.entries(value).flatMap(([key, field]) =>
      createInvalidInputs(field, `${path}.${key}`).map(
        ([description, invalidField]): [string, unknown] => [
          description,
          { ...value, [key]: invalidField },
        ],
      ),
    ),
  ];
}

test('every contract has a case', () => {
  expect(new Set(Object.keys(callableContracts))).toEqual(new Set(CALLABLE_NAMES));
});

test('at most 20 functions deploy', () => {
  expect(Object.keys(createFunctions(functionsContext)).length).toBeLessThanOrEqual(20);
});

test.each(['call', 'call/constructor', 'call/importRoster', 'callBulk/requestSignInCode'])(
  '%s names no callable of its dispatcher',
  async (path) => {
    const { functions } = await createTestClient();
    await expect(httpsCallable(functions, path)({})).rejects.toMatchObject({
      code: 'functions/unimplemented',
    });
  },
);

test.each(CALLABLE_NAMES.filter((name) => CALLABLE_CASES[name].role !== 'public'))(
  '%s refuses a caller who is signed out, revoked, suspended or without the role',
  async (name) => {
    const { role, input } = CALLABLE_CASES[name];
    const deniedClients = [clients.suspended];
    if (role !== 'onboarding') deniedClients.push(clients.onboarding);
    if (role === 'groupAdmin') deniedClients.push(clients.member);
    if (role === 'organizationAdmin') deniedClients.push(clients.groupAdmin);

    for (const client of [clients.signedOut, clients.revoked])
      expect(await getErrorCode(client, name, input)).toBe('unauthenticated');
    for (const client of deniedClients)
      expect(await getErrorCode(client, name, input)).toBe('permission_denied');
  },
);

test.each(CALLABLE_NAMES.filter((name) => CALLABLE_CASES[name].role === 'public'))(
  '%s treats a suspended caller like a signed-out one',
  async (name) => {
    const { input } = CALLABLE_CASES[name];
    const signedOutCode = await getErrorCode(clients.signedOut, name, input);
    expect(signedOutCode).toMatch(
      /^(accepted|code_incorrect|code_expired|link_expired|passkey_rejected)$/,
    );
    expect(await getErrorCode(clients.suspended, name, input)).toBe(signedOutCode);
  },
);

test.each(CALLABLE_NAMES)('%s rejects each malformed or over-long field', async (name) => {
  const { input } = CALLABLE_CASES[name];
  expect(callableContracts[name].input.safeParse(input).error).toBeUndefined();
  for (const [description, invalidInput] of createInvalidInputs(input)) {
    const code = await getErrorCode(clients.admin, name, invalidInput);
    expect({ description, code }).toEqual({
      description,
      code: expect.stringMatching(VALIDATION_CODE_PATTERN),
    });
  }
});
