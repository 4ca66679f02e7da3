import {
  collections,
  createDefaultAppearance,
  createPalette,
  DEFAULT_BRAND_COLOR,
  type Appearance,
  type PublicSettings,
} from '@clubroom/domain';
import { storeSampleAvatar } from '../../../dev/media/samples/storeSamples';
import { fetchJson } from '../../../dev/server/sendRequest';
import { sweepMemberUploads } from '../../../functions/src/media/sweepUploads';
import { releaseUploads } from '../../../functions/src/media/pendingUploads';
import { adminFirestore, createTestMember, endpoints, functionsContext } from '../../support/admin';
import { createTestClient } from '../../support/client';
import { listObjectKeys, readMails } from '../../support/devServer';

const DEFAULT_APPEARANCE = createDefaultAppearance('Example Society');
const GREEN = '#0B6B4F';
const NAME = 'Rowing & <Sailing>';
const ESCAPED_NAME = 'Rowing &amp; &lt;Sailing&gt;';

const fetchPage = (path: string | null) => fetch(endpoints.devServerUrl + String(path));
const fetchBrand = async () =>
  (await fetchJson<PublicSettings>(`${endpoints.devServerUrl}/settings.json`)).brand;

async function createAdmin() {
  const admin = await createTestMember({ isOrganizationAdmin: true });
  const client = await createTestClient(admin);
  const saveAppearance = (changes: Partial<Appearance>, baseline = DEFAULT_APPEARANCE) =>
    client.call('saveAppearance', { ...baseline, ...changes, baseline });
  return { ...admin, saveAppearance };
}

afterEach(() => adminFirestore.doc(collections.appearance.getDocumentPath()).delete());

test('the brand is the configured name in indigo until an admin changes it', async () => {
  expect(await fetchBrand()).toEqual({
    name: 'Example Society',
    color: DEFAULT_BRAND_COLOR,
    logoPath: null,
  });
});

test('the public settings, pages and mail carry the brand, and never the welcome', async () => {
  const admin = await createAdmin();
  const logoUrl = await storeSampleAvatar(admin.id, 1);
  await admin.saveAppearance({ name: NAME, color: '0b6b4f', logoUrl, welcomeText: 'Door code' });

  const brand = await fetchBrand();
  expect(brand).toEqual({ name: NAME, color: GREEN, logoPath: expect.stringMatching(/^\/logo\//) });
  expect((await fetchPage(brand.logoPath)).headers.get('content-type')).toBe('image/jpeg');

  await (await createTestClient()).call('requestSignInCode', { email: admin.email });
  const [mail] = await readMails(admin.email);
  expect(mail?.text).toContain(NAME);
  for (const markup of [mail?.html, await (await fetchPage('/posts/unknown')).text()]) {
    expect(markup).toContain(ESCAPED_NAME);
    expect(markup).toContain(createPalette(GREEN, false).colors.header);
    expect(markup).toContain(brand.logoPath);
    expect(markup).not.toMatch(/<Sailing>|Door code|Example Society/);
  }
});

test('the sweep keeps the current logo, and a replaced one is neither served nor kept', async () => {
  const admin = await createAdmin();
  const first = await admin.saveAppearance({ logoUrl: await storeSampleAvatar(admin.id, 1) });
  const { logoPath: replacedPath } = await fetchBrand();
  const logoUrl = await storeSampleAvatar(admin.id, 2);
  await admin.saveAppearance({ logoUrl }, first);
  const batch = adminFirestore.batch();
  releaseUploads(adminFirestore, batch, [logoUrl]);
  await batch.commit();

  await sweepMemberUploads(functionsContext, admin.id, Infinity);
  expect(await listObjectKeys(`avatars/${admin.id}/`)).toEqual([logoUrl.replace('fake://', '')]);
  expect((await fetchPage(replacedPath)).status).toBe(404);
});

test('edits by two admins merge or conflict, and the log names each change', async () => {
  const [first, second] = await Promise.all([createAdmin(), createAdmin()]);
  const logoUrl = await storeSampleAvatar(first.id, 1);
  await first.saveAppearance({ color: GREEN, logoUrl });
  expect(await second.saveAppearance({ name: NAME })).toMatchObject({
    name: NAME,
    color: GREEN,
    logoUrl,
  });
  await expect(second.saveAppearance({ color: '#BE1E2D' })).rejects.toMatchObject({
    details: { code: 'edit_conflict' },
  });

  const { docs } = await adminFirestore
    .collection(collections.auditEntries.getPath())
    .where('actorId', '==', first.id)
    .get();
  expect(docs.map((entry) => entry.get('action')).sort()).toEqual([
    'brand_color_changed',
    'logo_changed',
  ]);
});

test('a malformed colour and another member’s photo are refused', async () => {
  const [admin, member] = await Promise.all([createAdmin(), createTestMember()]);
  await expect(admin.saveAppearance({ color: 'green' })).rejects.toMatchObject({
    details: { code: 'invalid_color' },
  });
  await expect(
    admin.saveAppearance({ logoUrl: await storeSampleAvatar(member.id, 1) }),
  ).rejects.toMatchObject({ details: { code: 'invalid_input' } });
});
