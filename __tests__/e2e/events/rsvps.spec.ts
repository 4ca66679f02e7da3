import { DEFAULT_RSVP_SETTINGS } from '@clubroom/domain';
import { createTestGroup, createTestMembers } from '../../support/admin';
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
