import { createMentionToken, EVERYONE_MENTION_ID } from '@clubroom/domain';
import ICAL from 'ical.js';
import { randomUUID } from 'node:crypto';
import { buildAttachment } from '../../builders/attachment';
import { adminFirestore, createTestMember, endpoints } from '../../support/admin';

const TEXT = 'Bring <b>tea</b> & "cake"';
const ESCAPED_TEXT = 'Bring &lt;b&gt;tea&lt;/b&gt; &amp; &quot;cake&quot;';

async function fetchPage(path: string) {
  const response = await fetch(endpoints.devServerUrl + path);
  return { status: response.status, headers: response.headers, body: await response.text() };
}

/** Returns the response for a document with its id masked, so that two of them can be compared. */
async function fetchMaskedPage(collection: string, id: string) {
  const { status, body } = await fetchPage(`/${collection}/${id}`);
  return { status, body: body.replaceAll(id, 'ID') };
}

async function storeDocument(collection: string, data: object) {
  const id = randomUUID();
  await adminFirestore
    .doc(`${collection}/${id}`)
    .set({ id, createdAt: new Date(0), updatedAt: new Date(0), ...data });
  return id;
}

function storeGroup(visibility: string) {
  return storeDocument('groups', {
    name: 'Secret Garden',
    description: '',
    visibility,
    chatChannelId: '',
    createdBy: '',
    memberCount: 1,
  });
}

async function storePost(visibility: string, overrides = {}) {
  return storeDocument('posts', {
    authorId: randomUUID(),
    groupId: await storeGroup(visibility),
    isNews: false,
    isPublicPreviewEnabled: true,
    text: TEXT,
    attachments: [],
    commentCount: 0,
    editedAt: null,
    deletedAt: null,
    ...overrides,
  });
}

const EVENT = {
  title: 'Tea, cake; and 🎉',
  startsAt: new Date('2021-03-28T17:00:00Z'),
  endsAt: new Date('2021-03-28T19:30:00Z'),
  timezone: 'Europe/Berlin',
  location: 'Hall 2, Main St; rear',
  description: `First line\nSecond, with; a \\ backslash ${'🎂'.repeat(60)}`,
  createdBy: randomUUID(),
  cancelledAt: null,
  isPublicPreviewEnabled: true,
  rsvpCounts: { going: 0, maybe: 0, no: 0 },
};

test('a public post shows its escaped text, Open Graph tags and the app link, but not its group', async () => {
  const postId = await storePost('public');
  const { body, headers } = await fetchPage(`/posts/${postId}`);
  expect(body).toContain(`<meta property="og:description" content="${ESCAPED_TEXT}" />`);
  expect(body).toContain(`href="clubroom://posts/${postId}"`);
  expect(body).not.toMatch(/<b>|Secret Garden/);
  expect(headers.get('cache-control')).toBe('no-store');
});

test('a public post shows neither the name nor the id of a mentioned member', async () => {
  const member = await createTestMember();
  const text = [member.id, EVERYONE_MENTION_ID].map(createMentionToken).join(' and ');
  const { body } = await fetchPage(`/posts/${await storePost('public', { text })}`);
  expect(body).toContain('<meta property="og:description" content="@member and @everyone" />');
  expect(body).not.toContain(member.id);
  expect(body).not.toContain(member.displayName);
});

test.each([
  ['without the preview flag', 'public', { isPublicPreviewEnabled: false }],
  ['of a request-only group', 'request', {}],
  ['of a hidden group', 'hidden', {}],
  ['that was removed', 'public', { deletedAt: new Date(0) }],
])('a post %s has the page of an unknown post', async (_description, visibility, overrides) => {
  const postId = await storePost(visibility, overrides);
  expect(await fetchMaskedPage('posts', postId)).toEqual(
    await fetchMaskedPage('posts', randomUUID()),
  );
});

test('an event shows its own local time, and its .ics parses back to the same instants and text', async () => {
  const { body } = await fetchPage(`/events/${await storeDocument('events', EVENT)}`);
  expect(body).toContain('Sunday, 28 March 2021, 19:00 – 21:30 (Europe/Berlin)');

  const calendar = await fetchPage(body.match(/href="(\/calendar\/[^"]+)"/)![1]!);
  expect(calendar.headers.get('content-type')).toContain('text/calendar');
  expect(calendar.body).toMatch(/END:VCALENDAR\r\n$/);
  const event = new ICAL.Event(
    ICAL.Component.fromString(calendar.body).getFirstSubcomponent('vevent')!,
  );
  expect([event.summary, event.location, event.description]).toEqual([
    EVENT.title,
    EVENT.location,
    EVENT.description,
  ]);
  expect([event.startDate.toJSDate(), event.endDate.toJSDate()]).toEqual([
    EVENT.startsAt,
    EVENT.endsAt,
  ]);
});

test('the page and the .ics of a group event omit the group, the online link and the files', async () => {
  const eventId = await storeDocument('events', {
    ...EVENT,
    groupId: await storeGroup('public'),
    onlineUrl: 'https://example.org/Secret',
    attachments: [buildAttachment({ kind: 'file', fileName: 'Secret.pdf' })],
  });
  for (const path of [`/events/${eventId}`, `/calendar/${eventId}.ics`]) {
    const unfoldedBody = (await fetchPage(path)).body.replaceAll('\r\n ', '');
    expect(unfoldedBody).toContain('First line');
    expect(unfoldedBody).not.toMatch(/Secret|uploads/);
  }
});

test.each([
  { visibility: null, isPublicPreviewEnabled: false },
  { visibility: 'public', isPublicPreviewEnabled: false },
  { visibility: 'request', isPublicPreviewEnabled: true },
  { visibility: 'hidden', isPublicPreviewEnabled: true },
])('an event with %j has neither a page nor an .ics', async ({ visibility, ...fields }) => {
  const groupId = visibility && (await storeGroup(visibility));
  const eventId = await storeDocument('events', { ...EVENT, ...fields, groupId });
  expect(await fetchMaskedPage('events', eventId)).toEqual(
    await fetchMaskedPage('events', randomUUID()),
  );
  expect((await fetchPage(`/calendar/${eventId}.ics`)).body).toContain('Shared with members');
});

test('the association files name the configured apps, for links and for passkeys', async () => {
  const apple = JSON.parse((await fetchPage('/.well-known/apple-app-site-association')).body);
  expect(apple.webcredentials.apps).toEqual(['ABCDE12345.org.example.clubroom']);
  expect(apple.applinks.details[0].components).toContainEqual({ '/': '/posts/*' });
  const [android] = JSON.parse((await fetchPage('/.well-known/assetlinks.json')).body);
  expect(android.target.package_name).toBe('org.example.clubroom');
  expect(android.relation).toContain('delegate_permission/common.get_login_creds');
});

test('the public settings need no sign-in, and a device revalidates them', async () => {
  const { headers, body } = await fetchPage('/settings.json');
  expect(JSON.parse(body)).toMatchObject({
    minimumAppVersion: '2.0.0',
    storeUrls: {
      ios: 'https://apps.example.org/clubroom',
      android: 'https://play.google.com/store/apps/details?id=org.example.clubroom',
    },
  });
  expect(headers.get('cache-control')).toContain('max-age=0');
});
