import { DEFAULT_RSVP_SETTINGS } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { createTestGroup, createTestMembers, startUsageMeter } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { createTestEvent } from '../../support/events';
import { storeRsvp } from '../../support/rsvps';

test('a waitlisted member gets a seat when the organizer adds some, then a message and a check-in', async ({
  openApp,
}) => {
  const [organizer, ...members] = await createTestMembers([{}, {}, {}, {}]);
  const [member, seated, unanswered] = members;
  const group = await createTestGroup({ admins: [organizer], members });
  const event = await createTestEvent({
    groupId: group.id,
    isPublicPreviewEnabled: false,
    rsvpSettings: { ...DEFAULT_RSVP_SETTINGS, capacity: 1, maxGuestCount: 1 },
  });
  await storeRsvp(event.id, seated.id);
  const path = `/events/${event.id}`;
  const [page, organizerPage] = await Promise.all([
    openApp(member, { path }),
    openApp(organizer, { path }),
  ]);

  await page.getByRole('radio', { name: 'Join waiting list' }).click();
  await getButton(page, /^Me and 1 guest/).click();
  await expect(page.getByText('You’re number 1 on the waiting list.')).toBeVisible();

  await getButton(organizerPage, 'More options').click();
  await getButton(organizerPage, 'Edit event').click();
  await organizerPage.getByRole('textbox', { name: 'Number of places' }).fill('4');
  await getButton(organizerPage, 'Save changes').click();
  await expect(page.getByText('You have a place.')).toBeVisible();
  await expect(page.getByText('1 of 4 places left')).toBeVisible();

  await getButton(organizerPage, /2 going, plus 1 guest/).click();
  await organizerPage.getByRole('tab', { name: /^No answer/ }).click();
  await expect(organizerPage.getByText(unanswered.displayName)).toBeVisible();
  await getButton(organizerPage, 'Message attendees').click();
  await organizerPage.getByRole('textbox', { name: 'Message' }).fill('Bring a torch');
  await getButton(organizerPage, 'Send message').click();
  await expect(page.getByText('Bring a torch')).toBeVisible();

  await organizerPage.getByRole('tab', { name: 'Going · 2', exact: true }).click();
  await getButton(organizerPage, 'Take attendance').click();
  await organizerPage.getByRole('checkbox', { name: member.displayName }).click();
  await expect(organizerPage.getByText('1 attended')).toBeVisible();

  await getButton(page, /2 going, plus 1 guest/).click();
  await expect(page.getByText(seated.displayName)).toBeVisible();
  await expect(page.getByRole('tab', { name: /^No answer/ })).toBeHidden();
});

test('a large event opens with a page, and a search and scrolling reach the rest', async ({
  openApp,
}) => {
  const [organizer, member, ...attendees] = await createTestMembers(
    range(57).map(() => ({ isUnlisted: true })),
  );
  const group = await createTestGroup({ admins: [organizer], members: [member] });
  const eventId = randomUUID();
  const [searched, last] = attendees.splice(-2);
  await Promise.all(attendees.map(({ id }) => storeRsvp(eventId, id)));
  await storeRsvp(eventId, searched.id, { guestCount: 2 });
  await storeRsvp(eventId, last.id);
  // The trigger keeps the counts of an event that is newer than its RSVPs.
  const rsvpCounts = { going: 105, maybe: 0, no: 0 };
  await createTestEvent({ id: eventId, groupId: group.id, rsvpCounts });
  const page = await openApp(member, { path: `/events/${eventId}` });
  const readUsage = await startUsageMeter([member.id]);

  await getButton(page, /105 going/).click();
  await expect(page.getByText('2 guests are coming too.')).toBeVisible();
  await page.getByRole('searchbox').fill(searched.displayName);
  await expect(getButton(page, RegExp(searched.displayName))).toContainText('With 2 guests');
  const { rows } = await readUsage(['rsvps']);
  // The event's page shows the first four attendees.
  expect(Math.max(...rows.map((row) => row.readCount - row.lookupCount))).toBeLessThanOrEqual(54);

  await page.getByRole('searchbox').clear();
  await page.getByText('2 guests are coming too.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText(/^50 earlier answers/)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(page.getByText(last.displayName)).toBeVisible();
});
