import { getJoinPath, parseJoinLink } from '@clubroom/domain';
import { renderMail } from '../../../functions/src/brand/renderMail';
import { createInvitationContent } from '../../../functions/src/invitations/invitationMailings';
import { classifyMailFailure } from '../../../functions/src/mail/classifyMailFailure';

test.each([
  ['RCPT TO', '550 5.1.1 <a@example.org>: User unknown', 'refused'],
  ['RCPT TO', '550-5.1.10 RESOLVER.ADR.RecipientNotFound', 'refused'],
  ['RCPT TO', '552 5.2.2 Mailbox full', 'refused'],
  ['RCPT TO', '550 No such user a@privaterelay.example.org', 'refused'],
  ['RCPT TO', '450 4.2.0 Greylisted', 'deferred'],
  ['RCPT TO', '550 5.7.1 Blocked by policy', 'deferred'],
  ['RCPT TO', '421 Too many connections', 'outage'],
  ['RCPT TO', '550 5.4.5 Daily user sending limit exceeded', 'outage'],
  ['RCPT TO', '550 5.1.0 Sender address rejected', 'outage'],
  ['RCPT TO', '550 relay not permitted', 'outage'],
  ['RCPT TO', '554 5.7.1 <a@example.org>: Relay access denied', 'outage'],
  ['MAIL FROM', '550 5.1.1 Unknown sender', 'outage'],
  ['DATA', '554 5.2.0 Submission quota exceeded', 'outage'],
  ['DATA', '550 5.4.5 Daily user sending limit exceeded', 'outage'],
  ['DATA', '554 5.2.252 SendAsDenied', 'outage'],
  ['DATA', '554 Message rejected: Email address is not verified', 'outage'],
  ['DATA', '451 4.7.1 Content filter unavailable', 'outage'],
  ['DATA', '554 5.7.1 Message rejected as spam', 'contentRejected'],
  ['DATA', '552 5.3.4 Message exceeds the fixed limit', 'contentRejected'],
  ['DATA', '550 Administrative prohibition', 'contentRejected'],
  ['CONN', undefined, 'outage'],
])('%s with the response %s is classified as %s', (command, response, expected) => {
  expect(classifyMailFailure(Object.assign(new Error(), { command, response }))).toBe(expected);
});

test.each(['ada@example.org', "o'neil+club&x=1#%41@example.org", 'ada@xn--mller-kva.example'])(
  'the join link of %s returns that address',
  (email) => {
    for (const origin of ['https://club.example.org', 'clubroom:/', ''])
      expect(parseJoinLink(`${origin}${getJoinPath(email)}&tracking=1`)).toBe(email);
  },
);

test.each(['/join', '/join?email=%', '/join?email=<b>', '/posts/1?next=/join?email=a@example.org'])(
  '%s is no join link',
  (url) => expect(parseJoinLink(url)).toBeNull(),
);

test('an invitation keeps the name and the message as text, and links to the stores', () => {
  const config = {
    linkBaseUrl: 'https://club.example.org',
    supportEmail: 'help@example.org',
    appStoreUrl: 'https://apps.example.org/club',
    androidPackageName: 'org.example.club',
  };
  const brand = { name: 'Example Society', color: '#0B6B4F', logoPath: null };
  const message = 'Dear all,\n<script>x</script>';
  const entry = { name: '<b>Ada</b>', email: 'ada@example.org' };
  const content = createInvitationContent(config, brand, { type: 'invitation', message }, entry);
  const { text, html } = renderMail(config, brand, { ...content, to: entry.email });

  expect(text).toContain(message);
  expect(html).toContain('Dear all,<br />&lt;script&gt;');
  expect(html).toContain('Hello &lt;b&gt;Ada');
  expect(text.match(/https:\S+/g)).toEqual([
    'https://apps.example.org/club',
    'https://play.google.com/store/apps/details?id=org.example.club',
    'https://club.example.org/join?email=ada%40example.org',
  ]);
});
